import { isTimeToStart, type Trip } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StartTripButton } from '../../components/live/start-trip-button';
import { SectionHeading } from '../../components/places/section-heading';
import { TripCard } from '../../components/trips/trip-card';
import { Banner } from '../../components/ui/banner';
import { Card } from '../../components/ui/card';
import { Column } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/link-row';
import { PendingState } from '../../components/ui/states';
import { useFormat } from '../../hooks/use-format';
import { useMe } from '../../hooks/use-me';
import { useNow } from '../../hooks/use-now';
import { useStandingSeats } from '../../hooks/use-standing-seats';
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

/** A trip that nobody starts is cancelled, so its driver gets the button here too. */
export function NextTrip({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { now } = useNow();
  const isDriving = trip.driverId === useMe().id;
  return (
    <Column>
      <SectionHeading title={t('home.nextTrip')} />
      <TripCard trip={trip} />
      {isDriving && isTimeToStart(Date.parse(trip.departAt), now) && (
        <StartTripButton trip={trip} />
      )}
    </Column>
  );
}

export function NoNextTrip(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const upcoming = useMyTrips('upcoming');
  const asked = useStandingSeats({ role: 'rider' }).data?.find(
    ({ status }) => status === 'pending',
  );
  return (
    <Column>
      <SectionHeading title={t('home.nextTrip')} />
      {asked ? (
        <Card>
          <LinkRow
            icon="hourglass-outline"
            label={t('home.waitingFor', { name: format.name(asked.driver) })}
            detail={t('home.everyWeek', {
              days: format.weekdays(asked.weekdays),
            })}
            onPress={() =>
              navigation.navigate('StandingSeat', { standingSeatId: asked.id })
            }
          />
        </Card>
      ) : upcoming.data ? (
        <Banner icon="calendar-outline" text={t('home.noNextTrip')} />
      ) : (
        <PendingState query={upcoming} />
      )}
    </Column>
  );
}
