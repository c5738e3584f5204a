import type { RequestSummary, WallClock } from '@carpool/common';
import { useTranslation } from 'react-i18next';
import { askToConfirm, type Question } from '../stores/confirmation.store';
import { useFormat } from './use-format';
import { useRequestAction } from './use-requests';

type OpenRequest = Pick<RequestSummary, 'id' | 'status' | 'standingSeatId'>;

/** A rider withdraws a request, gives up a seat, or skips one trip of a standing seat. It asks first. */
export function useGiveUpSeat(): {
  giveUp: (request: OpenRequest, when: WallClock) => Promise<void>;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const { run, isPending } = useRequestAction();

  function questionFor(request: OpenRequest, when: WallClock): Question {
    if (request.status === 'pending') {
      return {
        title: t('tripDetail.cancelRequestTitle'),
        action: t('tripDetail.cancelRequest'),
      };
    }
    return request.standingSeatId
      ? {
          title: t('standingSeats.skipTitle', {
            when: format.day(when.localDate),
          }),
          message: t('standingSeats.skipMessage', {
            times: [format.time(when.localTime)],
          }),
          action: t('tripDetail.skipTrip'),
        }
      : {
          title: t('tripDetail.cancelSeatTitle'),
          message: t('tripDetail.cancelSeatMessage'),
          action: t('tripDetail.cancelSeat'),
        };
  }

  return {
    isPending,
    async giveUp(request, when) {
      const question = { ...questionFor(request, when), isDestructive: true };
      if (await askToConfirm(question))
        run({ id: request.id, action: 'cancel' });
    },
  };
}
