import { addDays, type LocalDate, toIso } from '../core/calendar.ts';
import { regularsOf } from '../standing-seats/terms.ts';
import type { Ledger } from '../trips/ledger.ts';
import { toOffer } from '../trips/offer.ts';
import type { TripRecord } from '../trips/records.ts';
import type { ScheduleBook } from './book.ts';
import { seatedRiders } from './effect.ts';
import type { Holiday } from './holidays.ts';
import { keptTrips, strayTrips } from './kept.ts';
import type { ScheduleRecord } from './records.ts';
import type {
  DayState,
  Schedule,
  ScheduleCalendar,
  ScheduledTrip,
} from './replies.ts';
import {
  type DateRange,
  datesIn,
  departTimeOn,
  horizonEnd,
  isInRange,
  isScheduleDay,
  isSkipped,
  REMIND_DAYS_BEFORE_END,
  scheduleStateOn,
} from './timetable.ts';

function presentScheduledTrip(ledger: Ledger, trip: TripRecord): ScheduledTrip {
  const { id, localDate, localTime, status, seats, seatsTaken } = trip;
  const requests = ledger.requestsOn(id);
  return {
    id,
    localDate,
    localTime,
    status,
    seats,
    seatsTaken,
    riders: seatedRiders(ledger, id),
    pendingRequests: requests.filter((r) => r.status === 'pending').length,
    editedSingly: trip.editedSingly,
  };
}

export function presentSchedule(
  book: ScheduleBook,
  schedule: ScheduleRecord,
): Schedule {
  const { id, endDate } = schedule;
  const trips = book.comingTripsOf(id);
  const total = (field: 'seats' | 'seatsTaken'): number =>
    trips.reduce((sum, trip) => sum + trip[field], 0);
  const state = scheduleStateOn(schedule, book.today);
  return {
    id,
    ...toOffer(schedule.driverId, schedule),
    vehicleId: schedule.vehicleId,
    vehicle: schedule.vehicle,
    departTime: schedule.departTime,
    weekdays: schedule.weekdays,
    weekdayTimes: schedule.weekdayTimes,
    overrides: schedule.overrides,
    skips: schedule.skips,
    startDate: schedule.startDate,
    endDate,
    active: schedule.active,
    pairedScheduleId: schedule.pairedScheduleId ?? undefined,
    isReturn: schedule.isReturn,
    pairedDayShift: schedule.pairedDayShift,
    state,
    endsSoon:
      state === 'running' &&
      endDate <= addDays(book.today, REMIND_DAYS_BEFORE_END),
    nextTrip: trips[0] && presentScheduledTrip(book.ledger, trips[0]),
    upcoming: {
      trips: trips.length,
      seats: total('seats'),
      seatsTaken: total('seatsTaken'),
    },
    keptTrips: keptTrips(book, [schedule]).filter(
      ({ align, editedSingly }) =>
        align === 'cancel' || (align === 'move' && !editedSingly),
    ).length,
    regulars: regularsOf(book, id).length,
    createdAt: toIso(schedule.createdAt),
  };
}

export function daysOfMonth(month: string): DateRange {
  const from = `${month}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

function stateOfDay(
  { today, ledger }: ScheduleBook,
  schedule: ScheduleRecord,
  date: LocalDate,
  trip?: TripRecord,
): DayState {
  if (trip?.status === 'scheduled' && trip.departAt > ledger.now) {
    return trip.seatsTaken > 0 ? 'booked' : 'empty';
  }
  if (trip) return 'past';
  if (!isScheduleDay(schedule, date)) return 'off';
  if (date < today) return 'past';
  if (isSkipped(schedule, date)) return 'skipped';
  if (!schedule.active) return 'paused';
  return date === today ? 'past' : 'later';
}

/** The book must hold that month's trips. */
export function presentCalendar(
  book: ScheduleBook,
  schedule: ScheduleRecord,
  month: string,
  holidays: Holiday[],
): ScheduleCalendar {
  const tripByDate = new Map(
    book
      .tripsOf(schedule.id)
      .filter(({ status }) => status !== 'cancelled')
      .map((trip) => [trip.localDate, trip]),
  );
  const strayDates = strayTrips(book, schedule).map((s) => s.trip.localDate);
  const days = datesIn(daysOfMonth(month)).map((localDate) => {
    const trip = tripByDate.get(localDate);
    const state = stateOfDay(book, schedule, localDate, trip);
    const isAhead = state !== 'off' && state !== 'past';
    const covers = (range: DateRange): boolean => isInRange(localDate, range);
    return {
      localDate,
      state,
      localTime:
        trip?.localTime ??
        (isAhead ? departTimeOn(schedule, localDate) : undefined),
      changed:
        isAhead &&
        (schedule.overrides.some(covers) || strayDates.includes(localDate)),
      skipped: isAhead && isSkipped(schedule, localDate),
      holiday: holidays.find((day) => day.kind === 'holiday' && covers(day)),
      trip: trip && presentScheduledTrip(book.ledger, trip),
    };
  });
  return { month, today: book.today, horizonEnd: horizonEnd(book.today), days };
}
