// A trip's start is shown to strangers, so it should not be the driver's front door.
import {
  distanceM,
  endOf,
  type LatLng,
  type Point,
  type RoutePoints,
  startOf,
} from '../core/point.ts';
import { SEARCH_RADIUS_M } from '../trips/search.ts';

const NEAR_HOME_M = 150;
const MEETING_POINT_M = 350;
const STEP_M = 20;

export function isNearHome(point: LatLng, home: LatLng): boolean {
  return distanceM(point, home) <= NEAR_HOME_M;
}

/** Where the driver already meets riders on the way between home and `far`, in either direction. */
export function usualMeetingPoint(
  rides: RoutePoints[],
  home: LatLng,
  far: LatLng,
): Point | undefined {
  return rides
    .flatMap((ride) => [
      { near: startOf(ride), other: endOf(ride) },
      { near: endOf(ride), other: startOf(ride) },
    ])
    .find(
      ({ near, other }) =>
        !isNearHome(near, home) &&
        distanceM(near, home) <= SEARCH_RADIUS_M &&
        distanceM(other, far) <= SEARCH_RADIUS_M,
    )?.near;
}

/**
 * The first spot on the driver's own way that is well clear of home, so it
 * costs no detour. The distance varies with the place's id, which others don't know,
 * so that home can't be worked out by measuring back.
 */
export function meetingPointOn(
  way: LatLng[],
  home: LatLng & { id: string },
): LatLng | undefined {
  const clearanceM = MEETING_POINT_M + Number.parseInt(home.id.slice(-2), 16);
  for (const [index, to] of way.slice(1).entries()) {
    const from = way[index] as LatLng;
    const steps = Math.ceil(distanceM(from, to) / STEP_M);
    for (let step = 0; step < steps; step++) {
      const spot = {
        lat: from.lat + ((to.lat - from.lat) * step) / steps,
        lng: from.lng + ((to.lng - from.lng) * step) / steps,
      };
      if (distanceM(spot, home) >= clearanceM) return spot;
    }
  }
  return undefined;
}
