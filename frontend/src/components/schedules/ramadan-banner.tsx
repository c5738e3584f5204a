import {
  isTimeToSetRamadanHours,
  ramadanHours,
  type Schedule,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useRamadan } from '../../hooks/use-ramadan';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';

/** In the week before Ramadan, offers its hours for each leg that has none yet. */
export function RamadanBanner({
  legs,
}: {
  legs: Schedule[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useNow().localDate;
  const ramadan = useRamadan();
  if (!ramadan) return null;
  const unset = legs.filter((leg) =>
    isTimeToSetRamadanHours(leg, ramadan, today),
  );
  if (unset.length === 0) return null;

  return (
    <Banner
      icon="moon-outline"
      text={t('schedules.ramadanSoon', { date: format.date(ramadan.from) })}
    >
      <Row wrap gap="l" style={{ rowGap: 0 }}>
        {unset.map(({ id, isReturn, departTime }) => (
          <Button
            key={id}
            kind="link"
            label={t(
              isReturn ? 'schedules.setReturn' : 'schedules.setOutbound',
            )}
            onPress={() =>
              navigation.navigate('EditSchedule', {
                scheduleId: id,
                timesOnly: true,
                preset: ramadanHours(ramadan, departTime),
              })
            }
            writes
          />
        ))}
      </Row>
    </Banner>
  );
}
