import type { Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StartTripButton } from '../../components/live/start-trip-button';
import { DriverCard } from '../../components/trips/driver-card';
import { RidersCard } from '../../components/trips/riders-card';
import { TripOverview } from '../../components/trips/trip-overview';
import { Card } from '../../components/ui/card';
import { LinkRow } from '../../components/ui/link-row';
import { useCancelTrip } from '../../hooks/use-cancel-trip';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useWaitingFor } from '../../hooks/use-requests';
import { LiveMapButton, TripFrame } from './trip-frame';

function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const cancelling = useCancelTrip();
  const { id: tripId, scheduleId } = trip;
  return (
    <Card>
      <LinkRow
        icon="create-outline"
        label={t('tripDetail.editTrip')}
        disabled={isOffline}
        onPress={() => navigation.navigate('EditTrip', { tripId })}
      />
      {scheduleId && (
        <LinkRow
          icon="repeat"
          label={t('tripDetail.openSchedule')}
          onPress={() =>
            navigation.navigate('ScheduleDetail', { scheduleId }, { pop: true })
          }
        />
      )}
      <LinkRow
        icon="close-circle-outline"
        colour="danger"
        label={t('tripDetail.cancelTrip')}
        disabled={isOffline || cancelling.isPending}
        onPress={() => void cancelling.cancel(trip)}
      />
    </Card>
  );
}

/** Trip Detail for its driver. */
export function DriversTrip({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: tripId, status } = trip;
  const waiting = useWaitingFor(tripId).length;
  return (
    <TripFrame
      trip={trip}
      footer={
        status === 'scheduled' ? (
          <StartTripButton trip={trip} />
        ) : (
          status === 'active' && <LiveMapButton tripId={tripId} />
        )
      }
    >
      <TripOverview trip={trip} />
      {status !== 'cancelled' && (
        <RidersCard isDriving tripId={tripId}>
          <LinkRow
            icon="people-outline"
            colour={waiting ? 'pin' : undefined}
            label={t('requests.manageRiders')}
            detail={
              waiting ? t('requests.waiting', { count: waiting }) : undefined
            }
            onPress={() =>
              navigation.navigate('TripRiders', { tripId }, { pop: true })
            }
          />
        </RidersCard>
      )}
      <DriverCard isDriving trip={trip} />
      {status === 'scheduled' && <TripMenu trip={trip} />}
    </TripFrame>
  );
}
