import {
  holdsSeat,
  MOST_RIDES_COUNTED,
  nextUsualDeparture,
  plannedTripOn,
  type RouteRides,
  type SavedRoute,
  soonestFirst,
  type Trip,
} from '@carpool/common';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Band, RouteTile } from '../../components/places/route-tile';
import { useNow } from '../../hooks/use-now';
import { useRouteRides } from '../../hooks/use-saved-routes';
import { useTakeRoute } from '../../hooks/use-take-route';
import { useMyTrips } from '../../hooks/use-trips';

type Tile = ComponentProps<typeof RouteTile>;

function plannedBand({ myRequest }: Trip, t: TFunction): Band {
  if (myRequest && !holdsSeat(myRequest)) {
    return { icon: 'hourglass-outline', text: t('home.asked'), fill: 'field' };
  }
  const text = t(myRequest ? 'home.booked' : 'home.published');
  return { icon: 'checkmark-circle', text, fill: 'sage' };
}

function ridesBand(rides: RouteRides | undefined, t: TFunction): Band {
  if (!rides) return { icon: 'search', text: t('home.search'), fill: 'field' };
  const { count } = rides;
  return {
    icon: count ? 'car' : 'search',
    text:
      count < MOST_RIDES_COUNTED
        ? t('places.route.rides', { count })
        : t('home.manyRides', { least: count }),
    fill: count ? 'sage' : 'field',
  };
}

/** A tile opens the trip that is planned for its departure, and else offers or looks for one. */
export function useRouteTiles(routes: SavedRoute[], isDriver: boolean): Tile[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const take = useTakeRoute();
  const { data: ownTrips = [] } = useMyTrips('upcoming');
  const counts = useRouteRides(
    useIsFocused() && !isDriver && routes.length > 0,
  );

  const open = ({ id, scheduleId, myRequest }: Trip): void =>
    scheduleId && !myRequest
      ? navigation.navigate('ScheduleDetail', { scheduleId })
      : navigation.navigate('TripDetail', { tripId: id });

  function tileOf(route: SavedRoute): Tile {
    const rides = isDriver
      ? undefined
      : counts?.find(({ routeId }) => routeId === route.id);
    const departure = rides ? rides.departure : nextUsualDeparture(route, now);
    const planned = plannedTripOn(route, departure, ownTrips);
    if (planned) {
      return {
        route,
        departure: planned,
        band: plannedBand(planned, t),
        onPress: () => open(planned),
      };
    }
    return {
      route,
      departure,
      band: isDriver
        ? { icon: 'add', text: t('home.offer'), fill: 'sky' }
        : ridesBand(rides, t),
      onPress: () =>
        isDriver ? take.offer(route) : take.search(route, departure),
    };
  }

  const tilesWhere = (hasTime: boolean): Tile[] =>
    routes.filter((route) => Boolean(route.usualTime) === hasTime).map(tileOf);
  return [...soonestFirst(tilesWhere(true)), ...tilesWhere(false)];
}
