import { Refusal } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/screen';
import { PendingState } from '../../components/ui/states';
import { useMe } from '../../hooks/use-me';
import { useTrip } from '../../hooks/use-trips';
import type { ScreenProps } from '../../utils/routes';
import { DriversTrip } from './drivers-trip';
import { RidersTrip } from './riders-trip';

export function TripDetailScreen({
  route,
}: ScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation();
  const { id: myId } = useMe();
  const query = useTrip(route.params.tripId);
  const { data: trip, error } = query;
  if (!trip) {
    return (
      <Screen title={t('tripDetail.title')}>
        <PendingState query={query} />
      </Screen>
    );
  }
  return trip.driverId === myId ? (
    <DriversTrip key={trip.id} trip={trip} />
  ) : (
    <RidersTrip
      key={trip.id}
      trip={trip}
      isGone={error instanceof Refusal && error.status === 404}
    />
  );
}
