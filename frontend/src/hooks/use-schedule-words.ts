import type {
  DateRange,
  RiderName,
  TimeOverride,
  Timetable,
} from '@carpool/common';
import { useTranslation } from 'react-i18next';
import { WEEK } from '../utils/format';
import { useFormat } from './use-format';
import { useNow } from './use-now';

export interface ScheduleWords {
  range: (range: DateRange) => string;
  /** Its last day, and its first while that is still to come. */
  span: (timetable: Pick<Timetable, 'startDate' | 'endDate'>) => string;
  riders: (riders: RiderName[]) => string;
  timeChange: (change: TimeOverride) => string;
  /** "Sun–Thu at 7:30 AM" */
  pattern: (timetable: Pick<Timetable, 'weekdays' | 'departTime'>) => string;
  /** A line for each weekday time, and each dated change still to end. */
  otherTimes: (
    timetable: Pick<Timetable, 'weekdays' | 'weekdayTimes' | 'overrides'>,
  ) => string[];
}

export function useScheduleWords(): ScheduleWords {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow().localDate;
  const at = (days: string, time: string): string =>
    t('schedules.pattern', { days, time: format.time(time) });
  const range = ({ from, to }: DateRange): string =>
    from === to
      ? format.date(from)
      : t('schedules.range', { from: format.date(from), to: format.date(to) });
  const timeChange = (change: TimeOverride): string =>
    at(range(change), change.departTime);

  return {
    range,
    timeChange,
    span: ({ startDate, endDate }) =>
      startDate > today
        ? range({ from: startDate, to: endDate })
        : t('schedules.until', { date: format.date(endDate) }),
    riders: (riders) => t('common.list', { items: riders.map(format.name) }),
    pattern: ({ weekdays, departTime }) =>
      at(format.weekdays(weekdays), departTime),
    otherTimes: ({ weekdays, weekdayTimes, overrides }) => [
      ...WEEK.flatMap((day) => {
        const time = weekdays.includes(day) && weekdayTimes[day];
        return time ? [at(format.weekday(day, 'long'), time)] : [];
      }),
      ...overrides.filter(({ to }) => to >= today).map(timeChange),
    ],
  };
}
