import { MINUTE } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useMe } from '../../hooks/use-me';
import { useTripPositions } from '../../hooks/use-positions';
import { wordRide } from '../../services/live/ride-status';
import type { Ride } from '../../stores/live.store';
import { AppText } from '../ui/app-text';
import { Column } from '../ui/layout';

/** Where the car goes next, and how soon. */
export function NextStop({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { positions, now } = useTripPositions(ride.trip.id);
  const car = positions[ride.trip.driverId];
  const { next, eta } = wordRide(ride, useMe().id, car, now);
  const silence = car
    ? t('live.carLastSeen', {
        time: format.duration(Math.floor((now - car.arrivedAt) / MINUTE)),
      })
    : t('live.noPosition');
  return (
    <Column gap="none">
      <AppText variant="title" colour={eta ? 'success' : 'textSecondary'}>
        {eta ? t('live.eta', { time: eta }) : silence}
      </AppText>
      <AppText>{next}</AppText>
    </Column>
  );
}
