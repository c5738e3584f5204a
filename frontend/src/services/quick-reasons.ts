import { LANGUAGES } from '@carpool/common';
import { i18n } from './i18n';

export const DECLINE_REASONS = [
  'outOfTheWay',
  'seatsHeld',
  'plansChanged',
] as const;
export const REMOVAL_REASONS = ['needSeat', 'outOfTheWay', 'noShow'] as const;
const ALL_REASONS = [...DECLINE_REASONS, ...REMOVAL_REASONS];

export type QuickReason = (typeof ALL_REASONS)[number];

/** A quick reason travels as text in its sender's language. Other text stays as it is. */
export function inReadersLanguage(text: string): string {
  const reason = ALL_REASONS.find((candidate) =>
    LANGUAGES.some(
      (lng) => i18n.t(`requests.quickReasons.${candidate}`, { lng }) === text,
    ),
  );
  return reason ? i18n.t(`requests.quickReasons.${reason}`) : text;
}
