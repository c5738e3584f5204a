// What the schedule screens work out for themselves from the server's answers.
import {
  addDays,
  byStart,
  type CalendarDay,
  type DateRange,
  datesIn,
  departTimeOn,
  type DepartureTimes,
  type Holiday,
  horizonEnd,
  isInRange,
  isScheduleDay,
  isSkipped,
  type KeptTrip,
  type LocalDate,
  type LocalTime,
  runsOn,
  type Schedule,
  shiftRange,
  type TimeOverride,
  type Timetable,
  type WallClock,
  weekdayOf,
  withoutRange,
} from '@carpool/common';
import { WEEK } from './format';

/** A schedule with its return, if it has one. */
export interface Commute {
  id: string;
  legs: [Schedule, ...Schedule[]];
}

const STATE_ORDER = ['running', 'paused', 'ended'];
const PREVIEW_DAYS = 21;

export function otherLeg(
  schedule: Schedule,
  all: Schedule[],
): Schedule | undefined {
  return all.find(({ id }) => id === schedule.pairedScheduleId);
}

/** Running ones come first, by the time of day. */
export function toCommutes(schedules: Schedule[]): Commute[] {
  const rank = ({ legs }: Commute): number =>
    Math.min(...legs.map(({ state }) => STATE_ORDER.indexOf(state)));
  return schedules
    .flatMap((schedule): Commute[] => {
      const other = otherLeg(schedule, schedules);
      if (other && schedule.isReturn) return [];
      return [
        { id: schedule.id, legs: other ? [schedule, other] : [schedule] },
      ];
    })
    .sort(
      (a, b) =>
        rank(a) - rank(b) ||
        a.legs[0].departTime.localeCompare(b.legs[0].departTime),
    );
}

export interface ComingDay {
  schedule: Schedule;
  date: LocalDate;
}

/** The commutes that run on the first day after today that has any. */
export function nextCommuteDay(
  schedules: Schedule[],
  today: LocalDate,
): ComingDay[] {
  const commutes = toCommutes(schedules);
  for (const date of datesIn({
    from: addDays(today, 1),
    to: horizonEnd(today),
  })) {
    const running = commutes.flatMap(({ legs }) => {
      // The morning after a night shift belongs to the day before.
      const schedule = legs.find(
        (leg) => runsOn(leg, date) && !(leg.isReturn && leg.pairedDayShift),
      );
      return schedule ? [{ schedule, date }] : [];
    });
    if (running.length) return running;
  }
  return [];
}

export interface Stoppage {
  /** Absent when the whole schedule stops. */
  range?: DateRange;
  bothLegs?: boolean;
}

/** The booked trips that this stoppage is about. `kept` also lists those left by earlier changes. */
export function bookedTripsIn(
  kept: KeptTrip[],
  schedule: Schedule,
  { range, bothLegs }: Stoppage,
): KeptTrip[] {
  return kept.filter(({ align, scheduleId, localDate }) => {
    const isThisLeg = scheduleId === schedule.id;
    if (align !== 'cancel' || !(isThisLeg || bothLegs)) return false;
    const shift = isThisLeg ? 0 : schedule.pairedDayShift;
    return !range || isInRange(localDate, shiftRange(range, shift));
  });
}

/** The overrides that give one date a time of its own, cutting it out of any longer change. */
export function withTimeOn(
  times: DepartureTimes,
  date: LocalDate,
  departTime: LocalTime,
): TimeOverride[] {
  const day = { from: date, to: date };
  const overrides = times.overrides.flatMap((override) =>
    withoutRange([override], day).map((rest) => ({ ...override, ...rest })),
  );
  return departTimeOn({ ...times, overrides }, date) === departTime
    ? overrides
    : [...overrides, { ...day, departTime }].sort(byStart);
}

/** The column of a date in a week that starts on Saturday. */
export function columnOf(date: LocalDate): number {
  return WEEK.indexOf(weekdayOf(date));
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

/** The first three weeks of a schedule that is not published yet. */
export function firstWeeks(
  timetable: Timetable,
  holidays: Holiday[],
  now: WallClock,
): CalendarDay[] {
  const today = now.localDate;
  const start = timetable.startDate < today ? today : timetable.startDate;
  const from = addDays(start, -columnOf(start));
  return datesIn({ from, to: addDays(from, PREVIEW_DAYS - 1) }).map(
    (localDate) => {
      const localTime = departTimeOn(timetable, localDate);
      const isAhead = localDate + localTime > today + now.localTime;
      const isOn = isAhead && isScheduleDay(timetable, localDate);
      const skipped = isOn && isSkipped(timetable, localDate);
      const running = localDate <= horizonEnd(today) ? 'empty' : 'later';
      return {
        localDate,
        localTime,
        skipped,
        state: skipped ? 'skipped' : isOn ? running : 'off',
        changed:
          isOn &&
          !skipped &&
          timetable.overrides.some((range) => isInRange(localDate, range)),
        holiday: holidays.find(
          (day) => day.kind === 'holiday' && isInRange(localDate, day),
        ),
      };
    },
  );
}

/** It could follow its schedule, and the driver didn't make it differ on purpose. */
export function awaitsDecision({ align, editedSingly }: KeptTrip): boolean {
  return align === 'cancel' || (align === 'move' && !editedSingly);
}

export function needsExtending({ endsSoon, state }: Schedule): boolean {
  return endsSoon || state === 'ended';
}
