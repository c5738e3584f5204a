// How a place is written out, in either language.
import {
  type GeoPlace,
  type Language,
  LIMITS,
  toArabicDigits,
} from '@carpool/common';
import { type Entry, isArabic, type Names } from './entry.ts';

export const COMMA: Names = { en: ', ', ar: '، ' };

/** With the digits of its own script. */
export function spell(name: string): string {
  return isArabic(name) ? toArabicDigits(name) : name;
}

export function wordPlace(
  { names, area: areaNames }: Pick<Entry, 'names' | 'area'>,
  language: Language,
): Pick<GeoPlace, 'name' | 'area' | 'address'> {
  const name = spell(names[language]);
  const areaName = areaNames && spell(areaNames[language]);
  const area = areaName && areaName !== name ? areaName : undefined;
  const whole = area ? name + COMMA[language] + area : name;
  const address =
    whole.length > LIMITS.addressLength
      ? [...whole].slice(0, LIMITS.addressLength).join('')
      : whole;
  return { name, area, address };
}

/** What a point is called that lies outside every town. */
export function nearTo(town: Entry): Entry {
  const { en, ar } = town.names;
  return { ...town, names: { en: `Near ${en}`, ar: `قرب ${ar}` } };
}
