import { checkRoomFor } from '../core/limits.ts';
import { refuse, refuseField } from '../problems/refusal.ts';
import {
  type AddressBook,
  type BookEdit,
  presentSavedRoute,
  replacing,
  type Stamp,
  withId,
} from './address-book.ts';
import { addPlace } from './edit-places.ts';
import { isSameSpot, labelFromAddress, placeAt } from './place.ts';
import type {
  SavedRoute,
  SavedRouteInput,
  SavedRouteRecord,
} from './saved-route.ts';

type Patch = Partial<SavedRouteInput>;
type Ends = Pick<SavedRouteRecord, 'fromPlaceId' | 'toPlaceId'>;

/** A point reuses the saved place that it is at, or becomes a new one. */
function resolveEnd(
  book: AddressBook,
  end: 'from' | 'to',
  input: Patch,
  stamp: Stamp,
  current?: Ends,
): BookEdit<{ id: string; lat: number; lng: number }> {
  const idName = `${end}PlaceId` as const;
  const point = input[end];
  const id = input[idName] ?? (point ? undefined : current?.[idName]);
  if (id) {
    const place = book.places.find((saved) => saved.id === id);
    return { book, reply: place ?? refuse('unknown_place') };
  }
  if (!point) refuseField(idName, 'required');
  const place = placeAt(book.places, point);
  const label = labelFromAddress(point.address);
  return place
    ? { book, reply: place }
    : addPlace(book, { ...point, label }, stamp);
}

function resolveEnds(
  book: AddressBook,
  input: Patch,
  stamp: Stamp,
  current?: Ends,
): BookEdit<Ends> {
  const from = resolveEnd(book, 'from', input, stamp, current);
  const to = resolveEnd(from.book, 'to', input, stamp, current);
  if (isSameSpot(from.reply, to.reply)) {
    refuseField(input.to ? 'to' : 'toPlaceId', 'same_start_and_end');
  }
  return {
    book: to.book,
    reply: { fromPlaceId: from.reply.id, toPlaceId: to.reply.id },
  };
}

function routeWith(
  { routes }: AddressBook,
  { fromPlaceId, toPlaceId }: Ends,
): SavedRouteRecord | undefined {
  return routes.find(
    (route) =>
      route.fromPlaceId === fromPlaceId && route.toPlaceId === toPlaceId,
  );
}

function patched(route: SavedRouteRecord, patch: Patch): SavedRouteRecord {
  const {
    label = route.label,
    usualTime = route.usualTime,
    weekdays = route.weekdays,
    alert = route.alert,
  } = patch;
  const days = [...(weekdays ?? [])].sort();
  return { ...route, label, usualTime, weekdays: days, alert };
}

/** Saving the same pair again gives the first route, unchanged. */
export function addSavedRoute(
  before: AddressBook,
  input: SavedRouteInput,
  stamp: Stamp,
): BookEdit<SavedRoute> {
  const { book, reply: ends } = resolveEnds(before, input, stamp);
  const first = routeWith(book, ends);
  if (first) return { book, reply: presentSavedRoute(book, first) };
  checkRoomFor('routes', book.routes.length);
  const route = patched(
    {
      ...ends,
      id: stamp.newId(),
      userId: book.userId,
      label: input.label,
      usualTime: null,
      weekdays: [],
      alert: false,
      createdAt: stamp.now,
    },
    input,
  );
  return {
    book: { ...book, routes: [...book.routes, route] },
    reply: presentSavedRoute(book, route),
  };
}

export function editSavedRoute(
  before: AddressBook,
  id: string,
  patch: Patch,
  stamp: Stamp,
): BookEdit<SavedRoute> {
  const current = withId(before.routes, id);
  const { book, reply: ends } = resolveEnds(before, patch, stamp, current);
  const twin = routeWith(book, ends);
  if (twin && twin.id !== id) {
    refuse('route_exists', { label: twin.label, routeId: twin.id });
  }
  const route = patched({ ...current, ...ends }, patch);
  return {
    book: { ...book, routes: replacing(book.routes, route) },
    reply: presentSavedRoute(book, route),
  };
}

/** Its places stay. */
export function removeSavedRoute(
  book: AddressBook,
  id: string,
): BookEdit<SavedRoute> {
  const route = withId(book.routes, id);
  return {
    book: { ...book, routes: book.routes.filter((other) => other !== route) },
    reply: presentSavedRoute(book, route),
  };
}
