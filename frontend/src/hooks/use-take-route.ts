import {
  nextUsualDeparture,
  type Point,
  routeBetween,
  type SavedRoute,
  toPoint,
  type WallClock,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { cairoNow } from '../stores/clock.store';

/** A saved route, or just two points. */
type Way = { from: Point; to: Point } & Partial<
  Pick<SavedRoute, 'usualTime' | 'weekdays'>
>;

interface TakeRoute {
  /** Searches at `departure`, else at the next usual one. */
  search: (way: Way, departure?: WallClock) => void;
  /** Fills Offer Ride. A route with days starts as a schedule, unless told not to. */
  offer: (way: Way, repeats?: boolean) => void;
}

export function useTakeRoute(): TakeRoute {
  const navigation = useNavigation();
  const next = ({ usualTime, weekdays = [] }: Way): WallClock | undefined =>
    nextUsualDeparture({ usualTime, weekdays }, cairoNow());
  return {
    search: (way, departure = next(way)) =>
      navigation.navigate('RouteSearch', {
        from: toPoint(way.from),
        to: toPoint(way.to),
        date: departure?.localDate,
        time: departure?.localTime,
      }),
    offer: (way, repeats = Boolean(way.weekdays?.length)) =>
      navigation.navigate('OfferRide', {
        route: routeBetween(way.from, way.to),
        date: repeats ? undefined : next(way)?.localDate,
        time: way.usualTime,
        weekdays: repeats ? way.weekdays : undefined,
      }),
  };
}
