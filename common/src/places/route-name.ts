import { type Language, LANGUAGES } from '../users/user.ts';
import { fitLabel, LABEL_LENGTH } from './place.ts';

// An arrow would point backwards in an Arabic name that starts with a Latin word.
const JOINERS: Record<Language, string> = { en: ' → ', ar: ' - ' };

type EndNames = [from: string, to: string];

/** "Home → Work": the name of a route whose owner gives it none. */
export function routeName([from, to]: EndNames, language: Language): string {
  const room = LABEL_LENGTH - JOINERS[language].length;
  const start = fitLabel(from, Math.max(room - to.length, room >> 1));
  return fitLabel(start + JOINERS[language] + to);
}

/** The language that a route was named in after its ends, unless its owner named it. */
export function madeNameLanguage(
  label: string,
  ends: EndNames,
): Language | undefined {
  return LANGUAGES.find((language) => routeName(ends, language) === label);
}
