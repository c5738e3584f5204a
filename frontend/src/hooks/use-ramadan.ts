import type { Holiday } from '@carpool/common';
import { useHolidays } from './use-schedules';

/** The one under way, or else the next. */
export function useRamadan(): Holiday | undefined {
  return useHolidays().find(({ kind }) => kind === 'ramadan');
}
