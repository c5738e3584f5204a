import 'intl-pluralrules';
import type { Gender, Language, Problem } from '@carpool/common';
import {
  createInstance,
  type FormatterModule,
  type PostProcessorModule,
} from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ar } from '../locales/ar';
import { en } from '../locales/en';
import { isolate, localDigits } from '../utils/format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function formatValue(value: unknown, language: Language): string {
  // Alone in a sentence, the Arabic zero reads as a full stop.
  if (value === 0 && language === 'ar') return 'صفر';
  if (typeof value === 'number') return localDigits(value, language);
  if (!Array.isArray(value)) return isolate(String(value ?? ''), language);
  return value
    .map((item) => formatValue(item, language))
    .join(language === 'ar' ? '، ' : ', ');
}

/** Numbers get the language's digits, lists its comma, and names their own direction. */
const formatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language) =>
    formatValue(value, language as Language),
};

/** Keeps the order of a sentence that holds names in the other script. */
const direction: PostProcessorModule = {
  type: 'postProcessor',
  name: 'direction',
  process(text, _key, { lng }, translator: { language: string }) {
    if (!text.startsWith('\u2068')) return text;
    // Text takes its direction from its first letter, which here is the name's.
    const mark = (lng ?? translator.language) === 'ar' ? '\u200f' : '\u200e';
    return mark + text;
  },
};

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(formatter)
  .use(direction)
  .init({
    resources: { en: { translation: en }, ar: { translation: ar } },
    lng: 'en',
    initAsync: false,
    postProcess: direction.name,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

export function describeProblem({
  code,
  params,
}: Pick<Problem, 'code' | 'params'>): string {
  return i18n.t(`problems.${code}`, { replace: params });
}

/** Options for `t` that pick a key's `_female` form, which only Arabic has. */
export function about(person: { gender: Gender } | undefined): {
  context?: undefined;
} {
  // Cast, because the keys are typed from the English, which has no such forms.
  return { context: person?.gender as undefined };
}
