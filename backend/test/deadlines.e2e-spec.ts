// SQL narrows lists by deadlines, and the pure rules show them. No row may be lost between the two.
import { expect, it } from '@jest/globals';
import {
  MINUTE,
  REQUEST_STATUSES,
  REQUEST_TABS,
  requestTabOf,
  scopeOf,
  TRIP_SCOPES,
} from '@carpool/common';
import * as fc from 'fast-check';
import { signUp, signUpDriver } from './support/people.ts';
import { START } from './support/test-server.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

const ACTIONS = [
  'accept',
  'decline',
  'withdraw',
  'start',
  'pickup',
  'end',
  'cancel',
  'jobs',
];
const step = fc.record({
  action: fc.constantFrom(...ACTIONS, 'accept', 'start'),
  trip: fc.nat(2),
  // Multiples of half an hour land exactly on every deadline.
  minutes: fc.constantFrom(0, 0, 30, 30, 60, 180, 360),
});

async function expectListsAgree(driver, rider, tripCount) {
  for (const person of [driver, rider]) {
    const ids = [];
    for (const scope of TRIP_SCOPES) {
      for (const trip of (await person.ok.get('/trips', { scope })).items) {
        expect(scopeOf(trip, server.clock.now())).toBe(scope);
        ids.push(trip.id);
      }
    }
    expect([ids.length, new Set(ids).size]).toEqual([tripCount, tripCount]);
  }
  const statuses = await Promise.all(
    REQUEST_STATUSES.map(async (status) =>
      (await driver.ok.get('/requests', { status })).items.map(
        (request) => request.status === status,
      ),
    ),
  );
  expect(statuses.flat()).toEqual(Array(tripCount).fill(true));

  const { items: requests } = await driver.ok.get('/requests');
  for (const tab of REQUEST_TABS) {
    expect(new Set((await driver.ok.get('/requests', { tab })).items)).toEqual(
      new Set(requests.filter((request) => requestTabOf(request) === tab)),
    );
  }
  const completed = requests.filter(({ trip }) => trip.status === 'completed');
  expect([
    (await driver.ok.get('/me')).tripsCompleted,
    requests[0].passenger.tripsCompleted,
  ]).toEqual([
    completed.length,
    completed.filter(({ status }) => status === 'pickedUp').length,
  ]);
}

it('puts each trip in one tab and each request under one status and tab, and counts completed trips, at any time', async () => {
  await fc.assert(
    fc.property(
      fc.array(step, { minLength: 6, maxLength: 8 }),
      async (steps) => {
        server.clock.set(START);
        const [driver, rider] = [
          await signUpDriver(server),
          await signUp(server),
        ];
        const rides = [];
        for (const time of ['06:30', '07:30', '12:00']) {
          const trip = await driver.publish({ departAt: `2027-01-10T${time}` });
          rides.push({ trip, request: await rider.ask(trip) });
        }
        for (const { action, trip: index, minutes } of steps) {
          const { trip, request } = rides[index];
          if (action === 'jobs') await server.runTimedJobs();
          else if (action === 'withdraw')
            await rider.post(`/requests/${request.id}/cancel`);
          else if (['start', 'end', 'cancel'].includes(action))
            await driver.post(`/trips/${trip.id}/${action}`);
          else await driver.post(`/requests/${request.id}/${action}`);
          server.clock.advance(minutes * MINUTE);
          await expectListsAgree(driver, rider, rides.length);
        }
      },
    ),
    { seed: 6, numRuns: 15, endOnFailure: true },
  );
});
