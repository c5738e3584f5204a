// How well a name answers what was typed, and how likely its place is to be meant.
import type { GeoKind, LatLng } from '@carpool/common';
import type { Entry } from '../entry.ts';
import { flatDistanceM } from '../plane.ts';
import type { Term } from './term.ts';
import type { TypedWord } from './typed-word.ts';

export const PROMINENCE: Record<GeoKind, number> = {
  city: 0.2,
  district: 0.19,
  town: 0.16,
  landmark: 0.12,
  station: 0.07,
  village: 0.06,
  street: 0.05,
  spot: 0,
};
const NEARNESS = 0.3;
/** A word that names the place's district instead: "Street 9 Maadi". */
const IN_AREA = 0.85;
/** What a name loses if none of its other words was typed. */
const UNTYPED_WORDS = 0.3;

/** Fades evenly with each tenfold distance, and is gone at 1,000 km. */
export function nearness(metres: number): number {
  return NEARNESS * (1 - Math.log10(1 + metres / 1000) / 3);
}

export function prior(place: Entry, near: LatLng | undefined): number {
  return (
    PROMINENCE[place.kind] + (near ? nearness(flatDistanceM(near, place)) : 0)
  );
}

/** From 0 to 1. */
export interface TextFit {
  /** How well the typed words are answered. */
  words: number;
  /** The same, less for what the name has besides. */
  whole: number;
}

/** Each word of the name answers at most one typed word. */
export function textFit(
  typed: TypedWord[],
  name: Term[],
  area: Term[],
): TextFit {
  const unused = [...name];
  let [asked, answered, covered] = [0, 0, 0];
  for (const word of typed) {
    let [best, bestAt] = [0, -1];
    for (const [at, term] of unused.entries()) {
      const fit = word.fit(term);
      if (fit > best) [best, bestAt] = [fit, at];
    }
    for (const term of area) {
      const fit = word.fit(term) * IN_AREA;
      if (fit > best && (bestAt < 0 || covered)) [best, bestAt] = [fit, -1];
    }
    if (bestAt >= 0) covered += unused.splice(bestAt, 1)[0]?.weight ?? 0;
    asked += word.weight;
    answered += word.weight * best;
  }
  const uncovered = unused.reduce((sum, term) => sum + term.weight, 0);
  const words = answered / asked;
  const untyped = uncovered / (covered + uncovered);
  return { words, whole: words * (1 - UNTYPED_WORDS * untyped) };
}
