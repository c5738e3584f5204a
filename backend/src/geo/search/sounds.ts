// How a word sounds, in either script, so that Mokattam, Muqattam and المقطم meet.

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
const VOWELS = 'aeiu';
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

function editCost(letter: string): number {
  return VOWELS.includes(letter) ? VOWEL_EDIT : 1;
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
  let row = [0];
  for (const letter of word) row.push((row.at(-1) ?? 0) + editCost(letter));
  for (const mine of typed) {
    const above = row;
    const cost = editCost(mine);
    row = [(above[0] ?? 0) + cost];
    for (let index = 0; index < word.length; index++) {
      const theirs = word.charAt(index);
      const swap = mine === theirs ? 0 : Math.max(cost, editCost(theirs));
      row.push(
        Math.min(
          (above[index] ?? 0) + swap,
          (above[index + 1] ?? 0) + cost,
          (row[index] ?? 0) + editCost(theirs),
        ),
      );
    }
  }
  return asPrefix
    ? 1 - Math.min(...row) / typed.length
    : 1 - (row.at(-1) ?? 0) / Math.max(typed.length, word.length);
}
