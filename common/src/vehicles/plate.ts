import { cleanNumeric, toArabicDigits } from '../core/digits.ts';
import { defineField, fault, type Field } from '../core/fields.ts';
import type { Language } from '../users/user.ts';

export interface Plate {
  plateLetters: string;
  plateDigits: string;
}

export function toPlate({ plateLetters, plateDigits }: Plate): Plate {
  return { plateLetters, plateDigits };
}

const LETTERS = /[\u0621-\u063a\u0641-\u064a]/g;

/** Sorts what was typed into letters, digits and anything else. */
export function splitPlate(typed: string): Plate & { stray: string } {
  // NFKC turns pasted presentation forms into plain letters.
  const clean = cleanNumeric(typed.normalize('NFKC'))
    .replace(/[\sـ]/g, '')
    .replace(/ا/g, 'أ')
    .replace(/[يی]/g, 'ى')
    .replace(/ھ/g, 'ه')
    .replace(/ک/g, 'ك');
  return {
    plateLetters: clean.match(LETTERS)?.join('') ?? '',
    plateDigits: clean.replace(/\D/g, ''),
    stray: clean.replace(LETTERS, '').replace(/\d/g, ''),
  };
}

function platePart(
  part: keyof Plate,
  max: number,
  code: 'plate_letters' | 'plate_digits',
): Field<string> {
  return defineField({ type: 'string', maxLength: max }, (raw) => {
    if (typeof raw !== 'string') return fault('invalid_value');
    const { stray, ...plate } = splitPlate(raw);
    if (stray) return fault('plate_character');
    const value = plate[part];
    const isOnlyPart = value === plate.plateLetters + plate.plateDigits;
    return isOnlyPart && value && value.length <= max ? { value } : fault(code);
  });
}

export const plateLettersField = platePart('plateLetters', 3, 'plate_letters');
export const plateDigitsField = platePart('plateDigits', 4, 'plate_digits');

/** A whole plate typed into one box, letters and digits in either order. */
export const plateField = defineField<Plate>({ type: 'string' }, (raw) => {
  const typed = splitPlate(String(raw));
  if (typed.stray) return fault('plate_character');
  const letters = plateLettersField.parse(typed.plateLetters);
  if (letters.fault) return letters;
  const digits = plateDigitsField.parse(typed.plateDigits);
  if (digits.fault) return digits;
  return { value: { plateLetters: letters.value, plateDigits: digits.value } };
});

export function formatPlate(plate: Plate, language: Language): string {
  // A lone ه looks like the digit ٥, so plates print it as هـ.
  const letters = [...plate.plateLetters].map((letter) =>
    letter === 'ه' ? 'هـ' : letter,
  );
  const digits =
    language === 'ar' ? toArabicDigits(plate.plateDigits) : plate.plateDigits;
  return [...letters, digits].join(' ').trim();
}
