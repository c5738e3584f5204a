// How a word sounds, in either script, so that Mokattam, Muqattam and المقطم meet.
import { distance } from 'fastest-levenshtein';

/** One Latin letter for each sound of Cairo's speech: c is ش and x is خ. */
const LETTERS: Record<string, string> = {
  ...Object.fromEntries(
    [...'ابتجحخدرزسشصضطعغفقكلمنهوي'].map((letter, index) => [
      letter,
      'abtghxdrzscsdtagfkklmnhui'.charAt(index),
    ]),
  ),
  sh: 'c',
  ch: 'c',
  kh: 'x',
  gh: 'g',
  dj: 'g',
  dh: 'd',
  th: 't',
  ph: 'f',
  ck: 'k',
  ce: 'se',
  ci: 'si',
  ou: 'u',
  c: 'k',
  j: 'g',
  o: 'u',
  p: 'b',
  q: 'k',
  v: 'f',
  w: 'u',
  x: 'ks',
  y: 'i',
};
const VOWEL_EDIT = 0.4;

export function romanise(word: string): string {
  return word
    .replace(/(?<=.)ه$/, 'a')
    .replace(/[sckgdtp]h|dj|ck|c[ei]|ou|./g, (part) => LETTERS[part] ?? part);
}

/** The consonants of a romanised word. Arabic writes few vowels, and transliterations disagree on them. */
export function skeletonOf(roman: string): string {
  return roman.replace(/[aeiu]|h$/g, '');
}

function consonantsOf(roman: string): string {
  return roman.replace(/[aeiu]/g, '');
}

/**
 * From 0 to 1: the edit distance of two romanised words, in which vowels count little.
 * With `asPrefix`, `typed` is held against the start of `word`.
 */
export function likeness(
  typed: string,
  word: string,
  { asPrefix = false } = {},
): number {
  const held = asPrefix ? word.slice(0, typed.length) : word;
  const edits =
    VOWEL_EDIT * distance(typed, held) +
    (1 - VOWEL_EDIT) * distance(consonantsOf(typed), consonantsOf(held));
  return 1 - edits / Math.max(typed.length, held.length);
}
