import { isPlanned } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/notices/inbox-button';
import { SearchPill } from '../../components/places/search-pill';
import { CommutePrompts } from '../../components/schedules/commute-prompts';
import { SkipNextTripButton } from '../../components/schedules/skip-next-trip-button';
import { IconButton } from '../../components/ui/icon-button';
import { Row } from '../../components/ui/layout';
import { Screen } from '../../components/ui/screen';
import { useMe } from '../../hooks/use-me';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { useMyTrips } from '../../hooks/use-trips';
import { useSettings } from '../../stores/settings.store';
import { CommuteSetup } from './commute-setup';
import { NextTrip, NoNextTrip, TripUnderWay } from './next-trip';
import { PlaceChips } from './place-chips';
import { RoleSwitch } from './role-switch';
import { RouteRail } from './route-rail';

/** "Abdel Rahman" is one name, though written as two words. */
const FIRST_NAME =
  /^(?:(?:عبد|[أا]بو|[أا]م|abde?l|abdul|abd(?: [ae]l)?|abo?u)\s+)?\S+/iu;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriver = useSettings((settings) => settings.role === 'driver');
  const name = FIRST_NAME.exec(useMe().displayName)?.[0];
  const upcoming = useMyTrips('upcoming').data;
  const nextTrip = upcoming?.find(isPlanned);
  const hasNoRoutes = useSavedRoutes().data?.length === 0;
  // Whoever is on a schedule has a commute already.
  const needsSetup = hasNoRoutes && upcoming?.every((trip) => !trip.scheduleId);

  const actions = (
    <Row gap="none">
      {/* A driver's tabs have no room for these two. */}
      {isDriver && (
        <>
          <IconButton
            icon="bookmark-outline"
            name={t('common.tabs.Saved')}
            onPress={() => navigation.navigate('SavedPage')}
          />
          <IconButton
            icon="settings-outline"
            name={t('common.tabs.Settings')}
            onPress={() => navigation.navigate('SettingsPage')}
          />
        </>
      )}
      <InboxButton />
    </Row>
  );
  return (
    <Screen title={t('home.greeting', { name })} actions={actions}>
      <RoleSwitch />
      <TripUnderWay />
      {nextTrip && <NextTrip trip={nextTrip} />}
      {isDriver && <SkipNextTripButton />}
      {isDriver && <CommutePrompts />}
      <SearchPill
        icon={isDriver ? 'add' : 'search'}
        label={t(isDriver ? 'home.whereDriving' : 'home.fromTo')}
        onPress={() =>
          navigation.navigate(isDriver ? 'OfferRide' : 'RouteSearch')
        }
      />
      <PlaceChips isDriver={isDriver} />
      <RouteRail isDriver={isDriver} />
      {needsSetup && <CommuteSetup isDriver={isDriver} />}
      {!nextTrip && <NoNextTrip />}
    </Screen>
  );
}
