// A rider finds a car by its colour, so the usual ones are shown in the reader's language.
import { wordsOf } from '../geo/words.ts';
import type { Language } from '../users/user.ts';

/** English, Arabic, then other ways to write it. A car is feminine in Arabic. */
const COLOURS: [en: string, ar: string, ...others: string[]][] = [
  ['White', 'أبيض', 'بيضا', 'بيضاء'],
  ['Black', 'أسود', 'سودا', 'سوداء', 'سودة'],
  ['Silver', 'فضي', 'فضية', 'سيلفر'],
  ['Grey', 'رمادي', 'Gray', 'رمادية', 'رصاصي'],
  ['Dark grey', 'فيراني', 'Dark gray'],
  ['Red', 'أحمر', 'حمرا', 'حمراء'],
  ['Maroon', 'نبيتي', 'Burgundy'],
  ['Blue', 'أزرق', 'زرقا', 'زرقاء'],
  ['Navy', 'كحلي', 'Dark blue', 'Navy blue'],
  ['Light blue', 'لبني'],
  ['Green', 'أخضر', 'خضرا', 'خضراء'],
  ['Olive', 'زيتي'],
  ['Yellow', 'أصفر', 'صفرا', 'صفراء'],
  ['Orange', 'برتقالي'],
  ['Brown', 'بني'],
  ['Beige', 'بيج'],
  ['Gold', 'دهبي', 'ذهبي'],
  ['Champagne', 'شامبين'],
];

const keyOf = (text: string): string => wordsOf(text).join(' ');

let colourByKey: Map<string, (typeof COLOURS)[number]> | undefined;

/** Any other words stay as typed, and so does a colour that is already in that language. */
export function colourIn(language: Language, typed: string): string {
  if (/[a-z]/i.test(typed) === (language === 'en')) return typed;
  colourByKey ??= new Map(
    COLOURS.flatMap((names) => names.map((name) => [keyOf(name), names])),
  );
  const known = colourByKey.get(keyOf(typed));
  return known?.[language === 'en' ? 0 : 1] ?? typed;
}
