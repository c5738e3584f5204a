// How well a name answers what was typed, and how likely its place is to be meant.
import type { GeoKind, LatLng } from '@carpool/common';
import { flatDistanceM } from '../plane.ts';
import type { Matches, Term } from './vocabulary.ts';

export interface TypedWord {
  matches: Matches;
  weight: number;
}

const PROMINENCE: Record<GeoKind, number> = {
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

/** Nearness fades evenly with each tenfold distance, and is gone at 1,000 km. */
export function prior(
  place: LatLng & { kind: GeoKind },
  near: LatLng | undefined,
): number {
  const km = near ? flatDistanceM(near, place) / 1000 : 999;
  return PROMINENCE[place.kind] + NEARNESS * (1 - Math.log10(1 + km) / 3);
}

/** From 0 to 1. Each word of the name answers at most one typed word. */
export function textFit(
  typed: TypedWord[],
  name: Term[],
  area: Term[],
): number {
  const unused = [...name];
  let [asked, answered, covered] = [0, 0, 0];
  for (const { matches, weight } of typed) {
    let [best, bestAt] = [0, -1];
    for (const [at, term] of unused.entries()) {
      const fit = matches.get(term) ?? 0;
      if (fit > best) [best, bestAt] = [fit, at];
    }
    for (const term of area) {
      const fit = (matches.get(term) ?? 0) * IN_AREA;
      if (fit > best && (bestAt < 0 || covered)) [best, bestAt] = [fit, -1];
    }
    if (bestAt >= 0) covered += unused.splice(bestAt, 1)[0]?.weight ?? 0;
    asked += weight;
    answered += weight * best;
  }
  const uncovered = unused.reduce((sum, term) => sum + term.weight, 0);
  return (
    (answered / asked) *
    (1 - (UNTYPED_WORDS * uncovered) / (covered + uncovered))
  );
}
