import { GEO_KINDS, type GeoKind } from '@carpool/common';
import type { Entry, Names } from '../entry.ts';

/** The places of one area, as rows of text under each kind. */
export type PlaceList = { area: Names } & Partial<Record<GeoKind, string>>;

export function rowsOf(table = ''): string[][] {
  return table
    .split('\n')
    .filter((row) => row.trim())
    .map((row) => row.split('|').map((cell) => cell.trim()));
}

export function entriesOf(list: PlaceList): Entry[] {
  return GEO_KINDS.flatMap((kind) =>
    rowsOf(list[kind]).map(([en = '', ar = '', lat, lng, aliases]) => ({
      id: `built-in/${en.toLowerCase().replace(/\W+/g, '-')}`,
      kind,
      names: { en, ar },
      aliases: aliases?.split('; ') ?? [],
      area: list.area,
      lat: Number(lat),
      lng: Number(lng),
    })),
  );
}
