import {
  addPlace,
  type AddressBook,
  addSavedRoute,
  type BookEdit,
  editPlace,
  editSavedRoute,
  placeFields,
  presentPlace,
  presentSavedRoute,
  removePlace,
  removeSavedRoute,
  savedRouteFields,
  type Stamp,
} from '@carpool/common';
import type { Call, Routes } from './route';

function bookOf({ memory, me }: Call): AddressBook {
  return (
    memory.addressBooks.get(me.id) ?? { userId: me.id, places: [], routes: [] }
  );
}

function edit(
  call: Call,
  rule: (book: AddressBook, stamp: Stamp) => BookEdit<unknown>,
): unknown {
  const { memory, me } = call;
  const { book, reply } = rule(bookOf(call), {
    now: memory.now(),
    newId: memory.newId,
  });
  memory.addressBooks.set(me.id, book);
  return reply;
}

export const placeRoutes: Routes = {
  'GET /places': (call) => ({ items: bookOf(call).places.map(presentPlace) }),
  'POST /places': (call) =>
    edit(call, (book, stamp) => addPlace(book, call.input(placeFields), stamp)),
  'PATCH /places/:id': (call) =>
    edit(call, (book) => editPlace(book, call.id, call.input(placeFields))),
  'DELETE /places/:id': (call) =>
    edit(call, (book) =>
      removePlace(
        book,
        call.id,
        call.input<{ withRoutes?: boolean }>().withRoutes,
      ),
    ),
  'GET /routes': (call) => {
    const book = bookOf(call);
    return {
      items: book.routes.map((route) => presentSavedRoute(book, route)),
    };
  },
  'POST /routes': (call) =>
    edit(call, (book, stamp) =>
      addSavedRoute(book, call.input(savedRouteFields), stamp),
    ),
  'PATCH /routes/:id': (call) =>
    edit(call, (book, stamp) =>
      editSavedRoute(book, call.id, call.input(savedRouteFields), stamp),
    ),
  'DELETE /routes/:id': (call) =>
    edit(call, (book) => removeSavedRoute(book, call.id)),
};
