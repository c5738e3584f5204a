import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommuteCard } from '../../components/schedules/commute-card';
import { Button } from '../../components/ui/button';
import { IconButton } from '../../components/ui/icon-button';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { useSchedules } from '../../hooks/use-schedules';
import { toCommutes } from '../../utils/commutes';
import { WORK_WEEK } from '../../utils/format';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schedules = useSchedules();
  const add = (): void =>
    navigation.navigate('OfferRide', { weekdays: WORK_WEEK });
  return (
    <Screen
      fill
      title={t('common.tabs.Schedules')}
      actions={
        <IconButton
          icon="add-circle-outline"
          colour="primary"
          name={t('schedules.add')}
          onPress={add}
        />
      }
    >
      <QueryList
        query={schedules}
        items={schedules.data && toCommutes(schedules.data)}
        renderItem={(commute) => <CommuteCard commute={commute} />}
        empty={
          <EmptyState
            icon="repeat"
            title={t('schedules.none')}
            hint={t('schedules.noneHint')}
          >
            <Button label={t('schedules.setUp')} onPress={add} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
