import { LANGUAGES, type TripStatus } from '@carpool/common';
import { i18n } from './i18n';

export const DECLINE_REASONS = [
  'outOfTheWay',
  'seatsHeld',
  'plansChanged',
] as const;
export const REMOVAL_REASONS = ['needSeat', 'outOfTheWay', 'noShow'] as const;
const ALL_REASONS = [...DECLINE_REASONS, ...REMOVAL_REASONS];

export type QuickReason = (typeof ALL_REASONS)[number];

/** No one can have failed to show up before the trip starts. */
export function removalReasonsOn(trip: { status: TripStatus }): QuickReason[] {
  return REMOVAL_REASONS.filter(
    (reason) => reason !== 'noShow' || trip.status === 'active',
  );
}

/** A quick reason travels as text in its sender's language. Other text stays as it is. */
export function inReadersLanguage(text: string): string {
  const reason = ALL_REASONS.find((candidate) =>
    LANGUAGES.some(
      (lng) => i18n.t(`requests.quickReasons.${candidate}`, { lng }) === text,
    ),
  );
  return reason ? i18n.t(`requests.quickReasons.${reason}`) : text;
}
