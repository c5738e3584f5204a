import { type Field, fault, numericField } from '../core/fields.ts';

/** An Egyptian mobile, however it was typed, as +20…. */
export const phoneField: Field<string> = numericField(
  { type: 'string', example: '01012345678' },
  (clean) => {
    const typed = clean.replace(/[\s().\u2010-\u2015-]/g, '');
    if (!/^\+?\d+$/.test(typed)) return fault('phone_not_digits');
    if (/^(\+|00)(?!20)/.test(typed)) return fault('phone_abroad');
    const national = typed
      .replace(/^(\+20|0020|20(?=0?1\d{9}$))/, '')
      .replace(/^0/, '');
    if (/^[2-9]/.test(national)) return fault('phone_landline');
    if (national.length < 10) return fault('phone_too_short');
    if (national.length > 10) return fault('phone_too_long');
    if (!/^1[0125]/.test(national)) return fault('phone_unknown_network');
    return { value: `+20${national}` };
  },
);

export const signInCodeField: Field<string> = numericField(
  { type: 'string', example: '000000' },
  (clean) => {
    const value = clean.replace(/[\s-]/g, '');
    return /^\d{6}$/.test(value) ? { value } : fault('code_format');
  },
);

/** Grouped on one line, and isolated so that it reads left to right inside Arabic too. */
export function formatPhone(phone: string): string {
  const grouped = phone.replace(
    /^(\+20)(\d\d)(\d{4})(\d{4})$/,
    '$1\u00a0$2\u00a0$3\u00a0$4',
  );
  return `\u2066${grouped}\u2069`;
}
