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
  alignSchedule,
  askForSeats,
  askForStandingSeat,
  asPreview,
  cancelTripAndSkipDate,
  datesIn,
  editSchedule,
  editTrip,
  fromCairo,
  holdsSeat,
  HOUR,
  keptTrips,
  publishSchedule,
  REQUEST_RULES,
  restoreDates,
  skipDates,
  toCairo,
  toInstant,
  topUpSchedules,
  weekdayOf,
} from '../index.ts';

// 00:30 is skipped on 30 April 2027, and 23:30 occurs twice on 28 October.
const time = fc.constantFrom('00:30', '07:00', '07:20', '17:00', '23:30');
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 2 });
const days = fc.nat(20);
const pick = fc.nat(1000);
const rider = fc.constantFrom(...RIDERS);
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), leg: fc.nat(1), ...fields });
const settings = fc.record(
  {
    departTime: time,
    weekdays,
    weekdayTimes: fc.record({ 4: time, 5: time }, { requiredKeys: [] }),
    seats: fc.integer({ min: 1, max: 3 }),
    fuelCost: fc.constantFrom(100, 120, 150),
  },
  { requiredKeys: [] },
);
const steps = fc.array(
  fc.oneof(
    step('edit', { settings, bothLegs: fc.boolean() }),
    step('override', { days, length: fc.nat(9), time }),
    step('end', { days }),
    step('pause', { active: fc.constantFrom(false, true, true) }),
    step('skip', { days, length: fc.nat(4) }),
    step('restore', { days, length: fc.nat(4) }),
    step('align'),
    step('cancelTrip', { pick }),
    step('editTrip', { pick, time }),
    step('book', { pick, rider }),
    step('dropDay', { pick }),
    step('askWeekly', { rider, weekdays, withReturn: fc.boolean() }),
    step('decideWeekly', {
      pick,
      action: fc.constantFrom('confirm', 'confirm', 'cancel'),
    }),
    {
      weight: 2,
      arbitrary: step('wait', {
        hours: fc.oneof(fc.nat(30), fc.nat(30), fc.nat(400)),
      }),
    },
  ),
  { minLength: 30, maxLength: 50 },
);

/** Runs steps on a commute with a return, and keeps its own account of what must hold. */
class Run {
  skipped = [new Set(), new Set()];
  dropped = new Set();

  constructor(start, seen) {
    this.seen = seen;
    this.world = new CommuteWorld(toInstant(start));
    const input = {
      ...OFFER,
      departTime: '07:00',
      returnTime: '23:30',
      weekdays: [0, 1, 2, 3, 4, 5],
      endDate: addDays(this.today, 200),
    };
    const { schedule } = this.world.run((book) =>
      publishSchedule(book, DRIVER, input),
    ).result;
    this.ids = [schedule.id, schedule.pairedScheduleId];
  }

  get today() {
    return toCairo(this.world.now).localDate;
  }

  range({ days, length }) {
    return {
      from: addDays(this.today, days),
      to: addDays(this.today, days + length),
    };
  }

  comingTrip({ leg, pick }) {
    const trips = this.world.open().comingTripsOf(this.ids[leg]);
    return trips[pick % trips.length];
  }

  change(rule, { mayTouchBooked = false } = {}) {
    const preview = this.world.preview(rule);
    const outcome = this.world.run(rule);
    expect(outcome.refused).toBe(preview.refused);
    if (outcome.refused) return false;
    const { effect } = outcome.result;
    expect(asPreview(effect)).toEqual(asPreview(preview.result.effect));

    const idsOf = (list) => list.map(({ tripId }) => tripId).sort();
    const written = (test) =>
      outcome.tripsWritten
        .filter(test)
        .map(({ after }) => after.id)
        .sort();
    expect(idsOf(effect.created)).toEqual(written(({ before }) => !before));
    expect(idsOf(effect.cancelled)).toEqual(
      written(({ after }) => after.reason === 'schedule_changed'),
    );
    for (const { before, after } of outcome.tripsWritten) {
      if (!before?.seatsTaken || after.reason === 'not_started') continue;
      expect(after.fuelCost).toBeLessThanOrEqual(before.fuelCost);
      // A regular may still take one of its free seats.
      if (!mayTouchBooked)
        expect({ ...after, seatsTaken: 0 }).toEqual({
          ...before,
          seatsTaken: 0,
        });
    }
    const aboutSeats = outcome.notices
      .filter(({ tripId }) => !tripId)
      .map(({ details }) => details.standingSeatId);
    expect(aboutSeats).toEqual([...new Set(aboutSeats)]);
    this.seen.kept += effect.kept.filter(({ riders }) => riders.length).length;
    return true;
  }

