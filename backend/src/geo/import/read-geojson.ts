// Reads named features from GeoJSON, one at a time: a collection, a bare list, or a feature on each line.
import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { cleanNumeric, type GeoCredit, type LatLng } from '@carpool/common';
import { Assembler } from 'stream-json/assembler.js';
import { parser, type Token } from 'stream-json/parser.js';
import { meanOf } from '../plane.ts';
import { ImportError } from './import-error.ts';
import { emptySource, type Read, skip, type Source } from './source.ts';
import { describe, type Tags } from './tags.ts';

type Json = Record<string, unknown>;

const CREDITED: [GeoCredit, RegExp][] = [
  ['osm', /openstreetmap|odbl|overpass/i],
  ['wof', /who.?s ?on ?first/i],
];
const OSM_ID = /^(node|way|relation)\/\d+$/;
/** Longitude and latitude on WGS 84, as editors name it. */
const DEGREES = /CRS:*84|4326/i;

function isObject(value: unknown): value is Json {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `Name`, `NAME_AR` and `name ar` are all read, as GIS formats allow no colon. */
function tagsOf(properties: unknown): Tags {
  if (!isObject(properties)) return {};
  const own = Object.entries(properties).flatMap(([key, value]) => {
    const texts = [value]
      .flat()
      .filter((item) => typeof item === 'string' || typeof item === 'number');
    const tag = key
      .trim()
      .toLowerCase()
      .replace(/name[_ -](ar|en)$/, 'name:$1');
    const text = texts.join(';').trim();
    return text ? [[tag, text]] : [];
  });
  return { ...tagsOf(properties.tags), ...Object.fromEntries(own) };
}

function toDegrees(value: unknown): number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string') return NaN;
  // No position is in the thousands, so a comma can only be the decimal sign.
  return Number(cleanNumeric(value).replace(/[,٫]/, '.') || NaN);
}

function positionsOf(shape: unknown): LatLng[] {
  if (isObject(shape))
    return positionsOf(shape.coordinates ?? shape.geometries);
  if (!Array.isArray(shape)) return [];
  if (typeof shape[0] === 'object') return shape.flatMap(positionsOf);
  return [{ lng: toDegrees(shape[0]), lat: toDegrees(shape[1]) }];
}

function credit(source: Source, name: GeoCredit): void {
  if (!source.credits.includes(name)) source.credits.push(name);
}

function addFeature(source: Source, feature: unknown): void {
  if (!isObject(feature)) return skip(source, 'that are not features');
  const tags = tagsOf(feature.properties);
  const place = describe(tags, 'spot');
  if (!place) return skip(source, 'without a name, or as large as a region');
  const points = positionsOf(feature.geometry);
  const mean = meanOf(points);
  if (!Number.isFinite(mean.lat + mean.lng)) {
    return skip(source, 'without a position');
  }
  // The mean of a bent line is off the line.
  const isLine = /LineString/.test(String((feature.geometry as Json).type));
  const at = (isLine && points[Math.floor(points.length / 2)]) || mean;
  const given = String(feature.id ?? tags['@id']);
  if (OSM_ID.test(given)) credit(source, 'osm');
  // Other files number their features from 0, or not at all.
  const id = OSM_ID.test(given)
    ? given
    : `point/${createHash('sha1')
        .update(JSON.stringify([place.names, at]))
        .digest('hex')
        .slice(0, 16)}`;
  source.entries.push({ ...place, id, ...at });
}

function readTopLevel(source: Source, value: unknown): void {
  if (Array.isArray(value)) return;
  if (isObject(value) && 'geometry' in value) return addFeature(source, value);
  if (!isObject(value) || !Array.isArray(value.features)) {
    throw new ImportError('it is JSON, but holds no GeoJSON features');
  }
  const crs = value.crs && JSON.stringify(value.crs);
  if (typeof crs === 'string' && !DEGREES.test(crs)) {
    throw new ImportError(
      `its positions are in ${crs}; save it in WGS 84 (EPSG:4326)`,
    );
  }
  for (const [name, mention] of CREDITED) {
    if (mention.test(JSON.stringify(value))) credit(source, name);
  }
}

async function* decode(bytes: AsyncIterable<Buffer>): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) {
    // A GeoJSON text sequence starts each feature with a record separator.
    yield decoder.decode(chunk, { stream: true }).replaceAll('\x1e', '');
  }
}

export async function readGeoJson(read: Read): Promise<Source> {
  const source = emptySource();
  const json = new Assembler();
  const isInFeatureList = (): boolean =>
    Array.isArray(json.current) &&
    (json.depth === 1 || (json.depth === 2 && json.path[0] === 'features'));
  const tokens = parser.asStream({ jsonStreaming: true, streamValues: false });

  try {
    await pipeline(
      decode(read('places')),
      tokens,
      async (all: AsyncIterable<Token>) => {
        for await (const token of all) {
          json.consume(token);
          if (json.done) {
            readTopLevel(source, json.current);
          } else if (isInFeatureList()) {
            for (const feature of (json.current as unknown[]).splice(0)) {
              addFeature(source, feature);
            }
          }
        }
      },
    );
  } catch (error) {
    if (error instanceof ImportError) throw error;
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new ImportError('it is not UTF-8 text; save it as UTF-8');
    }
    throw new ImportError(
      `it is cut short or is not valid JSON, after ${source.entries.length} places (${message})`,
    );
  }
  return source;
}
