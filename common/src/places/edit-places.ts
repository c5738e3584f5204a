import { checkRoomFor } from '../core/limits.ts';
import { givenValues } from '../core/patch.ts';
import { refuse } from '../problems/refusal.ts';
import {
  type AddressBook,
  type BookEdit,
  placesOf,
  replacing,
  type Stamp,
  withId,
} from './address-book.ts';
import {
  isSameSpot,
  type Place,
  type PlaceInput,
  placeOfKind,
  type PlaceRecord,
  presentPlace,
  toPoint,
} from './place.ts';
import { madeNameLanguage, routeName } from './route-name.ts';
import { routesThrough, type SavedRouteRecord } from './saved-route.ts';

function checkKindIsFree(book: AddressBook, { id, kind }: PlaceRecord): void {
  const holder = placeOfKind(book.places, kind);
  if (kind !== 'custom' && holder && holder.id !== id) {
    refuse(`${kind}_exists`, { placeId: holder.id });
  }
}

export function addPlace(
  book: AddressBook,
  input: PlaceInput,
  { now, newId }: Stamp,
): BookEdit<Place> {
  checkRoomFor('places', book.places.length);
  const place: PlaceRecord = {
    ...toPoint(input),
    id: newId(),
    userId: book.userId,
    label: input.label,
    kind: input.kind ?? 'custom',
    note: input.note ?? '',
    providerPlaceId: input.providerPlaceId ?? null,
    position: (book.places.at(-1)?.position ?? -1) + 1,
    createdAt: now,
  };
  checkKindIsFree(book, place);
  return {
    book: { ...book, places: [...book.places, place] },
    reply: presentPlace(place),
  };
}

/** A route that was named after its places goes on being named after them. */
function withNewNames(before: AddressBook, book: AddressBook): AddressBook {
  const routes = book.routes.map((route): SavedRouteRecord => {
    const [oldFrom, oldTo] = placesOf(before, route);
    const [from, to] = placesOf(book, route);
    const language = madeNameLanguage(route.label, [
      oldFrom.label,
      oldTo.label,
    ]);
    const label = language && routeName([from.label, to.label], language);
    return label && label !== route.label ? { ...route, label } : route;
  });
  return { ...book, routes };
}

/** Routes hold their places by id, so they follow. Trips have their own copy. */
export function editPlace(
  before: AddressBook,
  id: string,
  patch: Partial<PlaceInput>,
): BookEdit<Place> {
  const current = withId(before.places, id);
  const place = { ...current, ...givenValues(patch) };
  if (!patch.providerPlaceId && !isSameSpot(current, place)) {
    place.providerPlaceId = null;
  }
  checkKindIsFree(before, place);
  const book = { ...before, places: replacing(before.places, place) };
  const routes = routesThrough(book.routes, id)
    .filter((route) => isSameSpot(...placesOf(book, route)))
    .map(({ label }) => label);
  if (routes.length) refuse('route_ends_would_meet', { routes });
  return { book: withNewNames(before, book), reply: presentPlace(place) };
}

export function removePlace(
  book: AddressBook,
  id: string,
  withRoutes = false,
): BookEdit<Place> {
  const place = withId(book.places, id);
  const affected = routesThrough(book.routes, id);
  if (affected.length && !withRoutes) {
    refuse('place_in_use', {
      routes: affected.map((route) => route.label),
      routeIds: affected.map((route) => route.id),
    });
  }
  return {
    book: {
      ...book,
      places: book.places.filter((other) => other !== place),
      routes: book.routes.filter((route) => !affected.includes(route)),
    },
    reply: presentPlace(place),
  };
}

/** Places left out of `ids`, such as one just saved on another phone, follow the rest. */
export function orderPlaces(
  book: AddressBook,
  ids: string[],
): BookEdit<Place[]> {
  const listed = ids.map((id) => withId(book.places, id));
  const places = [...new Set([...listed, ...book.places])].map(
    (place, position) =>
      place.position === position ? place : { ...place, position },
  );
  return { book: { ...book, places }, reply: places.map(presentPlace) };
}
