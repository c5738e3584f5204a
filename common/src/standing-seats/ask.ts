import type { Point } from '../core/point.ts';
import { refuse, refuseField } from '../problems/refusal.ts';
import { checkPickup } from '../requests/ask.ts';
import type { ScheduleBook } from '../schedules/book.ts';
import type { ScheduleRecord } from '../schedules/records.ts';
import { scheduleStateOn, shiftWeekdays } from '../schedules/timetable.ts';
import { isOfferedTo } from '../trust/visibility.ts';
import { tellOfSeat } from './notify.ts';
import { legOn, type LegRecord, type StandingSeatRecord } from './records.ts';
import type { StandingSeatInput } from './replies.ts';
import { fullWeekdays, outlineOf } from './terms.ts';

/** As with one trip, a rider may ask once more after a decline. */
const MAX_DECLINES = 2;

export function offeredSchedule(
  book: ScheduleBook,
  riderId: string,
  scheduleId: string,
): ScheduleRecord {
  const schedule = book.schedule(scheduleId);
  const isOffered = isOfferedTo(schedule, book.ledger.person(riderId));
  return isOffered ? schedule : refuse('not_found');
}

/** A hidden other leg is as good as none. */
export function offeredReturn(
  book: ScheduleBook,
  riderId: string,
  schedule: ScheduleRecord,
): ScheduleRecord | undefined {
  const paired = book.findSchedule(schedule.pairedScheduleId);
  return paired &&
    scheduleStateOn(paired, book.today) === 'running' &&
    isOfferedTo(paired, book.ledger.person(riderId))
    ? paired
    : undefined;
}

function newLeg(
  book: ScheduleBook,
  schedule: ScheduleRecord,
  weekdays: number[],
  pickup?: Point,
): LegRecord {
  return {
    scheduleId: schedule.id,
    weekdays: [...weekdays].sort(),
    pickup: pickup ? { ...pickup } : null,
    agreed: outlineOf(schedule, book.today),
    toConfirm: [],
  };
}

function returnLeg(
  book: ScheduleBook,
  riderId: string,
  schedule: ScheduleRecord,
  asked: number[],
): LegRecord {
  const paired = offeredReturn(book, riderId, schedule);
  const weekdays = shiftWeekdays(asked, schedule.pairedDayShift).filter((day) =>
    paired?.weekdays.includes(day),
  );
  if (!paired || !weekdays.length) refuseField('withReturn', 'no_return_leg');
  return newLeg(book, paired, weekdays);
}

function checkMayAsk(
  book: ScheduleBook,
  riderId: string,
  leg: LegRecord,
): void {
  const earlier = book
    .seats()
    .filter(
      (seat) => seat.passengerId === riderId && legOn(seat, leg.scheduleId),
    );
  if (earlier.some(({ reason }) => !reason)) refuse('standing_seat_exists');
  const declines = earlier.filter(({ status }) => status === 'declined');
  if (declines.length >= MAX_DECLINES) refuse('standing_seat_asked_too_often');
}

export function checkWeekdaysFit(
  book: ScheduleBook,
  seat: Pick<StandingSeatRecord, 'legs' | 'seats'>,
): void {
  const weekdays = fullWeekdays(book, seat).map(String);
  if (weekdays.length > 0) refuse('weekday_full', { weekdays });
}

/** The book must hold the rider's earlier standing seats on this schedule and its pair. */
export function askForStandingSeat(
  book: ScheduleBook,
  riderId: string,
  scheduleId: string,
  { seats, weekdays, note = '', pickup, withReturn }: StandingSeatInput,
): StandingSeatRecord {
  const { ledger } = book;
  const schedule = offeredSchedule(book, riderId, scheduleId);
  if (schedule.driverId === riderId) refuse('own_trip');
  const state = scheduleStateOn(schedule, book.today);
  if (state !== 'running') refuse(`schedule_${state}`);
  if (!weekdays.every((day) => schedule.weekdays.includes(day))) {
    refuseField('weekdays', 'not_schedule_weekdays');
  }
  checkPickup(schedule, pickup);

  const legs: StandingSeatRecord['legs'] = [
    newLeg(book, schedule, weekdays, pickup),
  ];
  if (withReturn) legs.push(returnLeg(book, riderId, schedule, weekdays));
  for (const leg of legs) checkMayAsk(book, riderId, leg);
  checkWeekdaysFit(book, { legs, seats });

  const seat = book.putSeat({
    id: ledger.newId(),
    passengerId: riderId,
    driverId: schedule.driverId,
    legs,
    seats,
    note,
    status: 'pending',
    reason: null,
    message: '',
    turn: 0,
    createdAt: ledger.now,
    decidedAt: null,
  });
  tellOfSeat(ledger, 'driver', seat, 'standing_seat_received');
  return seat;
}
