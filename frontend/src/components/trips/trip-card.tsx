import {
  freeSeats,
  isAboard,
  isOpenRequest,
  isOver,
  type Trip,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/use-me';
import { useWaitingFor } from '../../hooks/use-requests';
import { about } from '../../services/i18n';
import { Facts, SharedCirclesFact } from '../requests/request-facts';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { OfferFacts } from './offer-facts';
import { PersonLine } from './person-line';
import { RouteLine } from './route-line';
import { RequestStatusFact, TripStatusFact } from './statuses';
import { TripHeadline } from './trip-headline';

function WaitingFact({ tripId }: { tripId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useWaitingFor(tripId).length;
  return count ? (
    <Fact
      icon="hourglass-outline"
      colour="pin"
      text={t('requests.waiting', { count })}
    />
  ) : null;
}

/** A trip in any list. It opens the live map for those aboard, else the details. */
export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { myRequest } = trip;
  const myId = useMe().id;
  const isDriving = trip.driverId === myId;
  const isLeftOut = !isAboard(trip, myId);
  const isTurnedAway = myRequest !== undefined && !isOpenRequest(myRequest);
  // Once a rider has their answer, what was on offer only lengthens the list.
  const showsOffer =
    !isOver(trip) && (!myRequest || myRequest.status === 'pending');
  // "Scheduled" beside "Declined" would read as a booking.
  const showsStatus =
    (isDriving || myRequest) && !(isTurnedAway && trip.status === 'scheduled');
  const open = (): void =>
    navigation.navigate(
      !isLeftOut && trip.status === 'active' ? 'ActiveTrip' : 'TripDetail',
      { tripId: trip.id },
    );

  return (
    <Card onPress={open} testID="trip-card">
      <TripHeadline
        trip={trip}
        hasPrice={!isTurnedAway && trip.status !== 'cancelled'}
      />
      <RouteLine route={trip} />
      {!isDriving && <PersonLine person={trip.driver} />}
      <Facts>
        {showsStatus && (
          <TripStatusFact status={trip.status} isLeftOut={isLeftOut} />
        )}
        {myRequest && <RequestStatusFact request={myRequest} reader="rider" />}
        {isDriving && (
          <Fact
            icon="car-outline"
            text={t('trips.youDrive', about(trip.driver))}
          />
        )}
        {showsOffer && (
          <Fact
            icon="people-outline"
            text={
              isDriving
                ? t('trips.seatsTaken', {
                    taken: trip.seatsTaken,
                    seats: trip.seats,
                  })
                : t('trips.freeSeats', { count: freeSeats(trip) })
            }
          />
        )}
        {isDriving && !isOver(trip) && <WaitingFact tripId={trip.id} />}
        {showsOffer && <SharedCirclesFact circles={trip.sharedCircles} />}
        {showsOffer && <OfferFacts trip={trip} />}
      </Facts>
    </Card>
  );
}
