// Numbers, dates and times in the interface's language. Dates are Cairo's, as the server sends them.
import {
  type Language,
  type LocalDate,
  type LocalTime,
  toArabicDigits,
} from '@carpool/common';
import { format } from 'date-fns/format';
import { arEG } from 'date-fns/locale/ar-EG';
import { enGB } from 'date-fns/locale/en-GB';

/** Egypt's week starts on Saturday. */
export const WEEK = [6, 0, 1, 2, 3, 4, 5];
export const WORK_WEEK = [0, 1, 2, 3, 4];

export function localDigits(
  value: string | number,
  language: Language,
): string {
  return language === 'ar'
    ? toArabicDigits(String(value)).replace(/([٠-٩])\.(?=[٠-٩])/g, '$1٫')
    : String(value);
}

/** A device date that reads as this Cairo date. Noon is clear of any clock change. */
export function dateOnDevice(date: LocalDate): Date {
  return new Date(`${date}T12:00`);
}

export function timeOnDevice(time: LocalTime): Date {
  return new Date(`2000-01-15T${time}`);
}

/** `pattern` is date-fns's. */
export function formatDate(
  date: LocalDate,
  pattern: string,
  language: Language,
): string {
  const locale = language === 'ar' ? arEG : enGB;
  return localDigits(format(dateOnDevice(date), pattern, { locale }), language);
}

export function formatTime(time: LocalTime, language: Language): string {
  const isMorning = time < '12:00';
  const period = { en: ['PM', 'AM'], ar: ['م', 'ص'] }[language][
    Number(isMorning)
  ];
  return `${localDigits(format(timeOnDevice(time), 'h:mm'), language)}\u00a0${period}`;
}

/** One piece of text: as two values of an Arabic sentence, "Nissan Sunny" would swap its words. */
export function carName({
  make,
  model,
}: Record<'make' | 'model', string>): string {
  return `${make} ${model}`;
}

const RTL_LETTER = /[\u0590-\u065f\u066e-\u06d3]/;
const LTR_LETTER = /[a-z]/i;

/** Keeps a name in the other script from reordering the sentence around it. */
export function isolate(text: string, language: Language): string {
  const otherScript = language === 'ar' ? LTR_LETTER : RTL_LETTER;
  return otherScript.test(text) ? `\u2068${text}\u2069` : text;
}
