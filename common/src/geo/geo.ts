import type { LatLng } from '../core/point.ts';

export interface GeoPlace extends LatLng {
  id: string;
  name: string;
  /** The name with its district or city, fit to stand alone on a trip. */
  address: string;
}

export interface GeoRoute {
  points: LatLng[];
  distanceM: number;
  durationS: number;
  /** A straight line, where no roads are known. */
  approximate: boolean;
}
