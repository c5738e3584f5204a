// Finds places by name: a cheap count over the matching words picks a shortlist, which is then ranked with care.
import { isFiller, type LatLng, wordsOf } from '@carpool/common';
import type { Entry } from '../entry.ts';
import { prior, textFit, type TypedWord } from './ranking.ts';
import { isGeneric } from './synonyms.ts';
import { GENERIC_WEIGHT, type Term, Vocabulary } from './vocabulary.ts';

interface Name {
  entry: Entry;
  terms: Term[];
  area: Term[];
  isAlias: boolean;
}

const MAX_WORDS = 8;
const SHORTLIST = 200;
const ALIAS_FIT = 0.96;
const MIN_FIT = 0.42;
/** Results this far behind the best one are noise. */
const MAX_LAG = 0.4;

export class NameIndex {
  private readonly vocabulary = new Vocabulary();
  private readonly names: Name[] = [];
  private readonly areas = new Map<string, Term[]>();
  // By name, and all zero between searches.
  private total = new Float32Array(0);
  private best = new Float32Array(0);

  add(entry: Entry): void {
    const area = this.areaTerms(entry);
    const spellings = [entry.names.en, entry.names.ar, ...entry.aliases];
    const seen = new Set<string>();
    for (const [index, spelling] of spellings.entries()) {
      const words = wordsOf(spelling);
      if (!words.length || seen.has(String(words))) continue;
      seen.add(String(words));
      const terms = words.map((word) => this.vocabulary.termFor(word));
      for (const term of new Set(terms)) term.names.push(this.names.length);
      this.names.push({ entry, terms, area, isAlias: index > 1 });
    }
  }

  search(text: string, near: LatLng | undefined, limit: number): Entry[] {
    const scores = new Map<Entry, number>();
    const words = wordsOf(text, { unfinished: true }).slice(0, MAX_WORDS);
    for (const spacing of this.spacingsOf(words)) {
      const typed = spacing.map((word, index) => ({
        matches: this.vocabulary.match(word, index === spacing.length - 1),
        weight: isGeneric(word) || isFiller(word) ? GENERIC_WEIGHT : 1,
      }));
      for (const { entry, terms, area, isAlias } of this.shortlist(
        typed,
        near,
      )) {
        const fit = textFit(typed, terms, area) * (isAlias ? ALIAS_FIT : 1);
        const score = fit + prior(entry, near);
        if (fit >= MIN_FIT && score > (scores.get(entry) ?? 0)) {
          scores.set(entry, score);
        }
      }
    }
    const ranked = [...scores].sort(([, a], [, b]) => b - a).slice(0, limit);
    const least = (ranked[0]?.[1] ?? 0) - MAX_LAG;
    return ranked.filter(([, score]) => score > least).map(([entry]) => entry);
  }

  private areaTerms({ area }: Entry): Term[] {
    const text = area ? `${area.en} ${area.ar}` : '';
    const terms =
      this.areas.get(text) ??
      wordsOf(text).map((word) => this.vocabulary.termFor(word));
    this.areas.set(text, terms);
    return terms;
  }

  /** The words as typed, and with one space added or dropped where that makes known words. */
  private spacingsOf(words: string[]): string[][] {
    const knows = (word: string): boolean => this.vocabulary.has(word);
    const respaced = words.flatMap((word, at) => {
      const joined = word + (words[at + 1] ?? ' ');
      if (knows(joined)) return [words.toSpliced(at, 2, joined)];
      if (knows(word)) return [];
      const [, abu, rest] = /^(abou|abu|abo)(.+)/.exec(word) ?? [];
      if (abu && rest) return [words.toSpliced(at, 1, abu, rest)];
      for (let cut = word.length - 2; cut > 1; cut--) {
        const parts = wordsOf(`${word.slice(0, cut)} ${word.slice(cut)}`);
        if (parts.length > 1 && parts.every(knows)) {
          return [words.toSpliced(at, 1, ...parts)];
        }
      }
      return [];
    });
    return [words, ...respaced.slice(0, 2)];
  }

  private shortlist(typed: TypedWord[], near: LatLng | undefined): Name[] {
    const found = this.countMatches(typed);
    const rough = new Float64Array(found.length);
    const names = found.map((number, index) => {
      const name = this.names[number] as Name;
      rough[index] =
        (this.total[number] ?? 0) +
        prior(name.entry, near) -
        0.03 * name.terms.length;
      this.total[number] = 0;
      return name;
    });
    if (names.length <= SHORTLIST) return names;
    const least = rough.toSorted().at(-SHORTLIST) ?? 0;
    return names
      .filter((_, index) => (rough[index] ?? 0) >= least)
      .slice(0, 2 * SHORTLIST);
  }

  /** Adds each typed word's best fit to `total`, and gives the names that it touched. */
  private countMatches(typed: TypedWord[]): number[] {
    if (this.total.length < this.names.length) {
      this.total = new Float32Array(this.names.length);
      this.best = new Float32Array(this.names.length);
    }
    const { total, best } = this;
    // Half of all names hold "street", so such words count only when they stand alone.
    const telling = typed.filter(({ weight }) => weight === 1);
    const found: number[] = [];
    for (const { matches } of telling.length ? telling : typed) {
      const touched: number[] = [];
      for (const [term, fit] of matches) {
        if (term.weight < 1 && telling.length > 1) continue;
        for (const number of term.names) {
          const before = best[number] ?? 0;
          if (!before) touched.push(number);
          if (fit > before) best[number] = fit;
        }
      }
      for (const number of touched) {
        if (!total[number]) found.push(number);
        total[number] = (total[number] ?? 0) + (best[number] ?? 0);
        best[number] = 0;
      }
    }
    return found;
  }
}
