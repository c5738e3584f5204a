import { isTimeToStart, type Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/use-now';
import { useTripAction } from '../../hooks/use-trips';
import { askForLocation } from '../../services/device/permissions';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';

/** For the driver of a scheduled trip. It needs location, and leads to the live map. */
export function StartTripButton({
  trip,
}: {
  trip: Pick<Trip, 'id' | 'departAt'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = useTripAction();
  const isTime = isTimeToStart(Date.parse(trip.departAt), useNow(5000).now);

  async function start(): Promise<void> {
    if (!(await askForLocation(t('live.neededToStart')))) return;
    action.run(
      { id: trip.id, action: 'start' },
      { onDone: () => navigation.navigate('ActiveTrip', { tripId: trip.id }) },
    );
  }

  return (
    <Column gap="xs">
      <Button
        writes
        kind="success"
        icon="navigate"
        label={t('live.start')}
        disabled={!isTime}
        busy={action.isPending}
        onPress={start}
      />
      {!isTime && (
        <AppText variant="meta" centred>
          {t('live.startOpens')}
        </AppText>
      )}
    </Column>
  );
}
