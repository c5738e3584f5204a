// Spells a name as people do. It is written from their habits, and shares nothing with the search's own rules.
export type Random = () => number;

export function seededRandom(seed: number): Random {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function pick<Item>(items: Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

const ARABIC_HABITS: [RegExp, string][] = [
  [/[أإآ]/g, 'ا'],
  [/ة/g, 'ه'],
  [/ي(?= |$)/g, 'ى'],
  [/ى/g, 'ي'],
  [/(?<=^| )ال/, ''],
  [/^شارع /, 'ش '],
  [/^شارع /, ''],
  [/(عبد|أبو) /, '$1'],
  [/ث/g, 'س'],
  [/ذ/g, 'ز'],
  [/(?<=^..)/, '\u064e'],
];
const LATIN_HABITS: [RegExp, string][] = [
  [/\bal[ -]/g, 'el '],
  [/\b[ae]l[ -]/g, 'el'],
  [/\b[ae]l[ -]/g, ''],
  [/ street$/, ' st'],
  [/ street$/, ''],
  [/ou|u/, 'o'],
  [/ee|ei|i/, 'e'],
  [/[iy]\b/, 'ey'],
  [/q/, 'k'],
  [/q/, '2'],
  [/kh/, '5'],
  [/gh/, '8'],
  [/j/, 'g'],
  [/(.)\1/, '$1'],
  [/ah\b/, 'a'],
];
const KEYBOARD = [
  'qwertyuiop',
  'asdfghjkl',
  'zxcvbnm',
  'ضصثقفغعهخحجد',
  'شسيبلاتنمكط',
  'ئءؤرىةوزظ',
];

/** One slip of the finger, anywhere in the longest word but its first letter. */
function slip(text: string, random: Random): string {
  const [word = ''] = (text.match(/\p{L}+/gu) ?? []).sort(
    (a, b) => b.length - a.length,
  );
  if (word.length < 4) return text;
  const at = 1 + Math.floor(random() * (word.length - 2));
  const [letter, next] = [word.charAt(at), word.charAt(at + 1)];
  const row = KEYBOARD.find((keys) => keys.includes(letter)) ?? '';
  const beside = row[row.indexOf(letter) + 1] ?? row.at(-2) ?? letter;
  const typed = pick(
    [next, beside + next, letter + beside + next, next + letter],
    random,
  );
  return text.replace(word, word.slice(0, at) + typed + word.slice(at + 2));
}

/** Up to two habits that apply, and for every other name a typo as well. */
export function misspell(name: string, random: Random): string {
  const clean = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
  const habits = /[a-z]/.test(clean) ? LATIN_HABITS : ARABIC_HABITS;
  let text = clean;
  for (let round = 0; round < 2; round++) {
    const open = habits.filter(([habit]) => text.search(habit) >= 0);
    if (open.length) text = text.replace(...pick(open, random));
  }
  return text === clean || random() < 0.5 ? slip(text, random) : text;
}
