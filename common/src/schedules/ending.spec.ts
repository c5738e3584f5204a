import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { CommuteWorld, DRIVER, OFFER } from '../../test/commute-world.ts';
import {
  addDays,
  daysBetween,
  editSchedule,
  publishSchedule,
  remindOfEnds,
  toInstant,
} from '../index.ts';

const START = '2027-01-10';

function commute(days, returnTime) {
  const world = new CommuteWorld(toInstant(`${START}T06:00`));
  const { schedule } = world.run((book) =>
    publishSchedule(book, DRIVER, {
      ...OFFER,
      departTime: '07:00',
      returnTime,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      endDate: addDays(START, days),
    }),
  ).result;
  return {
    ids: [schedule.id, schedule.pairedScheduleId],
    edit: (id, patch) =>
      world.run((book) => editSchedule(book, DRIVER, id, patch)),
    /** Runs the job on that day, a leg at a time in either order. Gives each reminder's leg and days of notice. */
    remindOn(day, isReversed = false) {
      const today = addDays(START, day);
      world.now = toInstant(`${today}T09:00`);
      const ids = [...world.schedules.keys()];
      return (isReversed ? ids.reverse() : ids).flatMap((id) => {
        const leg = world.schedules.get(id);
        const { settledIds, notices } = remindOfEnds(
          [leg],
          [...world.schedules.values()],
          today,
        );
        if (settledIds.length)
          world.schedules.set(id, { ...leg, remindedOf: leg.endDate });
        return notices.map(({ userId, details }) => {
          expect(userId).toBe(DRIVER);
          return [details.scheduleId, daysBetween(today, details.localDate)];
        });
      });
    },
  };
}

it('reminds once for each end, on the first run in its last week, however the job is run', () =>
  fc.assert(
    fc.property(
      fc.record({
        days: fc.integer({ min: 8, max: 25 }),
        returnTime: fc.constantFrom('17:00', '05:00'),
        ownEnd: fc.constantFrom(0, 0, 2, 9),
        paused: fc.constantFrom(undefined, undefined, 0, 1),
        runs: fc.array(fc.tuple(fc.nat(36), fc.boolean()), {
          minLength: 5,
          maxLength: 30,
        }),
      }),
      ({ days, returnTime, ownEnd, paused, runs }) => {
        const { ids, edit, remindOn } = commute(days, returnTime);
        const ends = [days, days + Number(returnTime === '05:00') + ownEnd];
        edit(ids[1], { endDate: addDays(START, ends[1]) });
        if (paused !== undefined) edit(ids[paused], { active: false });
        runs.sort(([a], [b]) => a - b);

        const [out, back] = ends.map((end, leg) => {
          const run = runs.find(([day]) => end - 7 <= day && day <= end);
          return run && leg !== paused ? [[ids[leg], end - run[0]]] : [];
        });
        expect(runs.flatMap((run) => remindOn(...run)).sort()).toEqual(
          ownEnd === 0 && out.length ? out : [...out, ...back],
        );
      },
    ),
    { seed: 2027, numRuns: 200 },
  ));

it('reminds of an extended end too, but not of one just chosen less than a week off', () => {
  const { ids, edit, remindOn } = commute(7, '17:00');
  const endOn = (day) =>
    edit(ids[0], { endDate: addDays(START, day), bothLegs: true });
  expect(remindOn(0)).toEqual([[ids[0], 7]]);
  endOn(20);
  expect([remindOn(12), remindOn(13)]).toEqual([[], [[ids[0], 7]]]);
  endOn(19);
  expect(remindOn(14)).toEqual([]);
});
