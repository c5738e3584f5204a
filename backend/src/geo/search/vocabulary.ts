// Every word of every name, and which of them a typed word may mean.
import { isNumeral, readingsOf } from '@carpool/common';
import SearchableMap from 'minisearch/SearchableMap';
import { likeness, romanise, skeletonOf } from './sounds.ts';
import { isGeneric, synonymsOf } from './synonyms.ts';

export interface Term {
  spelling: string;
  roman: string;
  weight: number;
  /** The numbers of the names that hold it. */
  names: number[];
}

/** How well each term fits, from 0 to 1. */
export type Matches = Map<Term, number>;
type Offer = (term: Term | undefined, fit: number) => void;

export const GENERIC_WEIGHT = 0.25;
const FIT = {
  synonym: 0.97,
  otherReading: 0.95,
  sound: 0.9,
  typo: 0.8,
  shortTypo: 0.62,
  soundPrefix: 0.72,
  soundTypo: 0.75,
};
const MIN_LIKENESS = 0.6;

function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) =>
      word.slice(0, at) +
      word.charAt(at + 1) +
      word.charAt(at) +
      word.slice(at + 2),
  );
}

export class Vocabulary {
  private readonly terms = new Map<string, Term>();
  private readonly bySpelling = new SearchableMap<Term>();
  private readonly bySkeleton = new SearchableMap<Term[]>();

  termFor(spelling: string): Term {
    let term = this.terms.get(spelling);
    if (!term) {
      const weight = isGeneric(spelling) ? GENERIC_WEIGHT : 1;
      term = { spelling, roman: romanise(spelling), weight, names: [] };
      this.terms.set(spelling, term);
      this.bySpelling.set(spelling, term);
      this.bySkeleton.fetch(skeletonOf(term.roman), () => []).push(term);
    }
    return term;
  }

  has(spelling: string): boolean {
    return this.terms.has(spelling);
  }

  /** `isLast` marks the word that is still being typed. */
  match(word: string, isLast: boolean): Matches {
    const matches: Matches = new Map();
    // Madinaty is a place, and no slip for the madinat that starts so many names.
    const isName = this.has(word) && !isGeneric(word);
    for (const [index, reading] of readingsOf(word).entries()) {
      const scale = index ? FIT.otherReading : 1;
      const offer: Offer = (term, fit) => {
        if (!term) return;
        if (isName && term.weight < 1 && !term.spelling.startsWith(word))
          return;
        if (fit * scale > (matches.get(term) ?? 0)) {
          matches.set(term, fit * scale);
        }
      };
      for (const synonym of synonymsOf(reading)) {
        offer(this.terms.get(synonym), synonym === reading ? 1 : FIT.synonym);
      }
      if (isLast || (reading.length > 2 && !isNumeral(reading))) {
        this.matchPrefix(reading, isLast, offer);
      }
      if (isNumeral(reading) || reading.length < 2) continue;
      this.matchTypos(reading, offer);
      if (reading.length > 2) this.matchSounds(reading, isLast, offer);
    }
    return matches;
  }

  private matchPrefix(word: string, isLast: boolean, offer: Offer): void {
    const least = isLast ? 0.78 : 0.6;
    for (const term of this.bySpelling.atPrefix(word).values()) {
      offer(term, least + (0.15 * word.length) / term.spelling.length);
    }
  }

  private matchTypos(word: string, offer: Offer): void {
    const near = [...this.bySpelling.fuzzyGet(word, 1).values()].map(
      ([term]) => term,
    );
    for (const term of [
      ...near,
      ...swapsOf(word).map((swapped) => this.terms.get(swapped)),
    ]) {
      if (!term || isNumeral(term.spelling)) continue;
      const length = Math.max(word.length, term.spelling.length);
      if (length > 2) offer(term, length > 3 ? FIT.typo : FIT.shortTypo);
    }
  }

  private matchSounds(word: string, isLast: boolean, offer: Offer): void {
    const roman = romanise(word);
    const skeleton = skeletonOf(roman);
    const offerAlike = (terms: Term[], fit: number, asPrefix = false): void => {
      for (const term of terms) {
        const alike = likeness(roman, term.roman, { asPrefix });
        if (alike >= MIN_LIKENESS) offer(term, fit * (0.4 + 0.6 * alike));
      }
    };
    offerAlike(this.bySkeleton.get(skeleton) ?? [], FIT.sound);
    if (isLast && skeleton.length > 2) {
      for (const terms of this.bySkeleton.atPrefix(skeleton).values()) {
        offerAlike(terms, FIT.soundPrefix, true);
      }
    }
    if (skeleton.length > 3) {
      for (const [terms] of this.bySkeleton.fuzzyGet(skeleton, 1).values()) {
        offerAlike(terms, FIT.soundTypo);
      }
    }
  }
}
