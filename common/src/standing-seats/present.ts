import { fromCairo } from '../core/cairo-time.ts';
import {
  addDays,
  type LocalDate,
  optionalIso,
  toIso,
  weekdayOf,
} from '../core/calendar.ts';
import { startOf } from '../core/point.ts';
import { refuse } from '../problems/refusal.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import { comingSkips } from '../schedules/check.ts';
import { byDeparture } from '../schedules/effect.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import {
  datesIn,
  departTimeOn,
  horizonEnd,
  isScheduleDay,
  runsOn,
} from '../schedules/timetable.ts';
import { costShare } from '../trips/cost-share.ts';
import { refusalOf } from '../trips/ledger.ts';
import { holdsSeat, type TripRecord } from '../trips/records.ts';
import { checkSeatsFit } from '../trips/seats.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import {
  type Person,
  type PersonRecord,
  presentName,
  presentPerson,
} from '../users/user.ts';
import { offeredReturn, offeredSchedule } from './ask.ts';
import { droppedDates, obstacleTo, openRequestOf } from './booking.ts';
import type { LegRecord, StandingSeatRecord } from './records.ts';
import type {
  OfferedLeg,
  ScheduleOffer,
  ScheduleRegulars,
  StandingDay,
  StandingLeg,
  StandingSeat,
} from './replies.ts';
import {
  dayShiftOf,
  fullWeekdays,
  outlineOf,
  regularSeatsOn,
  regularsOf,
  termsKeyOf,
} from './terms.ts';

export type People = ReadonlyMap<string, PersonRecord>;

function personOf(people: People, id: string, ridingTogether = false): Person {
  return presentPerson(people.get(id) ?? refuse('not_found'), {
    ridingTogether,
  });
}

/** A closed seat, or a schedule hidden since, shows nothing new: no one can follow a driver by it. */
function shownSchedule(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  leg: LegRecord,
): ScheduleRecord | undefined {
  if (seat.reason) return undefined;
  const schedule = book.schedule(leg.scheduleId);
  const rider = book.ledger.person(seat.passengerId);
  return isOfferedTo(schedule, rider) ? schedule : undefined;
}

function presentLeg(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  leg: LegRecord,
): StandingLeg {
  const shown = shownSchedule(book, seat, leg);
  const schedule = shown ? outlineOf(shown, book.today) : leg.agreed;
  const own = seat.status === 'accepted' && shown ? 0 : seat.seats;
  const aboard = leg.weekdays.map(
    (day) => own + (shown ? regularSeatsOn(book, shown.id, day) : 0),
  );
  return {
    schedule,
    agreed: leg.agreed,
    weekdays: leg.weekdays,
    pickup: leg.pickup ?? startOf(schedule),
    toConfirm: shown ? leg.toConfirm : [],
    costShare: costShare(schedule.fuelCost, Math.min(...aboard)),
    highestShare: costShare(schedule.fuelCost, seat.seats),
  };
}

function daysOfLeg(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  leg: LegRecord,
): StandingDay[] {
  const { ledger, today } = book;
  const { scheduleId } = leg;
  const shown = shownSchedule(book, seat, leg);
  const rider = ledger.person(seat.passengerId);
  const dropped = droppedDates(book, seat, scheduleId);
  const trips = book.comingTripsOf(scheduleId);

  function dayOf(localDate: LocalDate, trip?: TripRecord): StandingDay[] {
    const request = trip && openRequestOf(ledger, seat, trip.id);
    const isSeen = trip && (request || (shown && isOfferedTo(trip, rider)));
    const localTime = isSeen
      ? trip.localTime
      : departTimeOn(shown ?? leg.agreed, localDate);
    const tripId = isSeen ? trip.id : undefined;
    const day = {
      scheduleId,
      localDate,
      localTime,
      firstLegDate: addDays(localDate, -dayShiftOf(book, seat, leg)),
      tripId,
      requestId: request?.id,
    };

    if (request && holdsSeat(request)) return [{ ...day, state: 'booked' }];
    if (!isScheduleDay(shown ?? leg.agreed, localDate)) return [];
    if (!isSeen && fromCairo(localDate, localTime) <= ledger.now) return [];
    const skipped = dropped.get(localDate);
    if (skipped) return [{ ...day, state: 'skipped', reason: skipped }];
    if (!shown) return [{ ...day, state: 'unbooked', reason: 'unavailable' }];
    if (!runsOn(shown, localDate)) {
      const reason = shown.active ? 'day_skipped' : 'schedule_paused';
      return [{ ...day, state: 'no_trip', reason }];
    }
    if (!trip) return [];
    // Confirming new terms would not help on a day that has no room.
    const noRoom = isSeen && refusalOf(() => checkSeatsFit(ledger, trip, seat));
    const reason = noRoom ? noRoom.code : obstacleTo(book, seat, leg, trip);
    return [{ ...day, state: 'unbooked', reason }];
  }

  return datesIn({ from: today, to: horizonEnd(today) })
    .filter((date) => leg.weekdays.includes(weekdayOf(date)))
    .flatMap((date) =>
      dayOf(
        date,
        trips.find((t) => t.localDate === date),
      ),
    );
}

