import type { Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useMe } from '../../hooks/use-me';
import type { RideEnding } from '../../hooks/use-ride';
import { Words } from '../requests/request-facts';
import { FindAnotherButton } from '../trips/find-another-button';
import { RequestStatusFact } from '../trips/statuses';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/states';

/** The end of a trip is when cash changes hands. */
function Payment({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isDriver = trip.driverId === useMe().id;
  const seats = isDriver ? 1 : (trip.myRequest?.seats ?? 1);
  return (
    <Card testID="payment">
      <AppText centred colour="textSecondary">
        {t(isDriver ? 'live.payment.eachSeat' : 'live.payment.yours')}
      </AppText>
      <AppText centred variant="display" colour="primary">
        {format.money(trip.costShare * seats)}
      </AppText>
      <AppText centred variant="meta">
        {isDriver
          ? t('live.payment.fromRiders')
          : t('live.payment.toDriver', { name: format.name(trip.driver) })}
      </AppText>
    </Card>
  );
}

/** What Active Trip shows of a trip that is not under way for this user. */
export function RideOver({
  ending,
  trip,
}: {
  ending: RideEnding;
  trip?: Trip;
}): ReactElement {
  const { t } = useTranslation();
  const isDone = ending === 'completed';
  const removal = trip?.myRequest?.reason === 'removed' && trip.myRequest;
  return (
    <>
      <EmptyState
        icon={isDone ? 'flag-outline' : 'car-outline'}
        title={t(`live.over.${ending}`)}
        hint={t('live.overHint')}
      />
      {trip && removal && (
        <Card>
          <RequestStatusFact request={removal} reader="rider" />
          <Words text={removal.message} />
          <FindAnotherButton trip={trip} />
        </Card>
      )}
      {isDone && trip && trip.seatsTaken > 0 && trip.costShare > 0 && (
        <Payment trip={trip} />
      )}
    </>
  );
}