  patch(leg, patch) {
    this.change((book) => editSchedule(book, DRIVER, this.ids[leg], patch));
  }

  edit = ({ leg, settings, bothLegs }) =>
    this.patch(leg, { ...settings, bothLegs });
  override = (s) =>
    this.patch(s.leg, {
      overrides: [{ ...this.range(s), departTime: s.time }],
    });
  end = ({ leg, days }) =>
    this.patch(leg, { endDate: addDays(this.today, days * 3) });
  pause = ({ leg, active }) => this.patch(leg, { active });

  skip(s) {
    this.change((book) =>
      skipDates(book, DRIVER, this.ids[s.leg], this.range(s)),
    );
    for (const date of datesIn(this.range(s))) this.skipped[s.leg].add(date);
  }

  restore(s) {
    for (const date of datesIn(this.range(s))) this.skipped[s.leg].delete(date);
    this.change((book) =>
      restoreDates(book, DRIVER, this.ids[s.leg], this.range(s)),
    );
  }

  align({ leg }) {
    const book = this.world.open();
    const tripIds = keptTrips(book, [book.schedule(this.ids[leg])])
      .filter(({ align }) => align !== 'none')
      .map(({ tripId }) => tripId);
    const rule = (book) => alignSchedule(book, DRIVER, this.ids[leg], tripIds);
    if (this.change(rule, { mayTouchBooked: true }))
      this.seen.aligned += tripIds.length;
  }

  cancelTrip(s) {
    const trip = this.comingTrip(s);
    if (!trip) return;
    this.world.run((book) => cancelTripAndSkipDate(book, DRIVER, trip.id));
    this.skipped[s.leg].add(trip.localDate);
  }

  editTrip(s) {
    const trip = this.comingTrip(s);
    if (!trip) return;
    const departAt = `${trip.localDate}T${s.time}`;
    this.world.run(({ ledger, vehicles }) =>
      editTrip(ledger, DRIVER, trip.id, { departAt }, vehicles[0]),
    );
  }

  book(s) {
    const trip = this.comingTrip(s);
    if (!trip) return;
    this.world.run(({ ledger }) =>
      REQUEST_RULES.accept(
        ledger,
        DRIVER,
        askForSeats(ledger, s.rider, trip.id, { seats: 1 }).id,
      ),
    );
  }

  dropDay(s) {
    const trip = this.comingTrip(s);
    const request =
      trip && this.world.open().ledger.requestsOn(trip.id).find(holdsSeat);
    if (!request) return;
    this.world.run(({ ledger }) =>
      REQUEST_RULES.cancel(ledger, request.passengerId, request.id),
    );
    this.dropped.add(
      [request.standingSeatId, trip.scheduleId, trip.localDate].join(),
    );
  }

  askWeekly({ leg, rider, weekdays, withReturn }) {
    const offered = this.world.schedules.get(this.ids[leg]).weekdays;
    const input = {
      seats: 1,
      weekdays: offered.filter(
        (day, index) => index === 0 || weekdays.includes(day),
      ),
      withReturn,
    };
    this.world.run((book) =>
      actOnStandingSeat(
        book,
        DRIVER,
        askForStandingSeat(book, rider, this.ids[leg], input).id,
        'accept',
      ),
    );
  }

