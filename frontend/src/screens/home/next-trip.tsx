import { isPlanned, type Trip } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/places/section-heading';
import { TripCard } from '../../components/trips/trip-card';
import { Banner } from '../../components/ui/banner';
import { Column } from '../../components/ui/layout';
import { PendingState } from '../../components/ui/states';
import { useMyTrips } from '../../hooks/use-trips';

export function TripUnderWay(): ReactElement | null {
  const { t } = useTranslation();
  const trip = useMyTrips('active').data?.[0];
  return trip ? (
    <Column>
      <SectionHeading title={t('home.underWay')} />
      <TripCard trip={trip} />
    </Column>
  ) : null;
}

/** The next trip that is still on. */
export function useNextTrip(): Trip | undefined {
  return useMyTrips('upcoming').data?.find(isPlanned);
}

export function NextTrip(): ReactElement {
  const { t } = useTranslation();
  const upcoming = useMyTrips('upcoming');
  const trip = useNextTrip();

  return (
    <Column>
      <SectionHeading title={t('home.nextTrip')} />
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
