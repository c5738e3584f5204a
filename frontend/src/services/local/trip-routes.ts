import {
  cancelTripAndSkipDate,
  editTrip,
  endTrip,
  findRides,
  isSuggestedTo,
  isOwnDayOff,
  offerFields,
  presentMyTrip,
  presentTrip,
  publishTrip,
  readableTrip,
  type ScheduleBook,
  scopeOf,
  SEARCH_WINDOW,
  type SearchInput,
  startTrip,
  toInstant,
  type Trip,
  type TripInput,
  type TripRecord,
  type TripScope,
  type TripSource,
} from '@carpool/common';
import { viewerOf } from './memory';
import type { Call, Routes } from './route';

function sourceOf({ memory, me }: Call, trip: TripRecord): TripSource {
  const mine = [...memory.requests.values()].filter(
    ({ tripId, passengerId }) => tripId === trip.id && passengerId === me.id,
  );
  return {
    trip,
    driver: memory.user(trip.driverId),
    myRequest: mine.at(-1),
    earlierRequests: mine.slice(0, -1),
  };
}

function change(call: Call, rule: (book: ScheduleBook) => TripRecord): Trip {
  return presentTrip(
    sourceOf(call, call.memory.change(rule)),
    call.memory.now(),
  );
}

export const tripRoutes: Routes = {
  'GET /trips': (call) => {
    const { memory, me } = call;
    const { scope = 'upcoming', hideDaysOff } = call.input<{
      scope?: TripScope;
      hideDaysOff?: boolean;
    }>();
    const items = [...memory.trips.values()]
      .map((trip) => sourceOf(call, trip))
      .filter(({ trip, myRequest }) => trip.driverId === me.id || myRequest)
      .map((source) => presentMyTrip(source, memory.now()))
      .filter((trip) => scopeOf(trip, memory.now()) === scope)
      .filter((trip) => !(hideDaysOff && isOwnDayOff(trip, me.id)))
      .sort((a, b) => Date.parse(a.departAt) - Date.parse(b.departAt));
    return { items: scope === 'past' ? items.reverse() : items };
  },
  'GET /trips/search': (call) => {
    const { memory, me } = call;
    const {
      date,
      window = SEARCH_WINDOW.default,
      ...ends
    } = call.input<SearchInput>();
    const search = {
      ...ends,
      wantedAt: toInstant(date),
      windowMinutes: window,
    };
    const found = findRides(
      [...memory.trips.values()].filter((trip) =>
        isSuggestedTo(trip, viewerOf(me), []),
      ),
      search,
      me.id,
      memory.now(),
    );
    return {
      items: found.map((trip) =>
        presentTrip(sourceOf(call, trip), memory.now()),
      ),
    };
  },
  'GET /trips/:id': (call) =>
    change(call, ({ ledger }) => readableTrip(ledger, call.me.id, call.id)),
  'POST /trips': (call) => {
    const input = call.input<TripInput>(offerFields);
    const vehicle = call.memory.vehicles.get(input.vehicleId);
    return change(call, ({ ledger }) =>
      publishTrip(ledger, call.me.id, input, vehicle),
    );
  },
  'PATCH /trips/:id': (call) =>
    change(call, ({ ledger }) => {
      const patch = call.input<Partial<TripInput>>(offerFields);
      const vehicle = call.memory.vehicles.get(
        patch.vehicleId ?? ledger.trip(call.id).vehicleId,
      );
      return editTrip(ledger, call.me.id, call.id, patch, vehicle);
    }),
  'POST /trips/:id/start': (call) =>
    change(call, ({ ledger }) => startTrip(ledger, call.me.id, call.id)),
  'POST /trips/:id/end': (call) =>
    change(call, ({ ledger }) => endTrip(ledger, call.me.id, call.id)),
  'POST /trips/:id/cancel': (call) =>
    change(call, (book) => cancelTripAndSkipDate(book, call.me.id, call.id)),
};