  decideWeekly({ pick, action }) {
    const seat = [...this.world.seats.values()][pick % this.world.seats.size];
    if (seat)
      this.world.run((book) =>
        actOnStandingSeat(book, seat.passengerId, seat.id, action),
      );
  }

  wait({ hours }) {
    this.world.now += hours * HOUR;
    this.world.run(topUpSchedules);
    const again = this.world.run(topUpSchedules);
    expect([again.tripsWritten, again.requestsWritten, again.notices]).toEqual([
      [],
      [],
      [],
    ]);
  }

  /** The time that a date should have, worked out apart from the planner. */
  dueAt(leg, date) {
    const s = this.world.schedules.get(this.ids[leg]);
    const day = weekdayOf(date);
    const runs =
      s.active &&
      s.weekdays.includes(day) &&
      date <= s.endDate &&
      !this.skipped[leg].has(date);
    const override = s.overrides.find(
      ({ from, to }) => from <= date && date <= to,
    );
    return runs
      ? fromCairo(
          date,
          override?.departTime ?? s.weekdayTimes[day] ?? s.departTime,
        )
      : 0;
  }

  /** What is wrong, in words. */
  faults(before) {
    const { world } = this;
    const book = world.open();
    const faults = [];
    const check = (holds, fault) => holds || faults.push(fault);
    for (const [leg, id] of this.ids.entries()) {
      const live = [...world.trips.values()].filter(
        (trip) => trip.scheduleId === id && trip.status !== 'cancelled',
      );
      const dates = live.map(({ localDate }) => localDate);
      check(new Set(dates).size === dates.length, 'two live trips on one date');
      for (const trip of live.filter(({ id }) => !before.trips.has(id))) {
        check(
          trip.departAt === this.dueAt(leg, trip.localDate),
          `${trip.localDate} is skipped, off or at the wrong time`,
        );
        check(
          trip.departAt > world.now &&
            trip.localDate <= addDays(this.today, 13),
          `${trip.localDate} is outside the horizon`,
        );
        if (['2027-04-30', '2027-10-28'].includes(trip.localDate))
          this.seen.clockChanges++;
      }
      for (const date of datesIn({
        from: addDays(this.today, 1),
        to: addDays(this.today, 13),
      })) {
        check(
          !this.dueAt(leg, date) || dates.includes(date),
          `${date} has no trip`,
        );
      }
      for (const trip of book.comingTripsOf(id)) {
        const held = book.ledger.requestsOn(trip.id).filter(holdsSeat);
        check(
          trip.seatsTaken === held.length && held.length <= trip.seats,
          `${trip.localDate} miscounts its seats`,
        );
        for (const { standingSeatId } of held.filter(
          (r) => r.standingSeatId && !before.requests.has(r.id),
        )) {
          const { agreed } = world.seats
            .get(standingSeatId)
            .legs.find(({ scheduleId }) => scheduleId === id);
          check(
            !this.dropped.has([standingSeatId, id, trip.localDate].join()),
            `${trip.localDate} was dropped, and is booked again`,
          );
          check(
            trip.fuelCost <= agreed.fuelCost,
            `${trip.localDate} is booked at a cost that was not agreed`,
          );
          this.seen.standingDays++;
        }
      }
    }
    return faults;
  }
}

it.each(['2027-04-08T06:00', '2027-10-06T06:00'])(
  'survives random edits, skips, bookings, pauses and clock jumps from %s',
  async (start) => {
    const seen = { kept: 0, aligned: 0, standingDays: 0, clockChanges: 0 };
    await fc.assert(
      fc.property(steps, (list) => {
        const run = new Run(start, seen);
        for (const each of list) {
          const { trips, requests } = run.world;
          const before = {
            trips: new Set(trips.keys()),
            requests: new Set(requests.keys()),
          };
          run[each.kind](each);
          expect(run.faults(before)).toEqual([]);
        }
      }),
      { seed: 2027, numRuns: 60 },
    );
    // The runs must reach the cases that matter, or they prove nothing.
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
  },
  120_000,
);
