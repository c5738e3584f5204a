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

const OWN_DOING = { rider: 'rider_cancelled', driver: 'removed' } as const;

export function TripStatusFact({
  status,
  isLeftOut,
}: {
  status: TripStatus;
  /** The reader has no seat, so "On the way" would promise a car that isn't coming for them. */
  isLeftOut?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return isLeftOut && status === 'active' ? (
    <Fact
      icon="navigate-outline"
      colour="textSecondary"
      text={t('trips.alreadyStarted')}
    />
  ) : (
    <Fact {...TRIP_LOOKS[status]} text={t(`trips.status.${status}`)} />
  );
}

/** The status, and why if the request is closed. */
export function RequestStatusFact({
  request,
  reader,
}: {
  request: Pick<RequestSummary, 'status' | 'reason' | 'standingSeatId'>;
  reader?: keyof typeof OWN_DOING;
}): ReactElement {
  const { t } = useTranslation();
  const { status, reason } = request;
  const isOwnDoing = reader !== undefined && reason === OWN_DOING[reader];
  if (isOwnDoing && reader === 'rider' && request.standingSeatId) {
    return <Fact {...REQUEST_LOOKS[status]} text={t('trips.skipped')} />;
  }
  const word = t(`trips.requestStatus.${status}`);
  const text =
    reason && reason !== 'declined'
      ? t('common.dotted', {
          first: word,
          second: t(`trips.requestReason.${isOwnDoing ? 'byYou' : reason}`),
        })
      : word;
  return <Fact {...REQUEST_LOOKS[status]} text={text} />;
}
