import {
  addDays,
  type CalendarDay,
  horizonEnd,
  type LocalDate,
  type Schedule,
} from '@carpool/common';
import type { UseQueryResult } from '@tanstack/react-query';
import { addMonths, columnOf } from '../utils/commutes';
import { useCalendar } from './use-schedules';

export const monthOf = (date: LocalDate): string => date.slice(0, 7);

const DAYS_ACROSS_MONTHS = 28;

interface CalendarPage {
  query: UseQueryResult<CalendarDay[]>;
  days: CalendarDay[] | undefined;
}

/**
 * The days to draw for a month, without the weeks that are over. Once the published
 * trips run into the next one, this month's page runs on for four weeks to show them all.
 */
export function useCalendarPage(
  { id, endDate }: Schedule,
  month: string,
  today: LocalDate,
): CalendarPage {
  const nextMonth = addMonths(month, 1);
  const runsOver =
    month === monthOf(today) &&
    [horizonEnd(today), endDate].every((date) => monthOf(date) >= nextMonth);
  const query = useCalendar(id, runsOver ? [month, nextMonth] : [month]);
  const days =
    query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const first = days?.[0]?.localDate;
  const last = days?.at(-1)?.localDate;
  const from = addDays(today, -columnOf(today));
  const coming = days?.filter(({ localDate }) => localDate >= from);
  // Judged by the days themselves, as the last page stays while the next one loads.
  const spansMonths = first && last && monthOf(first) !== monthOf(last);
  return {
    query,
    days: spansMonths ? coming?.slice(0, DAYS_ACROSS_MONTHS) : coming,
  };
}
