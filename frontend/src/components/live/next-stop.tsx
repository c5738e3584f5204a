import { MINUTE } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useMe } from '../../hooks/use-me';
import { useTripPositions } from '../../hooks/use-positions';
import { wordNextStop } from '../../services/live/ride-status';
import { useLink } from '../../stores/link.store';
import type { Ride } from '../../stores/live.store';
import { AppText } from '../ui/app-text';
import { Column } from '../ui/layout';

/** Where the car goes next, and how soon. */
export function NextStop({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { id, driverId } = ride.trip;
  const { positions, now } = useTripPositions(id);
  const isOffline = useIsOffline();
  const isLost = useLink((link) => link.isLost);
  // The driver's own position needs no network.
  const isCutOff = (isOffline || isLost) && me.id !== driverId;
  const car = isCutOff ? undefined : positions[driverId];
  const { next, minutes } = wordNextStop(ride, me.id, car, now);
  const silence = car
    ? t('live.carLastSeen', {
        time: format.duration(Math.floor((now - car.arrivedAt) / MINUTE)),
      })
    : t(isCutOff ? 'live.cutOff' : 'live.noPosition');
  return (
    <Column gap="none">
      <AppText variant="title" colour={minutes ? 'success' : 'textSecondary'}>
        {minutes ? t('live.eta', { time: format.duration(minutes) }) : silence}
      </AppText>
      <AppText>{next}</AppText>
    </Column>
  );
}
