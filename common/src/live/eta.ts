// What comes next on an active trip, and how soon.
import {
  distanceM,
  endOf,
  type LatLng,
  type Point,
  type RoutePoints,
  startOf,
} from '../core/point.ts';
import type { TripRider } from '../requests/riders.ts';
import { DRIVING_SPEED } from './ping.ts';

/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;
/** Metres a second, for a car that is standing or gives no speed: 25 km/h. */
const TOWN_SPEED = 25 / 3.6;

export interface NextStop {
  /** Who is picked up there. Absent for the destination. */
  rider?: TripRider;
  point: Point;
  /** Absent until the car's position is known. */
  minutes?: number;
}

function minutesThrough(
  car: LatLng & { speed?: number },
  stops: LatLng[],
): number {
  const metres = stops.reduce(
    (sum, stop, index) => sum + distanceM(stops[index - 1] ?? car, stop),
    0,
  );
  const { speed = 0 } = car;
  const pace = speed >= DRIVING_SPEED ? speed : TOWN_SPEED;
  return Math.max(1, Math.round((metres * DETOUR) / pace / 60));
}

/**
 * The stop that matters to this user: their own pickup, else the driver's next
 * one, else the destination. `riders` are in pickup order.
 */
export function nextStopFor(
  userId: string,
  trip: RoutePoints & { driverId: string },
  riders: TripRider[],
  car: (LatLng & { speed?: number }) | undefined,
): NextStop {
  const waiting = riders.filter(({ status }) => status === 'accepted');
  const rider =
    userId === trip.driverId
      ? waiting[0]
      : waiting.find(({ passenger }) => passenger.id === userId);
  const pickupOf = ({ pickup }: TripRider): Point => pickup ?? startOf(trip);
  const point = rider ? pickupOf(rider) : endOf(trip);
  const earlier = rider ? waiting.slice(0, waiting.indexOf(rider)) : waiting;
  const stops = [...earlier.map(pickupOf), point];
  return { rider, point, minutes: car && minutesThrough(car, stops) };
}
