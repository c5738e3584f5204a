import { type Instant, toIso } from '../core/calendar.ts';
import { withoutInvisibleMarks } from '../core/digits.ts';
import { noteField, oneOf, pointFields, text } from '../core/fields.ts';
import { distanceM, type LatLng, type Point } from '../core/point.ts';
import { SAME_PLACE_M } from '../trips/offer.ts';

export const PLACE_KINDS = ['home', 'work', 'custom'] as const;
export const LABEL_LENGTH = 30;
const NUDGE_M = 300;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export const placeFields = {
  ...pointFields,
  label: text(LABEL_LENGTH),
  kind: oneOf(PLACE_KINDS),
  note: noteField,
  providerPlaceId: text(100),
};

export interface PlaceInput extends Point {
  label: string;
  kind?: PlaceKind;
  /** A landmark, such as "Gate 2". */
  note?: string;
  providerPlaceId?: string;
}

export interface PlaceRecord extends Point {
  id: string;
  userId: string;
  label: string;
  kind: PlaceKind;
  note: string;
  providerPlaceId: string | null;
  /** Lowest is listed first. */
  position: number;
  createdAt: Instant;
}

export interface Place extends PlaceInput {
  id: string;
  userId: string;
  kind: PlaceKind;
  note: string;
  createdAt: string;
}

/** All of a place that may go onto a trip or a request: no label and no note. */
export function toPoint({ lat, lng, address }: Point): Point {
  return { lat, lng, address };
}

export function presentPlace(place: PlaceRecord): Place {
  return {
    id: place.id,
    userId: place.userId,
    label: place.label,
    ...toPoint(place),
    kind: place.kind,
    note: place.note,
    providerPlaceId: place.providerPlaceId ?? undefined,
    createdAt: toIso(place.createdAt),
  };
}

export function isSameSpot(a: LatLng, b: LatLng): boolean {
  return distanceM(a, b) < SAME_PLACE_M;
}

/** The nearest of the places that count as being at this point. */
export function placeAt<Spot extends LatLng>(
  places: Spot[],
  point: LatLng,
): Spot | undefined {
  return places
    .filter((place) => isSameSpot(place, point))
    .sort((a, b) => distanceM(a, point) - distanceM(b, point))[0];
}

/** A move so short that an address which the user wrote still holds. */
export function isNudge(from: LatLng, to: LatLng): boolean {
  return distanceM(from, to) < NUDGE_M;
}

/** The user's Home or Work. No place holds the kind `custom` to itself. */
export function placeOfKind<Spot extends { kind: PlaceKind }>(
  places: Spot[],
  kind: PlaceKind,
): Spot | undefined {
  return kind === 'custom'
    ? undefined
    : places.find((place) => place.kind === kind);
}

/** Which of Home and Work are still to be saved. */
export function missingKinds(places: Place[]): ('home' | 'work')[] {
  return (['home', 'work'] as const).filter(
    (kind) => !placeOfKind(places, kind),
  );
}

/** One goes Home from Work, and anywhere else from Home. */
export function usualStartFor(places: Place[], to: Place): Place | undefined {
  const start = placeOfKind(places, to.kind === 'home' ? 'work' : 'home');
  return start && !isSameSpot(start, to) ? start : undefined;
}

/** Shortens text until it passes as a label. */
export function fitLabel(words: string, max = LABEL_LENGTH): string {
  const letters = [...withoutInvisibleMarks(words).trim()];
  return letters.length > max
    ? `${letters
        .slice(0, max - 1)
        .join('')
        .trimEnd()}…`
    : letters.join('');
}

/** "Maadi" for "Maadi, Cairo". */
export function labelFromAddress(address: string): string {
  const parts = address.split(/[,،\n]/).map((part) => fitLabel(part));
  // A house number alone names nothing.
  return parts.find((part) => /\p{L}/u.test(part)) ?? fitLabel(address);
}
