import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import {
  CommuteWorld,
  DRIVER,
  OFFER,
  RIDERS,
} from '../../test/commute-world.ts';
import {
  actOnStandingSeat,
  addDays,
  askForStandingSeat,
  editSchedule,
  publishSchedule,
  skipDates,
  toInstant,
} from '../index.ts';

const TODAY = '2027-01-10';
const [RIDER] = RIDERS;
const WORK_WEEK = [0, 1, 2, 3, 4];

const weekdays = fc.subarray(WORK_WEEK, { minLength: 1 });
const range = fc.tuple(fc.nat(14), fc.nat(9)).map(([start, length]) => ({
  from: addDays(TODAY, start),
  to: addDays(TODAY, start + length),
}));
const edit = fc.record(
  {
    departTime: fc.constant('07:15'),
    weekdayTimes: fc.constant({ 4: '06:30' }),
    overrides: range.map((dates) => [{ ...dates, departTime: '09:00' }]),
    pairedOverrides: range.map((dates) => [{ ...dates, departTime: '15:00' }]),
    weekdays,
    endDate: fc.nat(20).map((days) => addDays(TODAY, days)),
    fuelCost: fc.constantFrom(100, 150),
  },
  { requiredKeys: [] },
);
const act = fc.oneof(
  edit.map((input) => ({ rule: editSchedule, input })),
  range.map((input) => ({ rule: skipDates, input })),
  fc.constant({ rule: editSchedule, input: { active: false } }),
);

function commuteWithRegular(seat) {
  const world = new CommuteWorld(toInstant(`${TODAY}T06:00`));
  const { id } = world.run((book) =>
    publishSchedule(book, DRIVER, {
      ...OFFER,
      departTime: '07:00',
      returnTime: '17:00',
      weekdays: WORK_WEEK,
      endDate: '2027-03-31',
    }),
  ).result.schedule;
  world.run((book) =>
    actOnStandingSeat(
      book,
      DRIVER,
      askForStandingSeat(book, RIDER, id, { seats: 1, ...seat }).id,
      'accept',
    ),
  );
  return { world, id };
}

it('tells a regular of one act in one notice, which is true of each day that they had booked', async () => {
  const seen = { moved: 0, cancelled: 0, kept: 0 };
  await fc.assert(
    fc.property(
      fc.record({ weekdays, withReturn: fc.boolean() }),
      act,
      fc.boolean(),
      fc.constantFrom(0, 1, 2),
      (seat, { rule, input }, bothLegs, aligned) => {
        const { world, id } = commuteWithRegular(seat);
        const booked = [...world.trips.values()].filter(
          ({ seatsTaken }) => seatsTaken,
        );
        const change = (alignTripIds?) => (book) =>
          rule(book, DRIVER, id, { ...input, bothLegs, alignTripIds });
        // None, all, or every other one.
        const tripIds = world
          .preview(change())
          .result.effect.kept.filter(
            ({ align }, index) => align !== 'none' && index % aligned === 0,
          )
          .map(({ tripId }) => tripId);
        const { notices, result } = world.run(change(tripIds));

        expect(notices.length).toBeLessThanOrEqual(1);
        const [{ kind, details } = { details: {} }] = notices;
        const isDayOff =
          kind === 'trip_cancelled' || details.reason === 'day_skipped';
        const off = [
          ...(details.cancelledDates ?? []),
          ...(isDayOff ? (details.dates ?? [details.localDate]) : []),
        ];
        const kept = result.effect.kept.filter(({ differences }) =>
          differences.some((name) => name !== 'cost'),
        );
        for (const { id: tripId, localDate, localTime } of booked) {
          const trip = world.trips.get(tripId);
          if (trip.status === 'cancelled') {
            expect(off).toContain(localDate);
            seen.cancelled++;
          } else if (trip.localTime !== localTime) {
            expect(details.changes).toContain('time');
            const told =
              trip.scheduleId === details.scheduleId
                ? details
                : details.otherLeg;
            expect(told.localTime ?? trip.localTime).toBe(trip.localTime);
            expect(told.dates ?? [localDate]).toContain(localDate);
            seen.moved++;
          } else if (
            kind &&
            kind !== 'trip_cancelled' &&
            kept.some((each) => each.tripId === tripId)
          ) {
            expect(details.keptDates).toContain(localDate);
            seen.kept++;
          }
        }
        for (const date of details.keptDates ?? []) {
          expect(kept.map(({ localDate }) => localDate)).toContain(date);
        }
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});

it('tells apart a booked trip that catches up on an earlier edit', () => {
  const { world, id } = commuteWithRegular({ weekdays: [1] });
  const edit = (patch) =>
    world.run((book) => editSchedule(book, DRIVER, id, patch));
  const { kept } = edit({ departTime: '07:15' }).result.effect;
  const { notices } = edit({
    notes: 'No smoking',
    alignTripIds: [kept[0].tripId],
  });
  expect(notices).toMatchObject([
    {
      kind: 'trip_changed',
      details: { localDate: '2027-01-11', localTime: '07:15' },
    },
    {
      kind: 'schedule_changed',
      details: { changes: undefined, keptDates: undefined },
    },
  ]);
});
