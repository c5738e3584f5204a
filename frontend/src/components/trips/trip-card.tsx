import {
  freeSeats,
  holdsSeat,
  isOpenRequest,
  isOver,
  type Trip,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useMe } from '../../hooks/use-me';
import { about } from '../../services/i18n';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Row } from '../ui/layout';
import { OfferFacts } from './offer-facts';
import { PersonLine } from './person-line';
import { RouteLine } from './route-line';
import { RequestStatusFact, TripStatusFact } from './statuses';

/** A trip in any list. It opens the live map for those aboard, else the details. */
export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { myRequest } = trip;
  const isDriving = trip.driverId === useMe().id;
  const isAboard =
    isDriving || (myRequest !== undefined && holdsSeat(myRequest));
  const isTurnedAway = myRequest !== undefined && !isOpenRequest(myRequest);
  const showsSeats = !isOver(trip) && !isTurnedAway;
  // "Scheduled" beside "Declined" would read as a booking.
  const showsStatus =
    (isDriving || myRequest) && !(isTurnedAway && trip.status === 'scheduled');
  const open = (): void =>
    navigation.navigate(
      isAboard && trip.status === 'active' ? 'ActiveTrip' : 'TripDetail',
      { tripId: trip.id },
    );

  return (
    <Card onPress={open} testID="trip-card">
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <AppText variant="title">{format.departure(trip)}</AppText>
        <AppText variant="title" colour="primary">
          {format.money(isAboard ? trip.costShare : trip.costShareIfJoined)}
        </AppText>
      </Row>
      <RouteLine route={trip} />
      {!isDriving && <PersonLine person={trip.driver} />}
      <Row wrap gap="m" style={{ rowGap: 5 }}>
        {showsStatus && <TripStatusFact status={trip.status} />}
        {myRequest && <RequestStatusFact request={myRequest} />}
        {isDriving && (
          <Fact
            icon="car-outline"
            text={t('trips.youDrive', about(trip.driver))}
          />
        )}
        {showsSeats && (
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
        <OfferFacts trip={trip} />
      </Row>
    </Card>
  );
}
