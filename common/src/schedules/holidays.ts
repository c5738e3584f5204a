import { daysBetween, type LocalDate } from '../core/calendar.ts';
import type { Language } from '../users/user.ts';
import {
  type DateRange,
  datesIn,
  isInRange,
  isScheduleDay,
  isSkipped,
  type Timetable,
} from './timetable.ts';

/** How long before a holiday or Ramadan a driver is asked about it. */
export const DAYS_OF_NOTICE = 7;

/** `GET /holidays` lists those of the coming year, soonest first. */
export interface Holiday extends DateRange {
  /** Such as `labour-day-2027`. */
  id: string;
  /** Ramadan is no holiday: it is the preset for a dated time change. */
  kind: 'holiday' | 'ramadan';
  name: Record<Language, string>;
  /** It follows the moon or awaits a decree, and the operator has not fixed its dates. */
  estimated: boolean;
}

export interface HolidayOffer {
  holiday: Holiday;
  /** What to skip: the holiday, from today on. */
  range: DateRange;
  /** The schedule's days in that range. */
  dates: LocalDate[];
  skipped: boolean;
}

export function holidayOn(
  holidays: Holiday[],
  date: LocalDate,
): Holiday | undefined {
  return holidays.find((day) => day.kind === 'holiday' && isInRange(date, day));
}

/** The coming holidays that fall on a schedule's days, published or not. */
export function holidayOffers(
  timetable: Pick<Timetable, 'weekdays' | 'startDate' | 'endDate' | 'skips'>,
  holidays: Holiday[],
  today: LocalDate,
): HolidayOffer[] {
  return holidays
    .filter(({ kind }) => kind === 'holiday')
    .map((holiday) => {
      const from = holiday.from < today ? today : holiday.from;
      const range = { from, to: holiday.to };
      const dates = datesIn(range).filter((d) => isScheduleDay(timetable, d));
      const skipped = dates.every((date) => isSkipped(timetable, date));
      return { holiday, range, dates, skipped };
    })
    .filter(({ dates }) => dates.length > 0);
}

/** The holiday of the coming week on which a running schedule still has trips. */
export function holidayToAskAbout(
  timetable: Timetable,
  holidays: Holiday[],
  today: LocalDate,
): HolidayOffer | undefined {
  return holidayOffers(timetable, holidays, today).find(
    ({ range, skipped }) =>
      timetable.active &&
      !skipped &&
      daysBetween(today, range.from) <= DAYS_OF_NOTICE,
  );
}
