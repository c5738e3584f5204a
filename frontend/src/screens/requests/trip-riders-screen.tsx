import { type IncomingRequest, isOver, type Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DecisionSheets } from '../../components/requests/decision-sheets';
import { PickupOrder } from '../../components/requests/pickup-order';
import { PickupsMap } from '../../components/requests/pickups-map';
import { RequestCard } from '../../components/requests/request-card';
import { TripBrief } from '../../components/requests/trip-button';
import { AppText } from '../../components/ui/app-text';
import { Card } from '../../components/ui/card';
import { Fact } from '../../components/ui/fact';
import { Column } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';
import { type Decisions, useDecisions } from '../../hooks/use-decisions';
import { useFormat } from '../../hooks/use-format';
import {
  usePendingRequests,
  useTripRiders,
  useWaitingFor,
} from '../../hooks/use-requests';
import { useTrip } from '../../hooks/use-trips';
import { SPACE } from '../../styles/tokens';
import type { ScreenProps } from '../../utils/routes';

interface HeaderProps {
  trip: Trip;
  waiting: IncomingRequest[];
  decisions: Decisions;
}

function Header({ trip, waiting, decisions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const riders = useTripRiders(trip.id);
  const openTrip = (): void =>
    navigation.navigate('TripDetail', { tripId: trip.id }, { pop: true });
  return (
    <Column gap="m" style={styles.header}>
      <Card onPress={openTrip}>
        <Column gap="xs">
          <TripBrief trip={trip} isAwaited={waiting.length > 0} />
          {trip.seatsTaken > 0 && (
            <Fact
              icon="cash-outline"
              text={t('requests.eachPays', {
                share: format.money(trip.costShare),
              })}
            />
          )}
        </Column>
      </Card>
      {!isOver(trip) && (
        <PickupsMap trip={trip} riders={riders.data ?? []} waiting={waiting} />
      )}
      <AppText role="heading" variant="title">
        {t('requests.pickupOrder')}
      </AppText>
      {!riders.data ? (
        <PendingState query={riders} />
      ) : riders.data.length ? (
        <PickupOrder trip={trip} riders={riders.data} decisions={decisions} />
      ) : (
        <AppText variant="meta">
          {t(isOver(trip) ? 'requests.nobodyRode' : 'requests.noRiders')}
        </AppText>
      )}
      {waiting.length > 0 && (
        <AppText role="heading" variant="title">
          {t('requests.waiting', { count: waiting.length })}
        </AppText>
      )}
    </Column>
  );
}

/** One trip for its driver: who is in the car, and who is asking. */
export function TripRidersScreen({
  route,
}: ScreenProps<'TripRiders'>): ReactElement {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const pending = usePendingRequests();
  const waiting = useWaitingFor(tripId);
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
            <Header trip={trip.data} waiting={waiting} decisions={decisions} />
          )
        }
      />
      <DecisionSheets decisions={decisions} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACE.m } });
