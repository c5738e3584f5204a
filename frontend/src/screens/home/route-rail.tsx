import { nextUsualDeparture, type SavedRoute } from '@carpool/common';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteTile, useTileSide } from '../../components/places/route-tile';
import { SectionHeading } from '../../components/places/section-heading';
import { AppText } from '../../components/ui/app-text';
import { Icon } from '../../components/ui/icon';
import { Column } from '../../components/ui/layout';
import { Tappable } from '../../components/ui/tappable';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useNow } from '../../hooks/use-now';
import { useRouteRides, useSavedRoutes } from '../../hooks/use-saved-routes';
import { useTakeRoute } from '../../hooks/use-take-route';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Rail } from './rail';

type Tile = ComponentProps<typeof RouteTile>;

function useTiles(routes: SavedRoute[], isDriver: boolean): Tile[] {
  const { t } = useTranslation();
  const now = useNow();
  const take = useTakeRoute();
  const counts = useRouteRides(
    useIsFocused() && !isDriver && routes.length > 0,
  );

  function tileOf(route: SavedRoute): Tile {
    const usual = nextUsualDeparture(route, now);
    if (isDriver) {
      return {
        route,
        departure: usual,
        band: { icon: 'add', text: t('home.offer'), fill: 'sky' },
        onPress: () => take.offer(route),
      };
    }
    const rides = counts?.find(({ routeId }) => routeId === route.id);
    const departure = rides ? rides.departure : usual;
    return {
      route,
      departure,
      band: {
        icon: rides?.count ? 'car' : 'search',
        text: rides
          ? t('places.route.rides', { count: rides.count })
          : t('home.search'),
        fill: rides?.count ? 'sage' : 'field',
      },
      onPress: () => take.search(route, departure),
    };
  }

  // Soonest first, so that the way home leads in the afternoon. Routes with no time come last.
  const turnOf = (route: SavedRoute): number => {
    const next = nextUsualDeparture(route, now);
    return next
      ? Date.parse(`${next.localDate}T${next.localTime}Z`)
      : Number.MAX_SAFE_INTEGER;
  };
  return [...routes].sort((a, b) => turnOf(a) - turnOf(b)).map(tileOf);
}

/** Saved routes: one tap searches for a passenger, and fills Offer Ride for a driver. */
export function RouteRail({
  isDriver,
}: {
  isDriver: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const side = useTileSide();
  const { data: routes } = useSavedRoutes();
  const tiles = useTiles(routes ?? [], isDriver);
  const add = (): void => navigation.navigate('RouteForm');

  if (!routes?.length) return null;
  return (
    <Column gap="none">
      <SectionHeading
        title={t('home.routes')}
        action={{
          label: t('home.manage'),
          onPress: () => navigation.navigate('SavedPage', { tab: 'routes' }),
        }}
      />
      <Rail>
        {tiles.map((tile) => (
          <RouteTile key={tile.route.id} {...tile} />
        ))}
        {!isOffline && (
          <Tappable onPress={add} style={[styles.add, { width: side }]}>
            <Icon name="add-circle-outline" size={28} colour="primary" />
            <AppText centred bold variant="meta" colour="primary">
              {t('places.route.add')}
            </AppText>
          </Tappable>
        )}
      </Rail>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.s,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.controlBorder,
    borderRadius: RADIUS.box,
  },
}));
