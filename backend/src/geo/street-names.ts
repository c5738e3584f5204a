// Street names for the web map. Valhalla's tiles have none, and the gazetteer has both languages.
import { tileToBBOX } from '@mapbox/tilebelt';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { spell } from './address.ts';
import type { NearestStreets } from './nearest.ts';
import { positionsOf } from './plane.ts';
import type { Tile } from './roads.ts';

/** Farther out, a name would not fit its street, and a tile would hold a whole city's. */
const MIN_ZOOM = 14;

/** One layer of a vector tile. Layers are joined by putting their bytes end to end. */
export function drawStreetNames(
  streets: NearestStreets,
  { z, x, y }: Tile,
): Uint8Array {
  if (z < MIN_ZOOM) return new Uint8Array();
  const [west, south, east, north] = tileToBBOX([x, y, z]);
  const features = streets
    .within({ lat: south, lng: west }, { lat: north, lng: east })
    .map(({ street: { names }, line }): Feature => ({
      type: 'Feature',
      properties: { en: spell(names.en), ar: spell(names.ar) },
      geometry: {
        type: 'LineString',
        coordinates: positionsOf(line),
      },
    }));
  if (!features.length) return new Uint8Array();
  const names = geoJSONToTile(
    { type: 'FeatureCollection', features },
    z,
    x,
    y,
    {
      maxZoom: z,
      clip: true,
    },
  );
  return fromGeojsonVt({ names }, { version: 2, extent: 4096 });
}
