// Real extracts and place lists, which are too large, and not ours, to keep in the repository.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createOSMStream } from 'osm-pbf-parser-node';
import type { OsmElement } from './osm-pbf.ts';

/** The map files in the folder that `CARPOOL_GEO_SAMPLES` names. */
export function sampleFiles(): string[] {
  const folder = process.env.CARPOOL_GEO_SAMPLES;
  if (!folder) return [];
  return readdirSync(folder)
    .filter((name) => /\.(pbf|geojson)$/.test(name))
    .map((name) => join(folder, name));
}

export async function readElements(file: string): Promise<OsmElement[]> {
  const elements: OsmElement[] = [];
  for await (const element of createOSMStream(file)) {
    if ('type' in element) elements.push(element as OsmElement);
  }
  return elements;
}
