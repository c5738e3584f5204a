import { distanceM, type GeoPlace, straightRoute } from '@carpool/common';
import type { Geo } from '../geo';
import type { Credentials, Learn } from '../http-client';

const PLACES = [
  { en: 'Maadi', ar: 'المعادي', lat: 29.96, lng: 31.257 },
  { en: 'Smart Village', ar: 'القرية الذكية', lat: 30.071, lng: 31.02 },
  { en: 'Nasr City', ar: 'مدينة نصر', lat: 30.056, lng: 31.33 },
  { en: 'Fifth Settlement', ar: 'التجمع الخامس', lat: 30.008, lng: 31.428 },
  { en: 'Downtown', ar: 'وسط البلد', lat: 30.044, lng: 31.236 },
];

const TRANSLATIONS = Object.fromEntries(
  PLACES.flatMap(({ en, ar }) => [
    [en, { ar }],
    [ar, { en }],
  ]),
);

/** Offers the same few places, whatever is typed. */
export function createLocalGeo(credentials: Credentials, learn: Learn): Geo {
  const places = (): GeoPlace[] => {
    learn(TRANSLATIONS);
    return PLACES.map(({ en, ar, lat, lng }) => {
      const name = credentials().language === 'ar' ? ar : en;
      return { id: en, name, address: name, lat, lng };
    });
  };
  return {
    search: async () => places(),
    reverse: async (point) =>
      places().reduce((best, place) =>
        distanceM(place, point) < distanceM(best, point) ? place : best,
      ),
    route: async (ends) => straightRoute(ends),
  };
}
