import { freeSeats, isOver, type TripSummary } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { TripStatusFact } from '../trips/statuses';
import { AppText } from '../ui/app-text';
import { Fact } from '../ui/fact';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';
import { Facts } from './request-facts';
import { TimeLeftFact } from './time-left-fact';

interface Props {
  trip: TripSummary;
  /** Some request on it still needs an answer. */
  isAwaited: boolean;
}

/** A driver's trip in a few words. */
export function TripBrief({ trip, isAwaited }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row gap="xs">
        <AppText variant="title">{format.departure(trip)}</AppText>
        <Icon name="chevron-forward" size={18} colour="textMuted" />
      </Row>
      <AppText variant="meta">{format.route(trip)}</AppText>
      <Facts>
        {trip.status !== 'scheduled' && <TripStatusFact status={trip.status} />}
        {!isOver(trip) && (
          <Fact
            icon="people-outline"
            text={t('trips.freeSeats', { count: freeSeats(trip) })}
          />
        )}
        {isAwaited && <TimeLeftFact until={trip.departAt} />}
      </Facts>
    </>
  );
}

/** It opens the trip's riders. */
export function TripButton(props: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable
      style={styles.button}
      onPress={() =>
        navigation.navigate('TripRiders', { tripId: props.trip.id })
      }
    >
      <TripBrief {...props} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, gap: 2 } });
