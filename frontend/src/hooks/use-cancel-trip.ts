import type { Trip } from '@carpool/common';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../stores/confirmation.store';
import { useTripAction } from './use-trips';

/** A driver calls a trip off, once told what that will do. */
export function useCancelTrip(): {
  cancel: (trip: Trip) => Promise<void>;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const { run, isPending } = useTripAction();
  return {
    isPending,
    async cancel({ id, seatsTaken, scheduleId }) {
      const effects = [
        seatsTaken > 0 && t('tripDetail.cancelTripBooked'),
        scheduleId && t('tripDetail.cancelTripScheduled'),
      ];
      const isSure = await askToConfirm({
        title: t('tripDetail.cancelTripTitle'),
        message: effects.filter(Boolean).join(' '),
        action: t('tripDetail.cancelTrip'),
        isDestructive: true,
      });
      if (isSure) run({ id, action: 'cancel' });
    },
  };
}
