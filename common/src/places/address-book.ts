import { type Instant, toIso } from '../core/calendar.ts';
import { refuse } from '../problems/refusal.ts';
import { type PlaceRecord, presentPlace } from './place.ts';
import type { SavedRoute, SavedRouteRecord } from './saved-route.ts';

/** One user's places and routes, in their order. No rule sees another user's. */
export interface AddressBook {
  userId: string;
  places: PlaceRecord[];
  routes: SavedRouteRecord[];
}

/** What a rule leaves. Records that it did not change are the same objects. */
export interface BookEdit<Reply> {
  book: AddressBook;
  reply: Reply;
}

/** What a new record is stamped with. */
export interface Stamp {
  now: Instant;
  newId: () => string;
}

export function withId<Row extends { id: string }>(
  rows: Row[],
  id: string,
): Row {
  return rows.find((row) => row.id === id) ?? refuse('not_found');
}

export function replacing<Row extends { id: string }>(
  rows: Row[],
  changed: Row,
): Row[] {
  return rows.map((row) => (row.id === changed.id ? changed : row));
}

export function placesOf(
  book: AddressBook,
  route: SavedRouteRecord,
): [from: PlaceRecord, to: PlaceRecord] {
  return [
    withId(book.places, route.fromPlaceId),
    withId(book.places, route.toPlaceId),
  ];
}

export function presentSavedRoute(
  book: AddressBook,
  route: SavedRouteRecord,
): SavedRoute {
  const [from, to] = placesOf(book, route);
  return {
    id: route.id,
    userId: route.userId,
    label: route.label,
    fromPlaceId: from.id,
    toPlaceId: to.id,
    from: presentPlace(from),
    to: presentPlace(to),
    usualTime: route.usualTime ?? undefined,
    weekdays: route.weekdays,
    alert: route.alert,
    createdAt: toIso(route.createdAt),
  };
}
