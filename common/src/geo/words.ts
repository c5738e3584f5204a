// Brings a name, or what someone typed, to words that ignore how people's spelling differs.
import { toWesternDigits, withoutInvisibleMarks } from '../core/digits.ts';

/** Letters that people swap, and the Persian ones on some keyboards. */
const ARABIC_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ھ: 'ه',
  ء: '',
  ث: 'ت',
  ذ: 'ز',
  ظ: 'ض',
  ک: 'ك',
  گ: 'ج',
  چ: 'ج',
  ڤ: 'ف',
  پ: 'ب',
};
/** Franco-Arabic's digits. 2 is either ق or a hamza, so it is kept for `readingsOf`. */
const FRANCO: Record<string, string> = { 3: 'a', 5: 'kh', 7: 'h', 8: 'gh' };
/** Articles, with the forms that they take before a sun letter, and linking words. */
const FILLER = /^(el|al|il|ad|an|ar|as|ash|at|az|es|esh|ez|the|of|men|من|ال)$/;

function fold(text: string): string {
  return toWesternDigits(withoutInvisibleMarks(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}ـ'`‘’ʻʼʾʿ]/gu, '')
    .replace(/[ٱىیةھءثذظکگچڤپ]/g, (letter) => ARABIC_LETTERS[letter] ?? letter)
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/\d+/g, (digits, at: number, all: string) => {
      const touchesLatin = /[a-z]/.test(
        (all[at - 1] ?? '') + (all[at + digits.length] ?? ''),
      );
      return touchesLatin && /^([23578])\1?$/.test(digits)
        ? (FRANCO[digits.charAt(0)] ?? '2')
        : ` ${digits} `;
    })
    .replace(/\b(abd)[aeu]l|(?<!\p{L})(عبد(?=ال)|ابو)/gu, '$1$2 ');
}

function withoutArticle(word: string): string {
  return word.replace(/^(ال(?=.)|(لل|بال|وال)(?=...))/, '');
}

/** With `unfinished`, the last word is kept even if it is a filler: "al" may become "Alexandria". */
export function wordsOf(text: string, { unfinished = false } = {}): string[] {
  const all = fold(text).match(/[\p{L}\d]+/gu) ?? [];
  const words = all.filter(
    (word, index) =>
      !FILLER.test(word) || (unfinished && index === all.length - 1),
  );
  return (words.length ? words : all).map((word) =>
    withoutArticle(word).replace(/([a-z])\1+/g, '$1'),
  );
}

export function isFiller(word: string): boolean {
  return FILLER.test(word);
}

export function isNumeral(word: string): boolean {
  return /^\d+$/.test(word);
}

/** The word as typed, then what else it may stand for. */
export function readingsOf(word: string): string[] {
  if (isNumeral(word)) return [word];
  const spellings = word.includes('2')
    ? [
        word.replaceAll('2', 'q'),
        word.replaceAll('2', ''),
        word.replace('2', '').replaceAll('2', 'q'),
      ]
    : [word];
  const readings = spellings.flatMap((spelling) => [
    spelling,
    // An article joined on, or mistyped.
    spelling.replace(/^(el|al|لا)(?=...)/, ''),
    // A ة is heard as t before another noun: Madinet Nasr.
    spelling.replace(/(?<=..)[ae]t$/, 'a'),
  ]);
  return [...new Set(readings)].filter(Boolean);
}