/** For an open seat, the book must hold its schedules with their trips. */
export function presentStandingSeat(
  book: ScheduleBook,
  seat: StandingSeatRecord,
  people: People,
  readerId: string,
): StandingSeat {
  const legs = seat.legs.map((leg) => presentLeg(book, seat, leg));
  const first = legs[0] as StandingLeg;
  const days =
    seat.status === 'accepted'
      ? seat.legs.flatMap((leg) => daysOfLeg(book, seat, leg)).sort(byDeparture)
      : [];
  const ridingTogether = days.some(({ state }) => state === 'booked');
  const driver = personOf(people, seat.driverId, ridingTogether);
  return {
    id: seat.id,
    scheduleId: first.schedule.id,
    returnScheduleId: legs[1]?.schedule.id,
    withReturn: legs.length > 1,
    passengerId: seat.passengerId,
    passenger: personOf(people, seat.passengerId, ridingTogether),
    driver: seat.reason ? presentName(driver) : driver,
    seats: seat.seats,
    weekdays: first.weekdays,
    note: seat.note,
    pickup: first.pickup,
    status: seat.status,
    reason: seat.reason ?? undefined,
    message: seat.message || undefined,
    legs,
    days,
    skips:
      readerId === seat.passengerId && !seat.reason
        ? comingSkips(seat.legs[0].skips ?? [], book.today)
        : [],
    needsConfirming: legs.some(({ toConfirm }) => toConfirm.length > 0),
    termsKey: termsKeyOf(legs.map(({ schedule }) => schedule)),
    fullWeekdays: seat.status === 'pending' ? fullWeekdays(book, seat) : [],
    createdAt: toIso(seat.createdAt),
    decidedAt: optionalIso(seat.decidedAt),
  };
}

function offeredLeg(book: ScheduleBook, schedule: ScheduleRecord): OfferedLeg {
  const freeByWeekday = Array.from({ length: 7 }, (_, day) =>
    schedule.weekdays.includes(day)
      ? schedule.seats - regularSeatsOn(book, schedule.id, day)
      : 0,
  );
  return { ...outlineOf(schedule, book.today), freeByWeekday };
}

export function presentScheduleOffer(
  book: ScheduleBook,
  riderId: string,
  scheduleId: string,
  people: People,
): ScheduleOffer {
  const schedule = offeredSchedule(book, riderId, scheduleId);
  const paired = offeredReturn(book, riderId, schedule);
  const mine = book
    .openSeatsOn(scheduleId)
    .find(({ passengerId }) => passengerId === riderId);
  return {
    ...offeredLeg(book, schedule),
    driver: personOf(people, schedule.driverId),
    returnLeg: paired && {
      ...offeredLeg(book, paired),
      dayShift: schedule.pairedDayShift,
    },
    myStandingSeat: mine && { id: mine.id, status: mine.status },
  };
}

/** `items` is the schedule's open standing seats. */
export function presentRegulars(
  book: ScheduleBook,
  { id, seats, weekdays }: ScheduleRecord,
  items: StandingSeat[],
): ScheduleRegulars {
  return {
    seats,
    weekdays: weekdays.map((weekday) => ({
      weekday,
      seatsTaken: regularSeatsOn(book, id, weekday),
      regulars: regularsOf(book, id, weekday)
        .flatMap((seat) => items.filter((item) => item.id === seat.id))
        .map((item) => ({
          standingSeatId: item.id,
          passenger: item.passenger,
          seats: item.seats,
        })),
    })),
    items,
  };
}
