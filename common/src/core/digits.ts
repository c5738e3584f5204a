const ARABIC_ZERO = 0x660;

/** Invisible marks that pasting brings along: bidi controls and joiners. */
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export function withoutInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** Arabic (٠–٩) and Persian (۰–۹) digits become 0–9. */
export function toWesternDigits(text: string): string {
  // Both runs of digits start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toArabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_ZERO + Number(digit)),
  );
}

/** A number, date or code as typed or pasted, ready to parse. */
export function cleanNumeric(text: string): string {
  return toWesternDigits(withoutInvisibleMarks(text)).trim();
}
