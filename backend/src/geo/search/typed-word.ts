// The ways in which a typed word can mean a word of a name: first to find such names, then to score them.
import { isFiller, isNumeral, readingsOf } from '@carpool/common';
import { isArabic } from '../entry.ts';
import type { Postings } from './postings.ts';
import { likeness } from './sounds.ts';
import { isGeneric, synonymsOf } from './synonyms.ts';
import { GENERIC_WEIGHT, type Term, toTerm } from './term.ts';
import { isOneTypoApart, typosOf } from './typos.ts';

/** Names that may hold the word, with a rough fit for them all. */
export interface Lead {
  names: Int32Array;
  fit: number;
}

const FIT = {
  synonym: 0.97,
  otherReading: 0.95,
  sound: 0.9,
  speltOtherwise: 0.85,
  typo: 0.8,
  prefix: 0.78,
  soundTypo: 0.75,
  soundPrefix: 0.72,
  shortTypo: 0.62,
  abbreviation: 0.6,
};
const MIN_LIKENESS = 0.6;
const MAX_TYPO_LENGTH = 20;
const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const ARABIC = 'ابتجحخدرزسشصضطعغفقكلمنهوي';
const CONSONANTS = 'bcdfghklmnrstxz';

export class TypedWord {
  readonly weight: number;
  private readonly readings: Term[];
  private readonly fits = new Map<Term, number>();

  /** `isLast` marks the word that is still being typed, and `isKnown` one that some name holds. */
  constructor(
    readonly spelling: string,
    private readonly isLast: boolean,
    private readonly isKnown: boolean,
  ) {
    this.weight =
      isGeneric(spelling) || isFiller(spelling) ? GENERIC_WEIGHT : 1;
    this.readings = readingsOf(spelling).map(toTerm);
  }

  leads(bySpelling: Postings, bySkeleton: Postings): Lead[] {
    const leads: Lead[] = [];
    const follow = (
      postings: Postings,
      keys: readonly string[],
      fit: number,
    ): void => {
      for (const key of keys) {
        const names = postings.of(key);
        if (names) leads.push({ names, fit });
      }
    };
    for (const { spelling, skeleton } of this.readings) {
      follow(bySpelling, synonymsOf(spelling), 1);
      const fit = this.prefixFit(spelling);
      if (fit) {
        leads.push({ names: bySpelling.startingWith(spelling), fit });
      }
      const { length } = spelling;
      if (isNumeral(spelling) || length < 3 || length > MAX_TYPO_LENGTH)
        continue;
      const typos = typosOf(spelling, /[a-z]/.test(spelling) ? LATIN : ARABIC);
      follow(bySpelling, typos, length > 3 ? FIT.typo : FIT.shortTypo);
      // The fewer its consonants, the more unlike words share them.
      const sure = Math.min(1, 0.5 + 0.1 * skeleton.length);
      follow(bySkeleton, [skeleton], FIT.sound * sure);
      if (this.isLast && skeleton.length > 2) {
        const names = bySkeleton.startingWith(skeleton);
        leads.push({ names, fit: FIT.soundPrefix * sure });
      }
      if (skeleton.length > 3) {
        follow(bySkeleton, typosOf(skeleton, CONSONANTS), FIT.soundTypo * sure);
      }
    }
    return leads;
  }

  /** From 0 to 1. */
  fit(term: Term): number {
    let best = this.fits.get(term);
    if (best === undefined) {
      best = 0;
      for (const [index, reading] of this.readings.entries()) {
        // Madinaty is a place, and no slip for the madinat that starts so many names.
        const isExactOnly = this.isKnown && this.weight > term.weight;
        const fit = Math.max(
          index && isExactOnly ? 0 : this.exactFit(reading, term),
          isExactOnly ? 0 : this.looseFit(reading, term),
        );
        best = Math.max(best, index ? fit * FIT.otherReading : fit);
      }
      this.fits.set(term, best);
    }
    return best;
  }

  private prefixFit(typed: string): number {
    if (this.isLast) return FIT.prefix;
    return typed.length > 2 && !isNumeral(typed) ? FIT.abbreviation : 0;
  }

  private exactFit({ spelling: typed }: Term, { spelling }: Term): number {
    if (typed === spelling) return 1;
    if (synonymsOf(typed).includes(spelling)) return FIT.synonym;
    const fit = spelling.startsWith(typed) ? this.prefixFit(typed) : 0;
    return fit && fit + (0.15 * typed.length) / spelling.length;
  }

  private looseFit(typed: Term, term: Term): number {
    if (typed.spelling.length < 3) return 0;
    if (isNumeral(typed.spelling) || isNumeral(term.spelling)) return 0;
    const length = Math.max(typed.spelling.length, term.spelling.length);
    const typoFit = length > 3 ? FIT.typo : FIT.shortTypo;
    // Arabic has one spelling for a name, so a known word hardly means another that sounds like it.
    const isSpeltOtherwise =
      this.isKnown && isArabic(typed.spelling) && isArabic(term.spelling);
    return Math.max(
      isOneTypoApart(typed.spelling, term.spelling) ? typoFit : 0,
      this.soundFit(typed, term) * (isSpeltOtherwise ? FIT.speltOtherwise : 1),
    );
  }

  private soundFit({ roman, skeleton }: Term, term: Term): number {
    const scaled = (fit: number, asPrefix = false): number => {
      const alike = likeness(roman, term.roman, { asPrefix });
      return alike < MIN_LIKENESS ? 0 : fit * (0.4 + 0.6 * alike);
    };
    const { length } = skeleton;
    const isStart =
      this.isLast && length > 2 && term.skeleton.startsWith(skeleton);
    const isSlip = length > 3 && isOneTypoApart(skeleton, term.skeleton);
    return Math.max(
      skeleton === term.skeleton ? scaled(FIT.sound) : 0,
      isStart ? scaled(FIT.soundPrefix, true) : 0,
      isSlip ? scaled(FIT.soundTypo) : 0,
    );
  }
}
