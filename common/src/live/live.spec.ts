import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { routeBetween } from '../core/point.ts';
import { cutOffsIn } from './access.ts';
import { nextStopFor } from './eta.ts';
import { isPingDue, parsePing } from './ping.ts';

const START = { lat: 30, lng: 31, address: 'Start' };
const north = (metres, address = '') => ({
  lat: START.lat + metres / 111_195,
  lng: START.lng,
  address,
});

describe('parsePing', () => {
  it('gives nothing, or a small ping of finite numbers, for any input', async () => {
    const value = fc.oneof(
      { arbitrary: fc.double({ min: 0, max: 90 }), weight: 6 },
      fc.anything(),
    );
    const raw = fc.record({
      tripId: fc.constant('trip'),
      lat: value,
      lng: value,
      ts: value,
      heading: value,
      speed: value,
      extra: fc.anything(),
    });
    await fc.assert(
      fc.property(fc.oneof(raw, fc.anything()), (input) => {
        const { tripId, ...numbers } = parsePing(input) ?? { tripId: '' };
        expect(typeof tripId).toBe('string');
        expect(numbers).not.toHaveProperty('extra');
        const given = Object.values(numbers).filter(
          (field) => field !== undefined,
        );
        expect(given.every(Number.isFinite)).toBe(true);
      }),
      { seed: 6 },
    );
  });

  it('takes a ping whose heading and speed are unknown', () => {
    const ping = { tripId: 'trip', lat: 30, lng: 31, ts: 5 };
    expect(parsePing({ ...ping, heading: null, speed: -1 })).toEqual(ping);
  });
});

describe('isPingDue', () => {
  const last = { ...START, ts: 100_000 };
  it.each([
    [9999, 49, false],
    [10_000, 0, true],
    [1, 51, true],
    [-60_000, 0, true],
  ])('after %i ms and %i m is %s', (ms, metres, isDue) => {
    const now = last.ts + ms;
    expect(isPingDue({ ...north(metres), ts: now }, last, now)).toBe(isDue);
  });

  it('repeats a resting phone’s old fix, but not that of one lost on the move', () => {
    expect(isPingDue({ ...last, speed: 0 }, last, 200_000)).toBe(true);
    expect(isPingDue({ ...last, speed: 15 }, last, 200_000)).toBe(false);
  });
});

describe('nextStopFor', () => {
  const trip = {
    ...routeBetween(START, north(20_000, 'Work')),
    driverId: 'karim',
  };
  const rider = (id, metres, status = 'accepted') => ({
    passenger: { id },
    pickup: north(metres, id),
    status,
  });
  const next = (userId, riders, car) => {
    const { point, minutes } = nextStopFor(userId, trip, riders, car);
    return [point.address, minutes];
  };
  // 13 m/s with the allowance for streets covers 600 m of straight line a minute.
  const car = { ...START, speed: 13 };

  it('counts the earlier pickups on the way to a rider’s own', () => {
    const riders = [rider('mona', 1800), rider('nour', 600)];
    expect(next('karim', riders, car)).toEqual(['mona', 3]);
    expect(next('nour', riders, car)).toEqual(['nour', 5]);
  });

  it('heads for the destination once nobody waits', () => {
    const riders = [rider('mona', 1800, 'pickedUp')];
    expect(next('karim', riders, car)).toEqual(['Work', 33]);
    expect(next('mona', riders, undefined)).toEqual(['Work', undefined]);
  });

  it('assumes town speed at a red light', () => {
    expect(next('karim', [], { ...START, speed: 0 })).toEqual(['Work', 62]);
  });
});

it('cuts off a whole ended trip and a rider who lost a seat, and nobody else', () => {
  const trip = (id, before, after) => ({
    before: { id, status: before },
    after: { id, status: after },
  });
  const seat = (tripId, passengerId, before, after) => ({
    before: { status: before },
    after: { tripId, passengerId, status: after },
  });
  const changes = {
    trips: [
      trip('ended', 'active', 'completed'),
      trip('running', 'active', 'active'),
      trip('later', 'scheduled', 'cancelled'),
    ],
    requests: [
      seat('running', 'mona', 'accepted', 'cancelled'),
      seat('running', 'nour', 'accepted', 'pickedUp'),
      seat('later', 'hany', 'accepted', 'cancelled'),
    ],
  };
  expect(cutOffsIn(changes)).toEqual([
    { tripId: 'ended' },
    { tripId: 'running', userId: 'mona' },
  ]);
});
