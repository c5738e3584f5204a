// What the web map draws. It all comes from our own server.
import type { GeoSources } from '@carpool/common';
import { useSession } from '../stores/session.store';
import { api } from './api';
import { SERVER_URL } from './server-address';

export function fetchGeoSources(): Promise<GeoSources> {
  return api.get('/geo/sources');
}

export const BASEMAP_URL = `${SERVER_URL}/geo/basemap`;

export function roadTilesUrl(roadsVersion: string): string {
  return `${SERVER_URL}/geo/tiles/{z}/{x}/{y}?v=${roadsVersion}`;
}

/** For the map library, which fetches by itself. */
export function mapDataHeaders(): Record<string, string> {
  return { Authorization: `Bearer ${useSession.getState().token}` };
}
