import { TRIP_SCOPES, type TripScope } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoticesBanner } from '../../components/notices/notices-banner';
import { StandingSeatsLink } from '../../components/standing-seats/standing-seats-link';
import { TripCard } from '../../components/trips/trip-card';
import { Button } from '../../components/ui/button';
import { Column } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { Screen } from '../../components/ui/screen';
import { EmptyState } from '../../components/ui/states';
import { TextTabs } from '../../components/ui/text-tabs';
import { useStandingSeats } from '../../hooks/use-standing-seats';
import { useMyTrips } from '../../hooks/use-trips';
import { HAS_SERVER } from '../../services/backend';
import { useSettings } from '../../stores/settings.store';

function NoTrips({ scope }: { scope: TripScope }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriver = useSettings((settings) => settings.role === 'driver');
  const seats = useStandingSeats({ role: 'rider' }).data;
  if (
    scope === 'upcoming' &&
    seats?.some(({ status }) => status === 'pending')
  ) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('live.noTrips.asked')}
        hint={t('live.noTrips.askedHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="car-outline"
      title={t(scope === 'upcoming' ? 'trips.none' : `live.noTrips.${scope}`)}
      hint={t(`trips.noneHint.${scope}`)}
    >
      <Button
        label={t(isDriver ? 'trips.offerRide' : 'trips.findRide')}
        onPress={() =>
          navigation.navigate(isDriver ? 'OfferRide' : 'RouteSearch')
        }
      />
    </EmptyState>
  );
}

export function MyTripsScreen(): ReactElement {
  const { t } = useTranslation();
  const [chosen, setScope] = useState<TripScope>();
  const isUnderWay = Boolean(useMyTrips('active').data?.length);
  const scope = chosen ?? (isUnderWay ? 'active' : 'upcoming');
  const trips = useMyTrips(scope);

  return (
    <Screen fill title={t('common.tabs.MyTrips')}>
      <TextTabs
        tabs={TRIP_SCOPES.map((value) => ({
          value,
          label: t(`trips.scope.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <QueryList
        key={scope}
        query={trips}
        items={trips.data}
        header={
          <Column gap="m">
            {scope !== 'past' && <NoticesBanner />}
            {HAS_SERVER && scope === 'upcoming' && <StandingSeatsLink />}
            {/* Adds a gap above the list only if something shows. */}
            <View />
          </Column>
        }
        renderItem={(trip) => <TripCard trip={trip} />}
        empty={<NoTrips scope={scope} />}
      />
    </Screen>
  );
}
