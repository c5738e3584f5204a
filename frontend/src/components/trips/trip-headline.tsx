import { shareFor, type Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useMe } from '../../hooks/use-me';
import { AppText } from '../ui/app-text';
import { Row } from '../ui/layout';

interface Props {
  trip: Trip;
  hasPrice: boolean;
  priceTestID?: string;
}

/** When a trip leaves, and what it costs the reader. */
export function TripHeadline({
  trip,
  hasPrice,
  priceTestID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const myId = useMe().id;
  const driversUnit = trip.seatsTaken > 0 ? 'trips.each' : 'trips.inAll';
  return (
    <Row wrap style={styles.headline}>
      <AppText variant="title">{format.departure(trip)}</AppText>
      {hasPrice && (
        <Row gap="xs" style={styles.price}>
          <AppText variant="title" colour="primary" testID={priceTestID}>
            {format.money(shareFor(trip, myId))}
          </AppText>
          <AppText variant="caption">
            {t(trip.driverId === myId ? driversUnit : 'trips.aSeat')}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { justifyContent: 'space-between', rowGap: 0 },
  price: { alignItems: 'baseline' },
});
