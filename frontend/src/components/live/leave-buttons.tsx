// The two ways off an active trip. Each stops sharing at once, without waiting for the socket.
import type { Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestAction } from '../../hooks/use-requests';
import { useTripAction } from '../../hooks/use-trips';
import { about } from '../../services/i18n';
import { dropRide } from '../../services/live/rides';
import { askToConfirm } from '../../stores/confirmation.store';
import type { Ride } from '../../stores/live.store';
import { Button } from '../ui/button';

export function EndTripButton({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const action = useTripAction();
  const { id } = ride.trip;
  const names = ride.riders
    .filter(({ status }) => status === 'accepted')
    .map(({ passenger }) => passenger.displayName);

  async function end(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('live.endTitle'),
      message: names.length
        ? t('live.endWithWaiting', { names })
        : t('live.endMessage'),
      action: t('live.end'),
      isDestructive: true,
    });
    if (agreed)
      action.run({ id, action: 'end' }, { onDone: () => dropRide(id) });
  }

  return (
    <Button
      writes
      // Picking up comes first while anyone waits.
      kind={names.length ? 'dangerOutline' : 'danger'}
      label={t('live.end')}
      busy={action.isPending}
      onPress={end}
    />
  );
}

export function CancelSeatButton({
  trip,
  requestId,
}: {
  trip: Trip;
  requestId: string;
}): ReactElement {
  const { t } = useTranslation();
  const action = useRequestAction();

  async function cancel(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('live.cancelTitle'),
      message: t('live.cancelMessage', about(trip.driver)),
      action: t('live.cancelSeat'),
      isDestructive: true,
    });
    if (!agreed) return;
    action.run(
      { id: requestId, action: 'cancel' },
      { onDone: () => dropRide(trip.id) },
    );
  }

  return (
    <Button
      writes
      kind="dangerOutline"
      label={t('live.cancel')}
      busy={action.isPending}
      onPress={cancel}
    />
  );
}
