import {
  askForSeats,
  checkMayListRiders,
  isPartyTo,
  presentRequest,
  presentRiders,
  presentTrip,
  readableTrip,
  refuse,
  REQUEST_RULES,
  requestFields,
  type RequestRecord,
  type RequestSource,
  type RequestStatus,
  type RequestTab,
  requestTabOf,
  type RiderTies,
  type SeatRequest,
} from '@carpool/common';
import { viewerOf } from './memory';
import type { Call, Routes } from './route';

const NO_TIES: RiderTies = {
  ridesTogether: 0,
  sharedCircles: [],
  isTrusted: false,
};

function sourceOf({ memory }: Call, request: RequestRecord): RequestSource {
  const trip = memory.trips.get(request.tripId) ?? refuse('not_found');
  return { request, trip, passenger: memory.user(request.passengerId) };
}

function present(call: Call, request: RequestRecord): SeatRequest {
  return presentRequest(sourceOf(call, request), call.me.id, call.memory.now());
}

const decisions = Object.entries(REQUEST_RULES).map(([action, rule]) => [
  `POST /requests/:id/${action}`,
  (call: Call) => {
    const { message } = call.input<{ message?: string }>(requestFields);
    return present(
      call,
      call.memory.change(({ ledger }) =>
        rule(ledger, call.me.id, call.id, message),
      ),
    );
  },
]);

export const requestRoutes: Routes = {
  ...Object.fromEntries(decisions),
  'POST /trips/:id/requests': (call) =>
    present(
      call,
      call.memory.change(({ ledger }) =>
        askForSeats(ledger, call.me.id, call.id, call.input(requestFields)),
      ),
    ),
  'GET /requests': (call) => {
    const { tab, status, tripId } = call.input<{
      tab?: RequestTab;
      status?: RequestStatus;
      tripId?: string;
    }>();
    const items = [...call.memory.requests.values()]
      .filter(({ driverId }) => driverId === call.me.id)
      .sort((a, b) => a.departAt - b.departAt)
      .map((request) => ({ ...present(call, request), ...NO_TIES }))
      .filter((request) => !tab || requestTabOf(request) === tab)
      .filter((request) => !status || request.status === status)
      .filter((request) => !tripId || request.tripId === tripId);
    return { items: tab === 'history' ? items.reverse() : items };
  },
  'GET /requests/:id': (call) => {
    const request = call.memory.requests.get(call.id);
    return request && isPartyTo(request, call.me.id)
      ? present(call, request)
      : refuse('not_found');
  },
  'GET /trips/:id/riders': (call) => {
    const { memory, me, id } = call;
    const { ledger } = memory.open();
    const trip = readableTrip(ledger, me.id, id);
    const myRequest = ledger.requestsOf(me.id, id).at(-1);
    const driver = memory.user(trip.driverId);
    checkMayListRiders(
      presentTrip({ trip, driver, myRequest }, ledger.now),
      me.id,
    );
    const sources = ledger
      .requestsOn(id)
      .map((request) => sourceOf(call, request));
    return { items: presentRiders(sources, viewerOf(me), memory.now()) };
  },
};
