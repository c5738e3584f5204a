// One place often comes several times: from two sources, as a point and an area, or as a street's many pieces.
import { GEO_KINDS, type GeoKind, type LatLng, wordsOf } from '@carpool/common';
import { group } from 'd3-array';
import { DefaultMap, StaticDisjointSet } from 'mnemonist';
import { type Entry, isArabic, isArea, type Names } from './entry.ts';
import {
  closestTo,
  flatDistanceM,
  meanOf,
  pointsOf,
  toPlane,
} from './plane.ts';
import { romanise, skeletonOf } from './search/sounds.ts';
import { isGeneric, synonymsOf } from './search/synonyms.ts';

/** Two places of one name are the same if their reaches touch. */
const REACH_M: Record<GeoKind, number> = {
  city: 12_000,
  town: 5000,
  district: 3000,
  village: 1000,
  landmark: 600,
  street: 500,
  station: 200,
  spot: 60,
};
const CELL_M = { area: 24_000, street: 1000, point: 1200 };
const CELLS_IN_A_ROW = 10_000;
const CELLS_AROUND = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_IN_A_ROW + column),
);

interface Anchor {
  index: number;
  at: LatLng;
  reach: number;
}

function cellOf(point: LatLng, size: number): number {
  const [x, y] = toPlane(point);
  return Math.floor(y / size) * CELLS_IN_A_ROW + Math.floor(x / size);
}

function familyOf(entry: Entry): keyof typeof CELL_M {
  if (isArea(entry)) return 'area';
  return entry.kind === 'street' ? 'street' : 'point';
}

function keysOf(entry: Entry): Set<string> {
  const family = familyOf(entry);
  const keys = Object.values(entry.names).flatMap((name) => {
    const words = wordsOf(name).filter(
      (word) => family === 'point' || !isGeneric(word),
    );
    const meaning = words.map((word) => synonymsOf(word)[0]).join('');
    const sound = words.map((word) => skeletonOf(romanise(word))).join('');
    // Sources transliterate a town's name each in its own way.
    return family === 'area' && sound.length > 2
      ? [meaning, `~${sound}`]
      : [meaning];
  });
  return new Set(keys.filter(Boolean).map((key) => `${family} ${key}`));
}

/** A street's pieces meet at their ends. */
function anchorsOf(entry: Entry): LatLng[] {
  const ends = (entry.lines ?? []).flatMap((line) =>
    pointsOf([...line.slice(0, 2), ...line.slice(-2)]),
  );
  return [entry, ...ends];
}

function combine(same: Entry[]): Entry {
  const [first] = same as [Entry];
  if (same.length === 1) return first;
  const all = same.map((entry) => entry.names);
  const names: Names = {
    en: all.find(({ en }) => !isArabic(en))?.en ?? first.names.en,
    ar: all.find(({ ar }) => isArabic(ar))?.ar ?? first.names.ar,
  };
  const aliases = new Set(
    same.flatMap((entry) => [...Object.values(entry.names), ...entry.aliases]),
  );
  aliases.delete(names.en);
  aliases.delete(names.ar);
  const merged = { ...first, names, aliases: [...aliases] };
  const lines = same.flatMap((entry) => entry.lines ?? []);
  if (!lines.length) return merged;
  const course = lines.flatMap(pointsOf);
  return { ...merged, ...closestTo(meanOf(course), course), lines };
}

/** Of places that are the same, the earliest gives its id, kind and position, and all give their names. */
export function mergeDuplicates(entries: Entry[]): Entry[] {
  const same = new StaticDisjointSet(entries.length);
  const cellsByKey = new DefaultMap<string, Map<number, Anchor[]>>(
    () => new Map(),
  );

  for (const [index, entry] of entries.entries()) {
    const [reach, size] = [REACH_M[entry.kind], CELL_M[familyOf(entry)]];
    const anchors = anchorsOf(entry).map((at) => ({ index, at, reach }));
    for (const key of keysOf(entry)) {
      const cells = cellsByKey.get(key);
      for (const anchor of anchors) {
        const cell = cellOf(anchor.at, size);
        for (const step of CELLS_AROUND) {
          for (const other of cells.get(cell + step) ?? []) {
            if (flatDistanceM(anchor.at, other.at) <= reach + other.reach)
              same.union(other.index, index);
          }
        }
        if (!cells.get(cell)?.push(anchor)) cells.set(cell, [anchor]);
      }
    }
  }

  const groups = group(entries, (_, index) => same.find(index));
  return [...groups.values()].map(combine);
}

export function byProminence(a: Entry, b: Entry): number {
  return GEO_KINDS.indexOf(a.kind) - GEO_KINDS.indexOf(b.kind);
}
