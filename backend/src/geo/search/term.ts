import { romanise, skeletonOf } from './sounds.ts';
import { isGeneric } from './synonyms.ts';

/** A word of a name, or one reading of a typed word. */
export interface Term {
  spelling: string;
  roman: string;
  skeleton: string;
  weight: number;
}

export const GENERIC_WEIGHT = 0.25;

export function toTerm(spelling: string): Term {
  const roman = romanise(spelling);
  const weight = isGeneric(spelling) ? GENERIC_WEIGHT : 1;
  return { spelling, roman, skeleton: skeletonOf(roman), weight };
}
