import { isOpenRequest } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TripCard } from '../../components/trips/trip-card';
import { AppText } from '../../components/ui/app-text';
import { Banner } from '../../components/ui/banner';
import { Column } from '../../components/ui/layout';
import { PendingState } from '../../components/ui/states';
import { useMyTrips } from '../../hooks/use-trips';

/** The trip under way, else the next one that is still on. */
export function NextTrip(): ReactElement {
  const { t } = useTranslation();
  const active = useMyTrips('active').data?.[0];
  const upcoming = useMyTrips('upcoming');
  const trip =
    active ??
    upcoming.data?.find(
      ({ status, myRequest }) =>
        status === 'scheduled' && (!myRequest || isOpenRequest(myRequest)),
    );

  return (
    <Column>
      <AppText role="heading" variant="title">
        {t(active ? 'home.underWay' : 'home.nextTrip')}
      </AppText>
      {trip && <TripCard trip={trip} />}
      {!trip &&
        (upcoming.data ? (
          <Banner icon="calendar-outline" text={t('home.noNextTrip')} />
        ) : (
          <PendingState query={upcoming} />
        ))}
    </Column>
  );
}
