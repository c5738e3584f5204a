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
export type Way = { from: Point; to: Point } & Partial<
  Pick<SavedRoute, 'usualTime' | 'weekdays'>
>;

interface TakeRoute {
  /** Searches at `departure`, else at the next usual one. */
  search: (way: Way, departure?: WallClock) => void;
  /** Fills Offer Ride. With days, it starts as a schedule. */
  offer: (way: Way) => void;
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
    offer: ({ from, to, usualTime, weekdays }) =>
      navigation.navigate('OfferRide', {
        route: routeBetween(from, to),
        time: usualTime,
        weekdays: weekdays?.length ? weekdays : undefined,
      }),
  };
}
