// Tells a file's format by its first bytes, reads it, and keeps what lies in Egypt.
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { EGYPT, type LatLng } from '@carpool/common';
import { ImportError } from './import-error.ts';
import { readGeoJson } from './read-geojson.ts';
import { readOsm } from './read-osm.ts';
import { type Read, skip, type Source } from './source.ts';

/** `share` runs from 0 to 1 within each step. */
export type OnProgress = (step: string, share: number) => void;

const CHUNK_BYTES = 256 * 1024;
/** What people download by mistake, by how it starts. */
const WRONG_FORMATS: [RegExp, string][] = [
  [/^(PK|BZh|\x1f\x8b)/, 'it is an archive; unpack it first'], // eslint-disable-line no-control-regex
  [/^(\xff\xfe|\xfe\xff)/, 'it is UTF-16 text; save it as UTF-8'],
  [/<(!doctype )?html/i, 'it is a web page, so the download probably failed'],
  [/<osm\b/, 'it is OSM XML; convert it with: osmium cat FILE -o map.osm.pbf'],
];

async function readerFor(file: string): Promise<typeof readOsm> {
  const head = (await buffer(createReadStream(file, { end: 511 }))).toString(
    'latin1',
  );
  if (head.startsWith('OSMHeader', 6)) return readOsm;
  // eslint-disable-next-line no-control-regex -- a record separator may come first.
  if (/^(\xef\xbb\xbf)?[\s\x1e]*[[{]/.test(head)) return readGeoJson;
  const [, cause] = WRONG_FORMATS.find(([start]) => start.test(head)) ?? [];
  throw new ImportError(
    head.trim()
      ? (cause ?? 'it is neither an .osm.pbf extract nor GeoJSON')
      : 'it is empty',
  );
}

function isInEgypt({ lat, lng }: LatLng): boolean {
  const { south, north, west, east } = EGYPT;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function describeSkipped({ skipped }: Source): string {
  return [...skipped].map(([cause, count]) => `${count} ${cause}`).join('; ');
}

async function readChecked(
  file: string,
  onProgress: OnProgress,
): Promise<Source> {
  const { size } = await stat(file);
  const read: Read = async function* (step) {
    const bytes = createReadStream(file, { highWaterMark: CHUNK_BYTES });
    for await (const chunk of bytes) {
      yield chunk as Buffer;
      onProgress(`${file}: reading ${step}`, bytes.bytesRead / size);
    }
  };
  const source = await (await readerFor(file))(read);
  source.entries = source.entries.filter((entry) => {
    if (!isInEgypt(entry)) skip(source, 'outside Egypt');
    return isInEgypt(entry);
  });
  if (source.entries.length) return source;
  const causes = describeSkipped(source);
  throw new ImportError(
    `it has no named place in Egypt${causes && ` (${causes})`}`,
  );
}

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder; name the files in it',
  EACCES: 'this user may not read it',
};

export async function readSource(
  file: string,
  onProgress: OnProgress,
): Promise<Source> {
  try {
    return await readChecked(file, onProgress);
  } catch (error) {
    const cause =
      error instanceof ImportError
        ? error.message
        : FILE_FAULTS[(error as NodeJS.ErrnoException).code ?? ''];
    if (!cause) throw error;
    throw new ImportError(`Can't import ${file}: ${cause}.`);
  }
}
