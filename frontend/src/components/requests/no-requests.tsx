import { isOver, type RequestTab } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/use-me';
import { useMyTrips } from '../../hooks/use-trips';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/states';

interface Props {
  tab: RequestTab;
  onSeeAccepted: () => void;
}

/** An empty tab of the inbox. Only a driver with nothing on offer is sent to publish. */
export function NoRequests({ tab, onSeeAccepted }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myId = useMe().id;
  const offered = useMyTrips('upcoming').data?.filter(
    (trip) => trip.driverId === myId && !isOver(trip),
  );
  const isPending = tab === 'pending';
  const needsRide = isPending && offered?.length === 0;
  const hasRiders =
    isPending && offered?.some(({ seatsTaken }) => seatsTaken > 0);
  return (
    <EmptyState
      icon={hasRiders ? 'checkmark-done' : 'people-outline'}
      title={t(`requests.none.${tab}`)}
      hint={t(`requests.noneHint.${needsRide ? 'noRides' : tab}`)}
    >
      {needsRide && (
        <Button
          label={t('trips.offerRide')}
          onPress={() => navigation.navigate('OfferRide')}
        />
      )}
      {hasRiders && (
        <Button
          kind="outline"
          label={t('requests.seeAccepted')}
          onPress={onSeeAccepted}
        />
      )}
    </EmptyState>
  );
}
