import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { toCairo, toInstant } from '../core/cairo-time.ts';
import { HOUR, MINUTE } from '../core/calendar.ts';
import { routeBetween } from '../core/point.ts';
import {
  countRides,
  nextHalfHour,
  nextUsualDeparture,
  plannedTripOn,
  spansToCount,
  suitsUsualTimes,
  usualTimesNear,
  wayBackTime,
} from './index.ts';

const [from, to] = [30, 30.2].map((lat) => ({ lat, lng: 31, address: '' }));
const ROUTE = {
  id: 'r',
  userId: 'me',
  from,
  to,
  usualTime: '07:30',
  weekdays: [],
};
const clock = (time: string) => toCairo(toInstant(`2027-01-${time}`));
const tripAt = (departAt: number, more = {}) => ({
  id: String(departAt),
  ...routeBetween(from, to),
  ...toCairo(departAt),
  departAt,
  driverId: 'driver',
  status: 'scheduled',
  seats: 3,
  seatsTaken: 0,
  ...more,
});
const trip = (time: string, more?) =>
  tripAt(toInstant(`2027-01-${time}`), more);

it.each([
  ['2027-01-10', '07:29', [0, 4], '2027-01-10'],
  ['2027-01-10', '07:30', [0, 4], '2027-01-14'],
  ['2027-01-10', '09:00', [0], '2027-01-17'],
  ['2027-12-31', '23:00', [], '2028-01-01'],
])(
  'on %s at %s, next leaves at 07:30 of days %j on %s',
  (localDate, localTime, weekdays, next) => {
    expect(
      nextUsualDeparture(
        { usualTime: '07:30', weekdays },
        { localDate, localTime },
      ),
    ).toEqual({ localDate: next, localTime: '07:30' });
  },
);

it.each([
  ['07:30', [0], '10T07:00', true],
  ['07:30', [0], '10T08:00', true],
  ['07:30', [0], '10T06:59', false],
  ['07:30', [0], '10T08:01', false],
  ['07:30', [0], '11T07:30', false],
  ['23:50', [6], '10T00:10', true],
  ['23:50', [0], '10T00:10', false],
  [null, [6], '10T00:10', false],
  [null, [], '10T00:10', true],
])(
  'a route at %s on days %j, for a trip on %s: %s',
  (usualTime, weekdays, time, suits) => {
    expect(suitsUsualTimes({ usualTime, weekdays }, clock(time))).toBe(suits);
  },
);

it('splits the usual times near a trip at midnight', () => {
  expect(usualTimesNear(clock('10T00:10'))).toEqual([
    { earliest: '23:40', latest: '23:59' },
    { earliest: '00:00', latest: '00:40' },
  ]);
});

it('starts a search at the next half hour', () => {
  expect(
    ['10T06:00', '10T06:29', '10T23:45'].map(clock).map(nextHalfHour),
  ).toEqual(['10T06:30', '10T06:30', '11T00:00'].map(clock));
});

it('guesses the way back for the other end of the day', () => {
  expect(
    ['08:15', '18:00', undefined].map((usualTime) =>
      wayBackTime({ usualTime, weekdays: [] }),
    ),
  ).toEqual(['17:00', '07:30', null]);
});

describe('a route’s count', () => {
  it('stays on today while a late ride is still to leave', () => {
    const trips = ['10T07:50', '11T07:30', '11T07:45'].map((time) =>
      trip(time),
    );
    const at = (time) => countRides(ROUTE, trips, toInstant(`2027-01-${time}`));
    expect(at('10T07:40')).toMatchObject({
      departure: clock('10T07:30'),
      count: 1,
    });
    expect(at('10T07:50')).toMatchObject({
      departure: clock('11T07:30'),
      count: 2,
    });
  });

  it('needs no trip outside its spans, across the clock change too', async () => {
    const start = toInstant('2027-04-20T00:00');
    // Near midnight, where one day's rides reach into the next.
    const instant = (days: number) =>
      fc
        .tuple(fc.nat(days), fc.integer({ min: -100, max: 40 }))
        .map(([day, minutes]) => start + day * 24 * HOUR + minutes * MINUTE);
    await fc.assert(
      fc.property(
        fc.constantFrom(undefined, '23:45', '00:15'),
        fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 2 }),
        instant(12),
        fc.array(instant(30), { minLength: 40, maxLength: 80 }),
        (usualTime, weekdays, now, times) => {
          const route = { ...ROUTE, usualTime, weekdays };
          const trips = times.map((at) => tripAt(at));
          const spans = spansToCount(route, now);
          const inSpans = trips.filter(({ departAt }) =>
            spans.some(
              ([first, last]) => first <= departAt && departAt <= last,
            ),
          );
          expect(countRides(route, inSpans, now)).toEqual(
            countRides(route, trips, now),
          );
        },
      ),
      { seed: 7, numRuns: 200 },
    );
  });
});

const asked = (status) => ({ myRequest: { status } });
it.each([
  ['a seat near its time', trip('10T07:45', asked('accepted')), true],
  ['a declined request', trip('10T07:45', asked('declined')), false],
  ['a cancelled trip', trip('10T07:30', { status: 'cancelled' }), false],
  ['the way back', trip('10T07:30', routeBetween(to, from)), false],
  ['a one-off later that day', trip('10T14:00', asked('pending')), false],
  [
    'a seat at Ramadan hours',
    trip('10T09:00', { scheduleId: 's', ...asked('accepted') }),
    true,
  ],
  [
    'a seat on another day',
    trip('11T07:30', { scheduleId: 's', ...asked('accepted') }),
    false,
  ],
  [
    'an own schedule that skips the day',
    trip('12T07:30', { scheduleId: 's', driverId: 'me' }),
    true,
  ],
])('whether %s covers a route’s departure', (_, own, covers) => {
  expect(plannedTripOn(ROUTE, clock('10T07:30'), [own])).toBe(
    covers ? own : undefined,
  );
});
