import { text } from '../core/fields.ts';
import { distanceM, type LatLng, type RouteEnds } from '../core/point.ts';

/** Most prominent first. */
export const GEO_KINDS = [
  'city',
  'district',
  'town',
  'landmark',
  'station',
  'village',
  'street',
  'spot',
] as const;
export type GeoKind = (typeof GEO_KINDS)[number];

export interface GeoPlace extends LatLng {
  id: string;
  name: string;
  /** The name with its district or city, fit to stand alone on a trip. */
  address: string;
  /** That district or city alone. */
  area?: string;
  kind?: GeoKind;
}

export interface GeoRoute {
  points: LatLng[];
  distanceM: number;
  durationS: number;
  /** A straight line, where no roads are known. */
  approximate: boolean;
}

export type GeoCredit = 'osm' | 'wof' | 'geonames' | 'naturalEarth';

/** What the server's map data is made of. */
export interface GeoSources {
  credits: GeoCredit[];
  /** Names the imported roads, and changes with each import. Absent if there are none. */
  roadsVersion?: string;
}

export const GEO_QUERY_LENGTH = 100;
export const geoQueryField = text(GEO_QUERY_LENGTH);

const TOWN_METRES = 15_000;
// Speeds along the straight line, so they allow for the road's bends.
const TOWN_METRES_PER_SECOND = 7;
const HIGHWAY_METRES_PER_SECOND = 17;

export function straightRoute(ends: RouteEnds): GeoRoute {
  const from = { lat: ends.fromLat, lng: ends.fromLng };
  const to = { lat: ends.toLat, lng: ends.toLng };
  const metres = distanceM(from, to);
  const inTown = Math.min(metres, TOWN_METRES);
  return {
    points: [from, to],
    distanceM: Math.round(metres),
    durationS: Math.round(
      inTown / TOWN_METRES_PER_SECOND +
        (metres - inTown) / HIGHWAY_METRES_PER_SECOND,
    ),
    approximate: true,
  };
}
