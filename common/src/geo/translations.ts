import type { Language } from '../users/user.ts';

/**
 * Addresses that the gazetteer wrote, each with its wording in the other
 * language. Text that a user wrote is never among them.
 */
export type AddressTranslations = Record<
  string,
  Partial<Record<Language, string>>
>;

/** A reply to a call whose `Prefer` header names this has them under the same name. */
export const TRANSLATIONS = 'translations';
