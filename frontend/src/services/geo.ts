import type {
  GeoPlace,
  GeoRoute,
  LatLng,
  Page,
  RouteEnds,
} from '@carpool/common';
import type { ApiClient } from './api-client';

export interface Geo {
  /** Ranked by nearness to `near`, if given. */
  search(text: string, near?: LatLng): Promise<GeoPlace[]>;
  reverse(point: LatLng): Promise<GeoPlace>;
  route(ends: RouteEnds): Promise<GeoRoute>;
}

export function createServerGeo(client: ApiClient): Geo {
  const get = <Reply>(path: string, query: object): Promise<Reply> =>
    client({ method: 'GET', path, query });
  return {
    search: async (q, near) =>
      (
        await get<Page<GeoPlace>>('/geo/search', {
          q,
          lat: near?.lat,
          lng: near?.lng,
        })
      ).items,
    reverse: ({ lat, lng }) => get('/geo/reverse', { lat, lng }),
    route: ({ fromLat, fromLng, toLat, toLng }) =>
      get('/geo/route', { fromLat, fromLng, toLat, toLng }),
  };
}
