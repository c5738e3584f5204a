import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { MINUTE } from '../core/calendar.ts';
import { Ledger, refusalOf } from '../trips/ledger.ts';
import { presentRequest } from '../trips/present.ts';
import { holdsSeat, isOpenRequest } from '../trips/records.ts';
import { SEAT_CLASH_SPAN } from '../trips/seats.ts';
import { askForSeats } from './ask.ts';
import { decideMany } from './bulk.ts';
import { REQUEST_RULES } from './decide.ts';
import { expiredByAccepting } from './expiry.ts';
import { askOptionFor, hasRoomToReturn } from './options.ts';
import { reorderPickups } from './riders.ts';

const NOW = Date.parse('2027-01-10T04:00Z');
const RIDERS = ['a', 'b', 'c', 'd', 'e'];
const SEEDED = { seed: 4, numRuns: 300 };

const person = (id) => ({
  id,
  displayName: id,
  gender: 'female',
  circleIds: [],
  blockedIds: [],
  trustedByIds: id === 'e' ? ['driver'] : [],
});

// The first two clash, and the third is an onward leg.
const TRIPS = [60, 80, 150].map((minutes, index) => ({
  id: `trip${index}`,
  driverId: 'driver',
  departAt: NOW + minutes * MINUTE,
  seats: 3,
  seatsTaken: 0,
  fuelCost: 120,
  circleIds: [],
  womenOnly: false,
  status: 'scheduled',
  reason: null,
  startedAt: null,
  endedAt: null,
}));

const allRequests = (ledger) =>
  TRIPS.flatMap(({ id }) => ledger.requestsOn(id));
const stateOf = (ledger) => ({
  trips: ledger.trips(),
  requests: allRequests(ledger),
});

let idsUsed = 0;
function open(state = { trips: TRIPS, requests: [] }) {
  const people = ['driver', ...RIDERS].map(person);
  return new Ledger({ people, ...state }, NOW, () =>
    String(++idsUsed).padStart(9, '0'),
  );
}

const asking = fc.record({
  action: fc.constant('ask'),
  rider: fc.constantFrom(...RIDERS),
  tripId: fc.constantFrom(...TRIPS.map(({ id }) => id)),
  seats: fc.constantFrom(1, 1, 2, 3),
});
const deciding = fc.record({
  action: fc.constantFrom('accept', 'accept', 'decline', 'reopen', 'cancel'),
  nth: fc.nat(),
  byRider: fc.constantFrom(false, false, true),
});
const anyStep = fc.oneof(asking, deciding);
const histories = fc.array(anyStep, {
  minLength: 5,
  maxLength: 40,
  size: 'max',
});

/** Gives the refusal, if there is one. */
function take(ledger, step) {
  if (step.action === 'ask') {
    return refusalOf(() => askForSeats(ledger, step.rider, step.tripId, step));
  }
  const requests = allRequests(ledger);
  const request = requests[step.nth % requests.length];
  if (!request) return { code: 'not_found' };
  const actor = step.byRider ? request.passengerId : 'driver';
  return refusalOf(() => REQUEST_RULES[step.action](ledger, actor, request.id));
}

/** A fresh ledger over what the steps left. */
function after(steps) {
  const ledger = open();
  for (const step of steps) take(ledger, step);
  return open(stateOf(ledger));
}

const pendingIn = (ledger) =>
  allRequests(ledger).filter(({ status }) => status === 'pending');

