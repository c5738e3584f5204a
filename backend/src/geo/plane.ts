// Egypt as a flat sheet: exact enough to rank and to find the nearest, and much quicker than a sphere.
import type { LatLng } from '@carpool/common';
import CheapRuler from 'cheap-ruler';
import { least } from 'd3-array';

const METRES_PER_LAT = 111_195;
/** At 30° north, where most people live. At the country's southern border it is 7% short. */
const METRES_PER_LNG = 96_298;
const RULER = new CheapRuler(30);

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

export function positionsOf(line: number[]): [lng: number, lat: number][] {
  return pointsOf(line).map(({ lat, lng }) => [lng, lat]);
}

export function closestOnLine({ lat, lng }: LatLng, line: number[]): LatLng {
  const { point } = RULER.pointOnLine(positionsOf(line), [lng, lat]);
  return { lng: point[0], lat: point[1] };
}

export function closestTo<Place extends LatLng>(
  point: LatLng,
  places: Place[],
): Place | undefined {
  return least(places, (place) => flatDistanceM(point, place));
}
