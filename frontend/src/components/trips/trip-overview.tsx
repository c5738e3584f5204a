import { freeSeats, holdsSeat, isOver, type Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { Facts } from '../requests/request-facts';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Column, Row } from '../ui/layout';
import { OfferFacts } from './offer-facts';
import { RouteLine } from './route-line';
import { TripStatusFact } from './statuses';

/** When, where, how much and how many seats. */
export function TripOverview({
  trip,
  isDriving,
}: {
  trip: Trip;
  isDriving: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { myRequest, seatsTaken: taken, seats } = trip;
  const isAboard =
    isDriving || (myRequest !== undefined && holdsSeat(myRequest));
  return (
    <Card testID="trip-overview">
      <Row wrap style={[styles.top, { rowGap: 0 }]}>
        <AppText variant="title">{format.departure(trip)}</AppText>
        <Row gap="xs" style={styles.price}>
          <AppText variant="title" colour="primary" testID="share">
            {format.money(
              isAboard || freeSeats(trip) === 0
                ? trip.costShare
                : trip.costShareIfJoined,
            )}
          </AppText>
          <AppText variant="caption">{t('tripDetail.aSeat')}</AppText>
        </Row>
      </Row>
      <RouteLine route={trip} />
      <Facts>
        <TripStatusFact status={trip.status} />
        {!isOver(trip) && !isAboard && (
          <Fact
            icon="person-add-outline"
            text={t('trips.freeSeats', { count: freeSeats(trip) })}
          />
        )}
        {isAboard && trip.status !== 'cancelled' && (
          <Fact
            icon="people-outline"
            text={t('trips.seatsTaken', { taken, seats })}
          />
        )}
        <OfferFacts trip={trip} />
      </Facts>
      <AppText variant="meta">
        {t('tripDetail.shareOf', { cost: format.money(trip.fuelCost) })}
      </AppText>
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

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  price: { alignItems: 'baseline' },
});
