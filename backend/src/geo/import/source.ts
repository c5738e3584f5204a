import type { GeoCredit } from '@carpool/common';
import type { Entry } from '../entry.ts';

/** What one file holds. */
export interface Source {
  entries: Entry[];
  credits: GeoCredit[];
  hasRoads: boolean;
  /** Features that could not be used, counted by cause. */
  skipped: Map<string, number>;
}

/** Gives a file's bytes, afresh on each call, and reports how far it has got. */
export type Read = (step: string) => AsyncIterable<Buffer>;

export function emptySource(): Source {
  return { entries: [], credits: [], hasRoads: false, skipped: new Map() };
}

export function skip({ skipped }: Source, cause: string): void {
  skipped.set(cause, (skipped.get(cause) ?? 0) + 1);
}
