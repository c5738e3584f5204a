import type { SeatRequest } from '@carpool/common';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../stores/confirmation.store';
import { useFormat } from './use-format';

const NAMES_SHOWN = 5;

/** Whether the driver still wants to accept, knowing which requests will expire. */
export function useExpiryWarning(): (
  expiring: SeatRequest[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  return async (expiring) => {
    if (expiring.length === 0) return true;
    const all = [
      ...new Set(expiring.map(({ passenger }) => format.name(passenger))),
    ];
    const names =
      all.length > NAMES_SHOWN ? [...all.slice(0, NAMES_SHOWN), '…'] : all;
    const tripCount = new Set(expiring.map(({ tripId }) => tripId)).size;
    return askToConfirm({
      title: t(
        tripCount === 1 ? 'requests.fillsTitle' : 'requests.fillsTitleMany',
      ),
      message: t('requests.fillsMessage', { count: expiring.length, names }),
      action: t('requests.acceptAnyway'),
    });
  };
}
