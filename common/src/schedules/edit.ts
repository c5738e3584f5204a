// A driver's changes to a schedule. None touches a booked trip that it was not asked to align.
import { addDays } from '../core/calendar.ts';
import { givenValues } from '../core/patch.ts';
import { refuseField } from '../problems/refusal.ts';
import { checkOffer, toOffer } from '../trips/offer.ts';
import type { TripRecord } from '../trips/records.ts';
import { cancelTrip } from '../trips/run-trip.ts';
import type { ScheduleBook } from './book.ts';
import {
  checkSkipCount,
  checkSpan,
  checkWithinAYear,
  comingSkips,
} from './check.ts';
import type {
  ChangeOptions,
  SchedulePatch,
  ScheduleSettings,
  SkipInput,
} from './fields.ts';
import type { ScheduleRecord } from './records.ts';
import { type ScheduleResult, settle } from './settle.ts';
import {
  type DateRange,
  scheduleStateOn,
  shiftRange,
  shiftWeekdays,
  withoutRange,
} from './timetable.ts';

type Patch = Partial<ScheduleSettings>;

function patched(
  book: ScheduleBook,
  current: ScheduleRecord,
  patch: Patch,
): ScheduleRecord {
  const next = { ...current, ...givenValues(patch) };
  const { driverId } = current;
  const offer = toOffer(driverId, next);
  // A schedule that makes no trips may outlive its car.
  const mayKeepCopy =
    next.vehicleId === current.vehicleId &&
    scheduleStateOn(next, book.today) !== 'running';
  const copy = { ...current.vehicle, ownerId: driverId, createdAt: 0 };
  const chosen =
    book.vehicles.find(({ id }) => id === next.vehicleId) ??
    (mayKeepCopy ? copy : undefined);
  // The call named no car, so a 404 would read as if the schedule were gone.
  if (!chosen && !patch.vehicleId) refuseField('vehicleId', 'unknown_vehicle');
  return {
    ...current,
    ...offer,
    vehicleId: next.vehicleId,
    vehicle: checkOffer(offer, book.ledger.person(driverId), chosen, current),
    departTime: next.departTime,
    weekdays: [...next.weekdays].sort(),
    weekdayTimes: next.weekdayTimes,
    overrides: next.overrides,
    startDate: next.startDate,
    endDate: next.endDate,
    active: next.active,
  };
}

/** The same change for the other leg: ends swapped, days shifted, times left out. */
function mirrored(patch: Patch, days: number): Patch {
  return {
    ...patch,
    fromLat: patch.toLat,
    fromLng: patch.toLng,
    fromAddress: patch.toAddress,
    toLat: patch.fromLat,
    toLng: patch.fromLng,
    toAddress: patch.fromAddress,
    departTime: undefined,
    weekdayTimes: undefined,
    overrides: undefined,
    weekdays: patch.weekdays && shiftWeekdays(patch.weekdays, days),
    startDate: patch.startDate && addDays(patch.startDate, days),
    endDate: patch.endDate && addDays(patch.endDate, days),
  };
}

/** `change` gets each leg, and the days between the named leg's dates and that one's. */
function changeLegs(
  book: ScheduleBook,
  schedule: ScheduleRecord,
  { bothLegs, alignTripIds }: ChangeOptions,
  change: (leg: ScheduleRecord, days: number) => ScheduleRecord,
): ScheduleResult {
  const first = change(schedule, 0);
  const others = bothLegs ? book.withPair(schedule).slice(1) : [];
  const changed = others.map((leg) => change(leg, schedule.pairedDayShift));
  return settle(book, [first, ...changed], alignTripIds);
}

export function editSchedule(
  book: ScheduleBook,
  driverId: string,
  id: string,
  patch: SchedulePatch,
): ScheduleResult {
  const schedule = book.ownSchedule(driverId, id);
  const { pairedOverrides: overrides } = patch;
  if (overrides && !schedule.pairedScheduleId)
    refuseField('pairedOverrides', 'no_return_leg');
  const bothLegs = patch.bothLegs || overrides !== undefined;
  return changeLegs(book, schedule, { ...patch, bothLegs }, (leg, days) => {
    if (leg === schedule) {
      const next = patched(book, leg, patch);
      checkSpan(next, book.today, leg);
      return next;
    }
    const shared = patch.bothLegs ? mirrored(patch, days) : {};
    const next = patched(book, leg, { ...shared, overrides });
    // An overnight return may end a day past the year that its outbound leg is held to.
    checkSpan(next, book.today, next);
    return next;
  });
}

function changeSkips(
  book: ScheduleBook,
  schedule: ScheduleRecord,
  input: SkipInput,
  change: (skips: DateRange[], range: DateRange) => DateRange[],
): ScheduleResult {
  if (input.to < input.from) refuseField('to', 'ends_before_start');
  return changeLegs(book, schedule, input, (leg, days) => {
    const changed = change(leg.skips, shiftRange(input, days));
    const skips = comingSkips(changed, book.today);
    checkSkipCount(skips, leg.skips);
    return { ...leg, skips };
  });
}

export function skipDates(
  book: ScheduleBook,
  driverId: string,
  id: string,
  input: SkipInput,
): ScheduleResult {
  const schedule = book.ownSchedule(driverId, id);
  if (input.to !== schedule.endDate || input.to < book.today) {
    checkWithinAYear('to', input.to, book.today);
  }
  return changeSkips(book, schedule, input, (skips, add) => [...skips, add]);
}

export function restoreDates(
  book: ScheduleBook,
  driverId: string,
  id: string,
  input: SkipInput,
): ScheduleResult {
  return changeSkips(book, book.ownSchedule(driverId, id), input, withoutRange);
}

/** Moves or cancels kept trips of either leg, and tells their riders. */
export function alignSchedule(
  book: ScheduleBook,
  driverId: string,
  id: string,
  alignTripIds: string[],
): ScheduleResult {
  const schedule = book.ownSchedule(driverId, id);
  const tripsOfPair = alignTripIds.some(
    (tripId) => book.ledger.trip(tripId).scheduleId !== id,
  );
  const options = { bothLegs: tripsOfPair, alignTripIds };
  return changeLegs(book, schedule, options, (leg) => leg);
}

/** The date of a generated trip is skipped, so that no edit or top-up brings it back. */
export function cancelTripAndSkipDate(
  book: ScheduleBook,
  driverId: string,
  tripId: string,
): TripRecord {
  const wasCancelled = book.ledger.trip(tripId).status === 'cancelled';
  const trip = cancelTrip(book.ledger, driverId, tripId);
  const schedule = book.findSchedule(trip.scheduleId);
  if (schedule && !wasCancelled) {
    const day = { from: trip.localDate, to: trip.localDate };
    const skips = comingSkips([...schedule.skips, day], book.today);
    book.putSchedule({ ...schedule, skips });
  }
  return trip;
}
