import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  CancelSeatButton,
  EndTripButton,
} from '../../components/live/leave-buttons';
import { LiveMap } from '../../components/live/live-map';
import { NextStop } from '../../components/live/next-stop';
import { PickupList } from '../../components/live/pickup-list';
import { RideOver } from '../../components/live/ride-over';
import { SharingControl } from '../../components/live/sharing-control';
import { CallButton } from '../../components/requests/call-button';
import { PersonLine } from '../../components/trips/person-line';
import { Button } from '../../components/ui/button';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';
import { VehicleLine } from '../../components/vehicles/vehicle-line';
import { useMe } from '../../hooks/use-me';
import { useRide } from '../../hooks/use-ride';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import type { ScreenProps } from '../../utils/routes';

export function ActiveTripScreen({
  route,
}: ScreenProps<'ActiveTrip'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const { tripId } = route.params;
  const state = useRide(tripId);

  if (!('ride' in state)) {
    return (
      <Screen
        title={t('ending' in state ? 'live.overTitle' : 'live.title')}
        footer={
          'ending' in state && (
            <Button
              kind={
                state.trip?.myRequest?.reason === 'removed'
                  ? 'outline'
                  : 'primary'
              }
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          )
        }
      >
        {'ending' in state ? (
          <RideOver {...state} />
        ) : (
          <PendingState query={state.waitingFor} />
        )}
      </Screen>
    );
  }

  const { ride } = state;
  const { trip } = ride;
  const isDriver = trip.driverId === me.id;
  const awaitedSeat = trip.myRequest?.status === 'accepted' && trip.myRequest;
  return (
    <Screen
      fill
      title={t('live.title')}
      actions={
        <IconButton
          icon="information-circle-outline"
          name={t('live.details')}
          onPress={() => navigation.navigate('TripDetail', { tripId })}
        />
      }
      footer={isDriver && <EndTripButton ride={ride} />}
    >
      <LiveMap ride={ride} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <NextStop ride={ride} />
        {awaitedSeat && <VehicleLine vehicle={trip.vehicle} />}
        {!isDriver && <PersonLine person={trip.driver} />}
        {awaitedSeat && <CallButton kind="outline" person={trip.driver} />}
        <SharingControl trip={trip} />
        <PickupList ride={ride} />
        {awaitedSeat && (
          <CancelSeatButton trip={trip} requestId={awaitedSeat.id} />
        )}
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '52%',
    borderTopWidth: 1,
    borderTopColor: colours.divider,
    backgroundColor: colours.surface,
  },
  content: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    gap: SPACE.m,
  },
}));
