import {
  addDays,
  daysBetween,
  formatPlate,
  type LocalDate,
  type LocalTime,
  type Person,
  type Plate,
  type WallClock,
} from '@carpool/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress, formatRoute } from '../services/addresses';
import { useLanguage } from '../stores/settings.store';
import { formatDate, formatTime, localDigits, WEEK } from '../utils/format';
import { useNow } from './use-now';

export interface Format {
  number: (value: number | string) => string;
  money: (egp: number) => string;
  distance: (metres: number) => string;
  duration: (minutes: number) => string;
  time: (time: LocalTime) => string;
  /** "Sun 10 Jan", with the year if it is not this one. */
  date: (date: LocalDate) => string;
  /** "Today", "Tomorrow", or the date. */
  day: (date: LocalDate) => string;
  departure: (when: WallClock) => string;
  weekday: (weekday: number, length?: 'short' | 'long') => string;
  /** "Sun–Thu" for a run, else a list. */
  weekdays: (weekdays: number[]) => string;
  /** In the reader's language, unless a user wrote it. */
  address: (address: string) => string;
  route: (route: { fromAddress: string; toAddress: string }) => string;
  plate: (plate: Plate) => string;
  name: (person: Pick<Person, 'displayName'>) => string;
}

const A_SUNDAY = '2023-01-01';

export function useFormat(): Format {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useNow().localDate;

  return useMemo(() => {
    // Arabic has no short names of days or months that people really use.
    const [shortDay, shortMonth] =
      language === 'ar' ? ['EEEE', 'MMMM'] : ['EEE', 'MMM'];
    const format: Format = {
      number: (value) => localDigits(value, language),
      money: (amount) => t('common.money', { amount }),
      distance: (metres) => {
        // An Arabic zero is a dot, which alone reads as dirt on the screen.
        if (metres < 10) return t('map.underMetres', { value: 10 });
        return metres < 995
          ? t('common.metres', { value: Math.round(metres / 10) * 10 })
          : t('common.kilometres', { value: Math.round(metres / 100) / 10 });
      },
      duration: (exact) => {
        const total = Math.max(1, Math.round(exact));
        const [hours, minutes] = [Math.floor(total / 60), total % 60];
        const parts = [
          hours ? t('common.hours', { count: hours }) : '',
          minutes ? t('common.minutes', { count: minutes }) : '',
        ];
        return parts.filter(Boolean).join(t('common.durationJoiner'));
      },
      time: (time) => formatTime(time, language),
      date: (date) => {
        const year = date.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';
        return formatDate(
          date,
          `${shortDay} d\u00a0${shortMonth}${year}`,
          language,
        );
      },
      day: (date) =>
        [t('common.today'), t('common.tomorrow')][daysBetween(today, date)] ??
        format.date(date),
      departure: ({ localDate, localTime }) =>
        t('common.dayAndTime', {
          day: format.day(localDate),
          time: format.time(localTime),
        }),
      weekday: (weekday, length = 'short') =>
        formatDate(
          addDays(A_SUNDAY, weekday),
          length === 'long' ? 'EEEE' : shortDay,
          language,
        ),
      weekdays: (weekdays) => {
        const chosen = WEEK.filter((day) => weekdays.includes(day));
        const names = chosen.map((day) => format.weekday(day));
        if (chosen.length === WEEK.length) return t('common.everyDay');
        return chosen.length > 2 && WEEK.join().includes(chosen.join())
          ? t('common.dayRange', { from: names[0], to: names.at(-1) })
          : t('common.list', { items: names });
      },
      address: formatAddress,
      route: formatRoute,
      // Letters stand on the right of the digits, as on the car, in either language.
      plate: (plate) =>
        language === 'ar'
          ? formatPlate(plate, language)
          : `\u2067${formatPlate(plate, language)}\u2069`,
      name: ({ displayName }) => displayName || t('common.deletedAccount'),
    };
    return format;
  }, [language, t, today]);
}
