// Finds places by name: leads from each typed word pick a shortlist, which is then scored with care.
import { type LatLng, wordsOf } from '@carpool/common';
import { DefaultMap } from 'mnemonist';
import type { Entry } from '../entry.ts';
import { inSlices } from '../in-slices.ts';
import { Postings } from './postings.ts';
import { prior, textFit } from './ranking.ts';
import { inSearchOrder, isMajor, Shortlister } from './shortlist.ts';
import { type Term, toTerm } from './term.ts';
import { type Lead, TypedWord } from './typed-word.ts';

interface Name {
  entry: Entry;
  terms: Term[];
  area: Term[];
  isAlias: boolean;
}

const MAX_WORDS = 8;
const ALIAS_FIT = 0.96;
const MIN_FIT = 0.42;
/** Results this far behind the best one are noise. */
const MAX_LAG = 0.4;
/** So are faint sound-alikes, beside a name that has the very words. */
const MAX_WORDS_LAG = 0.22;

async function namesOf(entries: Entry[]): Promise<Name[]> {
  const terms = new DefaultMap(toTerm);
  const termFor = (word: string): Term => terms.get(word);
  const areas = new DefaultMap((text: string) => wordsOf(text).map(termFor));
  const names: Name[] = [];
  await inSlices(entries, (entry) => {
    const area = areas.get(Object.values(entry.area ?? {}).join(' '));
    const spellings = [entry.names.en, entry.names.ar, ...entry.aliases];
    const seen = new Set(['']);
    for (const [index, spelling] of spellings.entries()) {
      const words = wordsOf(spelling);
      if (seen.has(String(words))) continue;
      seen.add(String(words));
      names.push({
        entry,
        terms: words.map(termFor),
        area,
        isAlias: index > 1,
      });
    }
  });
  return names;
}

/** Half of all names hold "street", so such words count only where there is no other. */
function telling<Word extends { weight: number }>(words: Word[]): Word[] {
  const strong = words.filter(({ weight }) => weight === 1);
  return strong.length ? strong : words;
}

function phraseOf(words: { spelling: string }[]): string {
  return words.map(({ spelling }) => spelling).join(' ');
}

export class NameIndex {
  private constructor(
    private readonly names: Name[],
    private readonly bySpelling: Postings,
    private readonly bySkeleton: Postings,
    private readonly byPhrase: Postings,
    private readonly shortlister: Shortlister,
  ) {}

  /** Works in slices, so that a running server keeps answering meanwhile. */
  static async of(entries: Entry[]): Promise<NameIndex> {
    const names = await namesOf(inSearchOrder(entries));
    return new NameIndex(
      names,
      // Major places are few enough to be found by "city" alone, as it is being typed.
      await Postings.by(names, ({ entry, terms }) =>
        (isMajor(entry) ? terms : telling(terms)).map((term) => term.spelling),
      ),
      await Postings.by(names, ({ terms }) =>
        telling(terms).map((term) => term.skeleton),
      ),
      await Postings.by(names, ({ terms }) => {
        const words = telling(terms);
        return words.length > 1 ? [phraseOf(words)] : [];
      }),
      new Shortlister(names),
    );
  }

  search(text: string, near: LatLng | undefined, limit: number): Entry[] {
    const scores = new Map<Entry, { score: number; words: number }>();
    const words = wordsOf(text, { unfinished: true }).slice(0, MAX_WORDS);
    for (const spacing of this.spacingsOf(words)) {
      const typed = spacing.map(
        (word, at) =>
          new TypedWord(word, at === spacing.length - 1, this.knows(word)),
      );
      for (const number of this.shortlister.pick(this.leadsOf(typed), near)) {
        const { entry, terms, area, isAlias } = this.names[number] as Name;
        const fit = textFit(typed, terms, area);
        const whole = fit.whole * (isAlias ? ALIAS_FIT : 1);
        const score = whole + prior(entry, near);
        if (whole >= MIN_FIT && score > (scores.get(entry)?.score ?? 0)) {
          scores.set(entry, { score, words: fit.words });
        }
      }
    }
    const ranked = [...scores].sort(([, a], [, b]) => b.score - a.score);
    const best = ranked[0]?.[1];
    return ranked
      .filter(
        ([, { score, words }]) =>
          best &&
          score > best.score - MAX_LAG &&
          words > best.words - MAX_WORDS_LAG,
      )
      .slice(0, limit)
      .map(([entry]) => entry);
  }

  private knows(word: string): boolean {
    return this.bySpelling.of(word) !== undefined;
  }

  private leadsOf(typed: TypedWord[]): Lead[][] {
    const words = telling(typed);
    const leads = words.map((word) =>
      word.leads(this.bySpelling, this.bySkeleton),
    );
    if (words.length < 2) return leads;
    // Common words are followed only nearby, but together they may be rare.
    return [
      ...leads,
      [{ names: this.byPhrase.startingWith(phraseOf(words)), fit: 1 }],
    ];
  }

  /** The words as typed, and with one space added or dropped where that makes known words. */
  private spacingsOf(words: string[]): string[][] {
    const respaced = words.flatMap((word, at) => {
      const joined = word + (words[at + 1] ?? ' ');
      if (this.knows(joined)) return [words.toSpliced(at, 2, joined)];
      if (this.knows(word) || toTerm(word).weight < 1) return [];
      const [, abu, rest] = /^(abou|abu|abo)(.+)/.exec(word) ?? [];
      if (abu && rest) return [words.toSpliced(at, 1, abu, rest)];
      for (let cut = word.length - 3; cut > 2; cut--) {
        const parts = wordsOf(`${word.slice(0, cut)} ${word.slice(cut)}`);
        if (parts.length > 1 && parts.every((part) => this.knows(part))) {
          return [words.toSpliced(at, 1, ...parts)];
        }
      }
      return [];
    });
    return [words, ...respaced.slice(0, 2)];
  }
}
