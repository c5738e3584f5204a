import { freeSeats, isOver, type Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DecisionSheets } from '../../components/requests/decision-sheets';
import { PickupOrder } from '../../components/requests/pickup-order';
import { RequestCard } from '../../components/requests/request-card';
import { Facts } from '../../components/requests/request-facts';
import { TripStatusFact } from '../../components/trips/statuses';
import { AppText } from '../../components/ui/app-text';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { Column } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';
import { useDecisions } from '../../hooks/use-decisions';
import { useFormat } from '../../hooks/use-format';
import { useOpenRequests, useTripRiders } from '../../hooks/use-requests';
import { useTrip } from '../../hooks/use-trips';
import { SPACE } from '../../styles/tokens';
import { inAskingOrder } from '../../utils/request-rows';
import type { ScreenProps } from '../../utils/routes';

function Seats({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const tripId = trip.id;
  return (
    <Card
      onPress={() =>
        navigation.navigate('TripDetail', { tripId }, { pop: true })
      }
    >
      <Column gap="none">
        <AppText variant="title">{format.departure(trip)}</AppText>
        <AppText variant="meta">{format.route(trip)}</AppText>
      </Column>
      <Facts>
        {isOver(trip) ? (
          <TripStatusFact status={trip.status} />
        ) : (
          <Fact
            icon="person-add-outline"
            text={t('trips.freeSeats', { count: freeSeats(trip) })}
          />
        )}
        <Fact icon="cash-outline" text={format.money(trip.costShare)} />
      </Facts>
    </Card>
  );
}

function Riders({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const riders = useTripRiders(trip.id);
  return (
    <>
      <AppText role="heading" variant="title">
        {t('requests.pickupOrder')}
      </AppText>
      {!riders.data ? (
        <PendingState query={riders} />
      ) : riders.data.length ? (
        <PickupOrder trip={trip} riders={riders.data} />
      ) : (
        <AppText variant="meta">{t('requests.noRiders')}</AppText>
      )}
    </>
  );
}

/** One trip for its driver: who is in the car, and who is asking. */
export function TripRidersScreen({
  route,
}: ScreenProps<'TripRiders'>): ReactElement {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const pending = useOpenRequests('pending');
  const waiting = inAskingOrder(
    (pending.data ?? []).filter((request) => request.tripId === tripId),
  );
  const decisions = useDecisions(waiting);
  return (
    <Screen fill title={t('requests.riders')}>
      <QueryList
        query={trip.data ? pending : trip}
        items={trip.data && pending.data && waiting}
        renderItem={(request) => (
          <RequestCard
            request={request}
            grouping="trip"
            decisions={decisions}
          />
        )}
        empty={<></>}
        header={
          trip.data && (
            <Column gap="m" style={styles.header}>
              <Seats trip={trip.data} />
              <Riders trip={trip.data} />
              {waiting.length > 0 && (
                <AppText role="heading" variant="title">
                  {t('requests.waiting', { count: waiting.length })}
                </AppText>
              )}
            </Column>
          )
        }
      />
      <DecisionSheets decisions={decisions} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACE.m } });
