// Routes and road tiles from Valhalla, which is an optional dependency.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { GeoRoute, RouteEnds } from '@carpool/common';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** The parts that we use, so that the server builds without the package. */
interface Valhalla {
  Actor: new (config: object) => Actor;
}
interface Actor {
  route(query: object): Promise<{ routes: [OsrmRoute] }>;
  tile(query: object): Promise<Buffer>;
}
interface OsrmRoute {
  distance: number;
  duration: number;
  geometry: { coordinates: [number, number][] };
}

export const VALHALLA = '@valhallajs/valhallajs';
export const VALHALLA_CONFIG = 'valhalla.json';
export const VALHALLA_GRAPH = 'roads';

/** Valhalla's own default is 35 km, which would put a point outside the data on some far street. */
const SNAP_WITHIN_M = 300;

/** Throws where it isn't installed, or has no build for this system. */
export function loadValhalla(): Valhalla {
  try {
    return createRequire(import.meta.url)(VALHALLA) as Valhalla;
  } catch (cause) {
    const [reason] = (cause as Error).message.split('\n');
    throw new Error(`the optional router can't be loaded (${reason})`, {
      cause,
    });
  }
}

export class Roads {
  private constructor(private readonly actor: Actor) {}

  static async open(folder: string): Promise<Roads> {
    const { Actor } = loadValhalla();
    const config = JSON.parse(
      await readFile(join(folder, VALHALLA_CONFIG), 'utf8'),
    ) as { mjolnir: object };
    // The data folder may have been copied here from the machine that imported it.
    config.mjolnir = {
      ...config.mjolnir,
      tile_dir: join(folder, VALHALLA_GRAPH),
    };
    return new Roads(new Actor(config));
  }

  /** Nothing if an end is away from the known roads, or no road joins the two. */
  async route(ends: RouteEnds): Promise<GeoRoute | undefined> {
    try {
      const { routes } = await this.actor.route({
        locations: [
          { lat: ends.fromLat, lon: ends.fromLng },
          { lat: ends.toLat, lon: ends.toLng },
        ].map((end) => ({ ...end, search_cutoff: SNAP_WITHIN_M })),
        costing: 'auto',
        directions_type: 'none',
        format: 'osrm',
        shape_format: 'geojson',
      });
      const [{ geometry, distance, duration }] = routes;
      return {
        points: geometry.coordinates.map(([lng, lat]) => ({ lat, lng })),
        distanceM: Math.round(distance),
        durationS: Math.round(duration),
        approximate: false,
      };
    } catch (error) {
      if ((error as { httpCode?: number }).httpCode === 400) return undefined;
      throw error;
    }
  }

  async tile({ z, x, y }: Tile): Promise<Buffer | undefined> {
    if (Math.max(x, y) >= 2 ** z) return undefined;
    return this.actor.tile({
      tile: { z, x, y },
      tile_options: {
        exclude_layers: ['nodes', 'shortcuts', 'access_restrictions'],
      },
    });
  }
}
