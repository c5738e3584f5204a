import { freeSeats, isOver, type TripSummary } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';

/** A driver's trip in a few words. It opens the trip's riders. */
export function TripButton({ trip }: { trip: TripSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Tappable
      style={styles.button}
      onPress={() => navigation.navigate('TripRiders', { tripId: trip.id })}
    >
      <Row gap="xs">
        <AppText variant="title">{format.departure(trip)}</AppText>
        <Icon name="chevron-forward" size={18} colour="textMuted" />
      </Row>
      <AppText variant="meta">{format.route(trip)}</AppText>
      <AppText variant="meta">
        {isOver(trip)
          ? t(`trips.status.${trip.status}`)
          : t('trips.freeSeats', { count: freeSeats(trip) })}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
