import {
  changeInForce,
  type DateRange,
  type DepartureTimes,
  type HolidayOffer,
  type LocalTime,
  type RiderName,
  type TimeOverride,
  type Timetable,
} from '@carpool/common';
import { useTranslation } from 'react-i18next';
import { WEEK } from '../utils/format';
import { useFormat } from './use-format';
import { useNow } from './use-now';

export interface ScheduleWords {
  range: (range: DateRange) => string;
  /** Its last day, and its first while that is still to come. */
  span: (timetable: Pick<Timetable, 'startDate' | 'endDate'>) => string;
  holidayDates: (offer: HolidayOffer) => string;
  riders: (riders: RiderName[]) => string;
  timeChange: (change: TimeOverride) => string;
  /** "Sun–Thu at 7:30 AM" */
  pattern: (timetable: Pick<Timetable, 'weekdays' | 'departTime'>) => string;
  /** The time that holds for now, and a line for each other one. */
  timesNow: (timetable: DepartureTimes & Pick<Timetable, 'weekdays'>) => {
    departTime: LocalTime;
    others: string[];
  };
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
  const otherTimes: ScheduleWords['otherTimes'] = ({
    weekdays,
    weekdayTimes,
    overrides,
  }) => [
    ...WEEK.flatMap((day) => {
      const time = weekdays.includes(day) && weekdayTimes[day];
      return time ? [at(format.weekday(day, 'long'), time)] : [];
    }),
    ...overrides.filter(({ to }) => to >= today).map(timeChange),
  ];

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
    otherTimes,
    holidayDates: (offer) =>
      offer.holiday.estimated
        ? t('schedules.expected', { dates: range(offer.range) })
        : range(offer.range),
    timesNow(timetable) {
      const change = changeInForce(timetable, today);
      if (!change)
        return {
          departTime: timetable.departTime,
          others: otherTimes(timetable),
        };
      const then = t('schedules.thenUsual', {
        date: format.date(change.to),
        time: format.time(timetable.departTime),
      });
      // A dated change comes before weekday times, so those don't hold either.
      const later = timetable.overrides.filter((each) => each !== change);
      return {
        departTime: change.departTime,
        others: [
          then,
          ...otherTimes({ ...timetable, weekdayTimes: {}, overrides: later }),
        ],
      };
    },
  };
}