describe('after any run of requests and decisions', () => {
  it('seats add up, and no rider is booked twice', () =>
    fc.assert(
      fc.property(histories, (steps) => {
        const ledger = after(steps);
        for (const trip of ledger.trips()) {
          const requests = ledger.requestsOn(trip.id);
          const held = requests.filter(holdsSeat);
          expect(trip.seatsTaken).toBe(
            held.reduce((sum, { seats }) => sum + seats, 0),
          );
          expect(trip.seatsTaken).toBeLessThanOrEqual(trip.seats);
          expect(new Set(held.map((r) => r.pickupOrder)).size).toBe(
            held.length,
          );
          const openRiders = requests
            .filter(isOpenRequest)
            .map((r) => r.passengerId);
          expect(new Set(openRiders).size).toBe(openRiders.length);
          if (trip.seatsTaken === trip.seats)
            expect(openRiders).toHaveLength(held.length);
        }
        for (const seat of allRequests(ledger).filter(holdsSeat)) {
          const clashing = ledger
            .requestsBy(seat.passengerId)
            .filter(isOpenRequest)
            .filter(
              ({ departAt }) =>
                Math.abs(departAt - seat.departAt) < SEAT_CLASH_SPAN,
            );
          expect(clashing).toEqual([seat]);
        }
      }),
      SEEDED,
    ));

  it('a refusal changes nothing, and neither does a repeated decision', () =>
    fc.assert(
      fc.property(histories, anyStep, (steps, step) => {
        let ledger = after(steps);
        if (!take(ledger, step)) {
          if (step.action === 'ask') return;
          ledger = open(stateOf(ledger));
          expect(take(ledger, step)).toBeUndefined();
        }
        expect(ledger.changes()).toMatchObject({
          trips: [],
          requests: [],
          notices: [],
        });
      }),
      SEEDED,
    ));

  it('deciding in bulk is deciding one by one, accepts first', () =>
    fc.assert(
      fc.property(
        histories,
        fc.array(fc.boolean(), { minLength: 40 }),
        (steps, choices) => {
          const bulk = after(steps);
          const single = open(stateOf(bulk));
          const ids = allRequests(bulk).map(({ id }) => id);
          const accept = ids.filter((_, index) => choices[index]);
          const decline = ids.filter((_, index) => !choices[index]);
          const decide = (action) => (id) => ({
            id,
            code: refusalOf(() => REQUEST_RULES[action](single, 'driver', id))
              ?.code,
          });
          expect(decideMany(bulk, 'driver', { decline, accept })).toMatchObject(
            [
              ...accept.map(decide('accept')),
              ...decline.map(decide('decline')),
            ],
          );
          expect(stateOf(bulk)).toEqual(stateOf(single));
        },
      ),
      SEEDED,
    ));

  it('the warning names exactly the requests that accepting expires', () =>
    fc.assert(
      fc.property(
        fc.array(asking, { maxLength: 15, size: 'max' }),
        fc.array(fc.boolean(), { minLength: 15 }),
        (steps, choices) => {
          const ledger = after(steps);
          const pending = pendingIn(ledger).map((request) =>
            presentRequest(
              {
                request,
                trip: ledger.trip(request.tripId),
                passenger: ledger.person(request.passengerId),
              },
              'driver',
              NOW,
            ),
          );
          const chosen = pending.filter((_, index) => choices[index]);
          const foreseen = expiredByAccepting(chosen, pending);
          decideMany(ledger, 'driver', { accept: chosen.map(({ id }) => id) });
          expect(foreseen).toEqual(
            pending.filter(
              ({ id }) => ledger.request(id).reason === 'trip_full',
            ),
          );
        },
      ),
      SEEDED,
    ));

  it('reordering puts the listed riders first and loses none', () =>
    fc.assert(
      fc.property(histories, fc.nat(4), (steps, leftOut) => {
        const ledger = after(steps);
        const order = () =>
          ledger
            .requestsOn('trip2')
            .filter(holdsSeat)
            .sort((a, b) => a.pickupOrder - b.pickupOrder)
            .map(({ id }) => id);
        const before = order();
        const listed = ledger
          .requestsOn('trip2')
          .map(({ id }) => id)
          .reverse()
          .slice(leftOut);
        reorderPickups(ledger, 'driver', 'trip2', listed);
        expect(order()).toEqual([
          ...listed.filter((id) => before.includes(id)),
          ...before.filter((id) => !listed.includes(id)),
        ]);
      }),
      SEEDED,
    ));
});

describe('what a rider is offered', () => {
  const trip = {
    status: 'scheduled',
    departAt: '2027-01-10T05:30Z',
    seats: 3,
    seatsTaken: 2,
  };
  const closed = (reason, seats = 1) => ({
    myRequest: { status: 'cancelled', reason, seats },
  });

  it.each([
    ['ask', {}],
    ['asked', { myRequest: { status: 'pending' } }],
    ['again', closed('trip_full')],
    ['ask', closed('trip_full', 2)],
    ['full', { seatsTaken: 3, ...closed('trip_full') }],
    ['closed', { ...closed('declined'), mayAskAgain: false }],
    ['closed', { status: 'active' }],
    ['closed', { departAt: '2027-01-10T04:00Z' }],
  ])('is %s for %j', (option, change) => {
    expect(askOptionFor({ ...trip, ...change }, NOW)).toBe(option);
  });

  it('includes the ride back only where that leg has room', () => {
    const offer = {
      returnLeg: {
        dayShift: 1,
        weekdays: [0, 1, 2],
        freeByWeekday: [2, 1, 0, 0, 0, 0, 0],
      },
    };
    expect(hasRoomToReturn(offer, [6, 0, 4], 1)).toBe(true);
    expect(hasRoomToReturn(offer, [6, 0], 2)).toBe(false);
    expect(hasRoomToReturn(offer, [1], 1)).toBe(false);
    expect(hasRoomToReturn(offer, [4], 1)).toBe(false);
    expect(hasRoomToReturn({}, [0], 1)).toBe(false);
  });
});
