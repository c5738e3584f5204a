import { describe, expect, it } from '@jest/globals';
import {
  CommuteWorld,
  DRIVER,
  OFFER,
  RIDERS,
} from '../../test/commute-world.ts';
import { HOUR, MINUTE } from '../core/calendar.ts';
import { askForSeats } from '../requests/ask.ts';
import { REQUEST_RULES } from '../requests/decide.ts';
import { publishTrip } from './offer.ts';
import { outdatedNotices } from './outdated.ts';
import { endTrip, recordDeadlines, startTrip } from './run-trip.ts';
import { scopeOf, shareFor } from './standpoint.ts';

const NOW = Date.parse('2027-01-10T05:00Z');

describe('the tab of My Trips', () => {
  it.each([
    // The trip, the reader's request if they are not its driver, and the tab before and after departure.
    ['scheduled', undefined, 'upcoming', 'upcoming'],
    ['scheduled', 'accepted', 'upcoming', 'upcoming'],
    ['scheduled', 'declined', 'upcoming', 'past'],
    ['cancelled', undefined, 'upcoming', 'past'],
    ['cancelled', 'cancelled', 'upcoming', 'past'],
    ['active', undefined, 'active', 'active'],
    ['active', 'pickedUp', 'active', 'active'],
    ['active', 'pending', 'past', 'past'],
    ['completed', 'pickedUp', 'past', 'past'],
    ['completed', 'expired', 'past', 'past'],
  ])(
    'for a trip %s and a request %s is %s, then %s',
    (status, asked, ...tabs) => {
      const trip = {
        status,
        departAt: '2027-01-10T05:00Z',
        myRequest: asked && { status: asked },
      };
      expect([scopeOf(trip, NOW - 1), scopeOf(trip, NOW)]).toEqual(tabs);
    },
  );
});

it('shows the share with the reader in the car, unless there is no room for them', () => {
  const trip = {
    driverId: DRIVER,
    seats: 2,
    seatsTaken: 1,
    costShare: 60,
    costShareIfJoined: 40,
  };
  expect([
    shareFor(trip, DRIVER),
    shareFor({ ...trip, myRequest: { status: 'accepted' } }, 'mona'),
    shareFor({ ...trip, myRequest: { status: 'pending' } }, 'mona'),
    shareFor({ ...trip, seats: 1 }, 'mona'),
  ]).toEqual([60, 60, 40, 60]);
});

describe('outdated notices', () => {
  /** Two riders are seated, and a third waits. */
  function startedTrip() {
    const world = new CommuteWorld(NOW);
    const { result } = world.run(({ ledger }) => {
      const input = { ...OFFER, seats: 3, departAt: '2027-01-10T07:30' };
      const { id } = publishTrip(ledger, DRIVER, input, {
        id: 'car',
        ownerId: DRIVER,
        seats: 4,
      });
      const requests = RIDERS.slice(0, 3).map(
        (rider) => askForSeats(ledger, rider, id, { seats: 1 }).id,
      );
      for (const request of requests.slice(0, 2))
        REQUEST_RULES.accept(ledger, DRIVER, request);
      startTrip(ledger, DRIVER, id);
      return { id, requests };
    });
    const outdatedBy = (rule, later = MINUTE) => {
      world.now = NOW + later;
      const { ledger } = world.open();
      rule(ledger);
      return outdatedNotices(ledger);
    };
    const startOf = (index) => ({
      userId: RIDERS[index],
      kind: 'trip_started',
      about: { requestId: result.requests[index] },
      since: NOW,
    });
    const asking = {
      userId: DRIVER,
      kind: 'request_received',
      about: { requestId: result.requests[2] },
      since: NOW,
    };
    return { ...result, outdatedBy, startOf, asking };
  }

  it('include a trip’s start once the driver or the deadline ends it', () => {
    const { id, outdatedBy, startOf, asking } = startedTrip();
    const all = [asking, startOf(0), startOf(1)];
    expect(outdatedBy((ledger) => endTrip(ledger, DRIVER, id))).toEqual(all);
    expect(
      outdatedBy((ledger) => recordDeadlines(ledger, id), 6 * HOUR),
    ).toEqual(all);
  });

  it('include it for a rider who loses their seat, but not for one picked up', () => {
    const { requests, outdatedBy, startOf } = startedTrip();
    const { cancel, pickup } = REQUEST_RULES;
    expect(outdatedBy((ledger) => cancel(ledger, DRIVER, requests[1]))).toEqual(
      [startOf(1)],
    );
    expect(outdatedBy((ledger) => pickup(ledger, DRIVER, requests[0]))).toEqual(
      [],
    );
  });

  it.each([
    ['accept', DRIVER],
    ['decline', DRIVER],
    ['cancel', RIDERS[2]],
  ])('include a request’s arrival after its %s', (action, by) => {
    const { requests, outdatedBy, asking } = startedTrip();
    expect(
      outdatedBy((ledger) => REQUEST_RULES[action](ledger, by, requests[2])),
    ).toEqual([asking]);
  });
});
