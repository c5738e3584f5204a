// Builds new map data beside the old, and switches to it only when all of it is there.
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { GeoKind } from '@carpool/common';
import { builtInEntries } from '../built-in/built-in.ts';
import { type Entry, isArea } from '../entry.ts';
import { GeoFolder } from '../geo-folder.ts';
import { byProminence, mergeDuplicates } from '../merge-duplicates.ts';
import { NearestPlaces } from '../nearest.ts';
import { loadValhalla } from '../roads.ts';
import { buildRoads } from './build-roads.ts';
import { describeSkipped, type OnProgress, readSource } from './read-source.ts';
import type { Source } from './source.ts';

export interface Reporter {
  onProgress: OnProgress;
  onNote: (note: string) => void;
}

export interface ImportResult {
  counts: Partial<Record<GeoKind, number>>;
  hasRoads: boolean;
}

/** How far away a town can be and still tell where a place is. */
const TOWN_WITHIN_M = 25_000;
const VERSION = /^[\da-f-]{36}$/;

function withAreas(entries: Entry[]): Entry[] {
  const places = new NearestPlaces(entries);
  const areaOf = (entry: Entry): Entry | undefined => {
    if (entry.kind === 'city') return undefined;
    const larger: GeoKind[] =
      entry.kind === 'town' ? ['city'] : ['city', 'town'];
    return (
      (isArea(entry) ? undefined : places.areaOf(entry)) ??
      (entry.kind === 'village'
        ? places.find(entry, ['district'])
        : undefined) ??
      places.find(entry, larger, TOWN_WITHIN_M)
    );
  };
  return entries.map((entry) =>
    entry.area ? entry : { ...entry, area: areaOf(entry)?.names },
  );
}

async function mergeWithBuiltIn(sources: Source[]): Promise<Entry[]> {
  const all = sources.flatMap(({ entries }) => entries).sort(byProminence);
  // Extracts overlap at their edges.
  const seen = new Set<string>();
  const imported = all.filter(({ id }) => !seen.has(id) && seen.add(id));
  return withAreas(mergeDuplicates([...(await builtInEntries()), ...imported]));
}

function canRoute({ onNote }: Reporter): boolean {
  try {
    loadValhalla();
    return true;
  } catch (error) {
    onNote(`Routes will stay straight lines: ${(error as Error).message}.`);
    return false;
  }
}

async function build(
  files: string[],
  folder: GeoFolder,
  version: string,
  reporter: Reporter,
): Promise<ImportResult> {
  const { onProgress, onNote } = reporter;
  const sources: Source[] = [];
  for (const file of files) {
    const source = await readSource(file, onProgress);
    const skipped = describeSkipped(source);
    const { length } = source.entries;
    onNote(
      `${file}: ${length} named ${length === 1 ? 'feature' : 'features'}${skipped && `; left out ${skipped}`}.`,
    );
    sources.push(source);
  }
  const extracts = files.filter((_, index) => sources[index]?.hasRoads);
  const credits = [...new Set(sources.flatMap((source) => source.credits))];

  onProgress('Merging duplicates', 0);
  const entries = await mergeWithBuiltIn(sources.splice(0));
  await mkdir(folder.folderOf(version));
  await folder.writeEntries(version, entries);

  const hasRoads = extracts.length > 0 && canRoute(reporter);
  if (hasRoads) {
    onProgress('Building the road graph', 0);
    await buildRoads(extracts, folder.folderOf(version));
  }
  await folder.switchTo({ version, credits: credits.sort(), hasRoads });

  const counts: ImportResult['counts'] = {};
  for (const { kind } of entries) counts[kind] = (counts[kind] ?? 0) + 1;
  return { counts, hasRoads };
}

async function removeVersions(
  folder: GeoFolder,
  kept: (string | undefined)[],
): Promise<void> {
  for (const name of await readdir(folder.root)) {
    if (!VERSION.test(name) || kept.includes(name)) continue;
    await rm(folder.folderOf(name), { recursive: true });
  }
}

/** The caller sees to it that only one import runs on a folder at a time. */
export async function importMapData(
  files: string[],
  dataDir: string,
  reporter: Reporter,
): Promise<ImportResult> {
  const folder = new GeoFolder(resolve(dataDir));
  await mkdir(folder.root, { recursive: true, mode: 0o700 });
  // A damaged manifest must not stand in the way of the import that mends it.
  const inUse = async (): Promise<string | undefined> =>
    (await folder.readManifest().catch(() => undefined))?.version;
  const before = await inUse();
  try {
    return await build([...new Set(files)], folder, randomUUID(), reporter);
  } finally {
    // A running server reads the old roads until it has loaded the new.
    await removeVersions(folder, [before, await inUse()]);
  }
}
