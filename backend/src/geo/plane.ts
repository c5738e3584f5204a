// Egypt as a flat sheet: exact enough to rank and to find the nearest, and much quicker than a sphere.
import type { LatLng } from '@carpool/common';

const METRES_PER_LAT = 111_195;
/** At 30° north, where most people live. At the country's southern border it is 7% short. */
const METRES_PER_LNG = 96_298;

export function toPlane({ lat, lng }: LatLng): [number, number] {
  return [lng * METRES_PER_LNG, lat * METRES_PER_LAT];
}

export function flatDistanceM(a: LatLng, b: LatLng): number {
  const x = (a.lng - b.lng) * METRES_PER_LNG;
  const y = (a.lat - b.lat) * METRES_PER_LAT;
  return Math.sqrt(x * x + y * y);
}

export function pointsOf(line: number[]): LatLng[] {
  return Array.from({ length: line.length / 2 }, (_, index) => ({
    lng: line[2 * index] ?? 0,
    lat: line[2 * index + 1] ?? 0,
  }));
}

export function meanOf(points: LatLng[]): LatLng {
  const mean = (key: keyof LatLng): number =>
    points.reduce((sum, point) => sum + point[key], 0) / points.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

/** The point of the segment from `a` to `b` that is closest to `point`. */
export function closestOnSegment(point: LatLng, a: LatLng, b: LatLng): LatLng {
  const [[x, y], [ax, ay], [bx, by]] = [toPlane(point), toPlane(a), toPlane(b)];
  const along =
    ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) /
    ((bx - ax) ** 2 + (by - ay) ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return {
    lat: a.lat + share * (b.lat - a.lat),
    lng: a.lng + share * (b.lng - a.lng),
  };
}

export function closestTo<Place extends LatLng>(
  point: LatLng,
  places: Place[],
): Place | undefined {
  return places.reduce<Place | undefined>(
    (best, place) =>
      best && flatDistanceM(point, best) <= flatDistanceM(point, place)
        ? best
        : place,
    undefined,
  );
}
