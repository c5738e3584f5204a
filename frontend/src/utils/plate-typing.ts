// The plate box tidies itself as the user types.
import {
  formatPlate,
  type Language,
  plateDigitsField,
  plateLettersField,
  type Problem,
  problem,
  splitPlate,
} from '@carpool/common';

/** What no further typing could put right. An unfinished plate has no such fault. */
export function plateTypo(typed: string): Problem | undefined {
  const { plateLetters, plateDigits, stray } = splitPlate(typed);
  if (stray) return problem('plate_character');
  return (
    (plateLetters ? plateLettersField.parse(plateLetters).fault : undefined) ??
    (plateDigits ? plateDigitsField.parse(plateDigits).fault : undefined)
  );
}

/** The box's next text. A typo stays as typed, so that it can't be saved as another plate. */
export function tidyPlate(
  typed: string,
  previous: string,
  language: Language,
): string {
  if (plateTypo(typed)) return typed;
  const tidy = formatPlate(splitPlate(typed), language);
  if (tidy !== previous || typed.length !== previous.length - 1) return tidy;

  // Backspace took a space or a tatweel that we put there, so it takes the letter before too.
  const gap = previous.split('').findIndex((char, at) => char !== typed[at]);
  const head = typed.slice(0, gap).replace(/[^\sـ][\sـ]*$/, '');
  return formatPlate(splitPlate(head + typed.slice(gap)), language);
}
