import type {
  RequestStatus,
  RequestSummary,
  TripStatus,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, type FactProps } from '../ui/fact';

type Look = Omit<FactProps, 'text'>;

const TRIP_LOOKS: Record<TripStatus, Look> = {
  scheduled: { icon: 'calendar-outline', colour: 'primary' },
  active: { icon: 'navigate', colour: 'success' },
  completed: { icon: 'flag-outline', colour: 'textSecondary' },
  cancelled: { icon: 'close-circle-outline', colour: 'danger' },
};

const REQUEST_LOOKS: Record<RequestStatus, Look> = {
  pending: { icon: 'hourglass-outline', colour: 'pin' },
  accepted: { icon: 'checkmark-circle', colour: 'success' },
  pickedUp: { icon: 'car', colour: 'success' },
  declined: { icon: 'close-circle-outline', colour: 'danger' },
  cancelled: { icon: 'remove-circle-outline', colour: 'textSecondary' },
  expired: { icon: 'time-outline', colour: 'textSecondary' },
};

export function TripStatusFact({
  status,
}: {
  status: TripStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Fact {...TRIP_LOOKS[status]} text={t(`trips.status.${status}`)} />;
}

/** The status, and why if the request is closed. */
export function RequestStatusFact({
  request,
}: {
  request: Pick<RequestSummary, 'status' | 'reason'>;
}): ReactElement {
  const { t } = useTranslation();
  const { status, reason } = request;
  const word = t(`trips.requestStatus.${status}`);
  const text =
    reason && reason !== 'declined'
      ? t('common.dotted', {
          first: word,
          second: t(`trips.requestReason.${reason}`),
        })
      : word;
  return <Fact {...REQUEST_LOOKS[status]} text={text} />;
}
