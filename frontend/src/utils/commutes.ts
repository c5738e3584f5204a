// How the schedule screens group and lay out the server's answers.
import {
  addDays,
  type CalendarDay,
  datesIn,
  draftCalendar,
  type Holiday,
  horizonEnd,
  type LocalDate,
  runsOn,
  type Schedule,
  type Timetable,
  type WallClock,
  weekdayOf,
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

/** The way there comes first. */
export function legsOf(schedule: Schedule, other?: Schedule): Commute['legs'] {
  if (!other) return [schedule];
  return schedule.isReturn ? [other, schedule] : [schedule, other];
}

/** Running ones come first, by the time of day. */
export function toCommutes(schedules: Schedule[]): Commute[] {
  const rank = ({ legs }: Commute): number =>
    Math.min(...legs.map(({ state }) => STATE_ORDER.indexOf(state)));
  return schedules
    .flatMap((schedule): Commute[] => {
      const other = otherLeg(schedule, schedules);
      if (other && schedule.isReturn) return [];
      return [{ id: schedule.id, legs: legsOf(schedule, other) }];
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
  const to = addDays(from, PREVIEW_DAYS - 1);
  return draftCalendar(timetable, { from, to }, holidays, now);
}
