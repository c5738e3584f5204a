import { freeSeats, isAboard, isOver, type Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useMe } from '../../hooks/use-me';
import { Facts } from '../requests/request-facts';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Column } from '../ui/layout';
import { OfferFacts } from './offer-facts';
import { RouteLine } from './route-line';
import { TripStatusFact } from './statuses';
import { TripHeadline } from './trip-headline';

/** A trip that is no longer offered: its kept status, seats and price may all be false by now. */
export function GoneTripOverview({ trip }: { trip: Trip }): ReactElement {
  return (
    <Card testID="trip-overview">
      <TripHeadline trip={trip} hasPrice={false} />
      <RouteLine route={trip} />
    </Card>
  );
}

/** When, where, how much and how many seats. */
export function TripOverview({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const myId = useMe().id;
  const { seatsTaken: taken, seats } = trip;
  const isLeftOut = !isAboard(trip, myId);
  const isCancelled = trip.status === 'cancelled';
  return (
    <Card testID="trip-overview">
      <TripHeadline trip={trip} hasPrice={!isCancelled} priceTestID="share" />
      <RouteLine route={trip} />
      <Facts>
        <TripStatusFact status={trip.status} isLeftOut={isLeftOut} />
        {!isOver(trip) && isLeftOut && (
          <Fact
            icon="person-add-outline"
            text={t('trips.freeSeats', { count: freeSeats(trip) })}
          />
        )}
        {!isLeftOut && !isCancelled && (
          <Fact
            icon="people-outline"
            text={t('trips.seatsTaken', { taken, seats })}
          />
        )}
        <OfferFacts trip={trip} />
      </Facts>
      {!isCancelled && (
        <AppText variant="meta">
          {t(
            trip.driverId === myId
              ? 'tripDetail.shareOfYours'
              : 'tripDetail.shareOf',
            { cost: format.money(trip.fuelCost) },
          )}
        </AppText>
      )}
      {trip.notes ? (
        <Column gap="none">
          <AppText variant="meta" bold colour="heading">
            {t('tripDetail.notes')}
          </AppText>
          <AppText>{trip.notes}</AppText>
        </Column>
      ) : null}
    </Card>
  );
}
