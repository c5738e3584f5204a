// Notices and reminders in the user's language. Dates are written out, as the words may be read days later.
import {
  callsTripsOff,
  daysBetween,
  formatPlate,
  type LocalDate,
  type Notice,
  type NoticeDetails,
  type Plate,
  type Trip,
} from '@carpool/common';
import { useSettings } from '../../stores/settings.store';
import { carName, formatDate, formatTime } from '../../utils/format';
import { formatRoute } from '../addresses';
import { about, i18n } from '../i18n';
import { inReadersLanguage } from '../quick-reasons';

const DATES_NAMED = 3;

export interface Wording {
  title: string;
  lines: string[];
}

function day(date: LocalDate): string {
  const { language } = useSettings.getState();
  const pattern = language === 'ar' ? 'EEEE d MMMM' : 'EEE d MMM';
  return formatDate(date, pattern, language);
}

function unbroken(plate: Plate): string {
  const { language } = useSettings.getState();
  return formatPlate(plate, language).replace(/ /g, '\u00a0');
}

/** A few days by name, a run by its ends, and many with gaps by their number too. */
function dayList(dates: LocalDate[]): string {
  const [first, last] = [dates[0], dates.at(-1)] as [LocalDate, LocalDate];
  const count = dates.length;
  const ends = { from: day(first), to: day(last) };
  if (count > 2 && daysBetween(first, last) === count - 1) {
    return i18n.t('notices.dayRun', ends);
  }
  return count > DATES_NAMED
    ? i18n.t('notices.daysBetween', { count, ...ends })
    : i18n.t('common.list', { items: dates.map(day) });
}

function daysOf({ dates, localDate }: NoticeDetails): string | undefined {
  return dates?.length ? dayList(dates) : localDate && day(localDate);
}

function whenLine(notice: Notice): string | undefined {
  // Its date is in its title.
  if (notice.kind === 'schedule_ending') return undefined;
  const { language } = useSettings.getState();
  const time = notice.localTime && formatTime(notice.localTime, language);
  const days = daysOf(notice);
  return days && time
    ? i18n.t('common.dayAndTime', { day: days, time })
    : (days ?? time);
}

/** Its days go unsaid where they are those of the first leg. */
function otherLegLine(notice: Notice): string | undefined {
  const { otherLeg, dates } = notice;
  if (!otherLeg) return undefined;
  const when = whenLine({
    ...notice,
    localTime: otherLeg.localTime,
    dates:
      otherLeg.dates?.join() === dates?.join() ? undefined : otherLeg.dates,
  });
  return when && i18n.t('notices.otherLeg', { when });
}

function routeLine({
  fromAddress,
  toAddress,
}: NoticeDetails): string | undefined {
  return fromAddress && toAddress && formatRoute({ fromAddress, toAddress });
}

function changesLine({ changes = [] }: NoticeDetails): string | undefined {
  const items = changes.map((change) => i18n.t(`notices.changed.${change}`));
  return items.length ? i18n.t('notices.changes', { items }) : undefined;
}

function carLine({ car, plate }: NoticeDetails): string | undefined {
  if (!car || !plate) return undefined;
  return i18n.t('common.dotted', {
    first: carName(car),
    second: unbroken(plate),
  });
}

function endLine({ endDate }: NoticeDetails): string | undefined {
  return endDate && i18n.t('notices.runsUntil', { day: day(endDate) });
}

function daysLine(
  key: 'cancelled' | 'kept' | 'unbooked',
  dates: LocalDate[] = [],
): string | undefined {
  return dates.length
    ? i18n.t(`notices.${key}`, { days: dayList(dates) })
    : undefined;
}

/** Other reasons go unsaid: `unavailable` may be a block. */
function reasonLine({ reason }: NoticeDetails): string | undefined {
  const said = (
    [
      'not_started',
      'trip_full',
      'not_enough_seats',
      'trip_departed',
      'trip_ended',
      'booked_elsewhere',
      'rider_double_booked',
      'schedule_paused',
      'schedule_ended',
      'day_skipped',
    ] as const
  ).find((known) => known === (reason as string));
  return said && i18n.t(`notices.reason.${said}`);
}

type Headline =
  'noRide' | 'paused' | 'resumed' | 'moved' | 'newTime' | 'newCar';

/** The one thing that a change comes to, where it is one. It then takes the title. */
function headlineOf(notice: Notice): Headline | undefined {
  const { kind, reason, changes = [], localTime, resumed } = notice;
  if (kind === 'trip_cancelled') {
    return reason === 'day_skipped' ? 'noRide' : undefined;
  }
  if (kind !== 'trip_changed' && kind !== 'schedule_changed') return undefined;
  if (callsTripsOff(notice))
    return reason === 'day_skipped' ? 'noRide' : 'paused';
  if (resumed) return 'resumed';
  if (changes.join() === 'time' && localTime) {
    // A single trip may have moved to another day.
    return kind === 'trip_changed' && !notice.dates ? 'moved' : 'newTime';
  }
  return changes.join() === 'vehicle' ? 'newCar' : undefined;
}

/** A new car is for good, though only the days already booked are listed. */
function leadLine(notice: Notice, headline?: Headline): string | undefined {
  const [first, second] = notice.dates ?? [];
  if (headline === 'newCar' && first && second)
    return i18n.t('notices.fromDay', { day: day(first) });
  return headline === 'newTime' ? daysOf(notice) : whenLine(notice);
}

function titleOf(notice: Notice, headline: Headline | undefined): string {
  const { kind, actor, reason, localDate, localTime, circleName } = notice;
  if (reason === 'unavailable' && kind !== 'standing_seat_unbooked') {
    return i18n.t('notices.unavailable');
  }
  if (reason === 'not_started') return i18n.t('notices.neverStarted');
  return i18n.t(
    headline ? `notices.headline.${headline}` : `notices.title.${kind}`,
    {
      ...about(actor),
      name: actor?.displayName || i18n.t('common.deletedAccount'),
      day: localDate && day(localDate),
      time: localTime && formatTime(localTime, useSettings.getState().language),
      circleName,
    },
  );
}

function hintLine({ kind }: Notice): string | undefined {
  const hinted = (
    [
      'seat_freed',
      'schedule_ending',
      'standing_seat_unbooked',
      'standing_seat_needs_confirming',
      'circle_left',
    ] as const
  ).find((known) => known === kind);
  return hinted && i18n.t(`notices.hint.${hinted}`);
}

function present(lines: (string | undefined)[]): string[] {
  return lines.filter((line): line is string => Boolean(line));
}

export function wordNotice(notice: Notice): Wording {
  const { message } = notice;
  const headline = headlineOf(notice);
  const isNamed = headline && ['moved', 'newTime', 'newCar'].includes(headline);
  return {
    title: titleOf(notice, headline),
    lines: present([
      leadLine(notice, headline),
      routeLine(notice),
      otherLegLine(notice),
      isNamed ? undefined : changesLine(notice),
      carLine(notice),
      endLine(notice),
      headline ? undefined : reasonLine(notice),
      notice.resumed && !headline ? i18n.t('notices.resumed') : undefined,
      daysLine('cancelled', notice.cancelledDates),
      daysLine('kept', notice.keptDates),
      daysLine('unbooked', notice.unbookedDates),
      hintLine(notice),
      message &&
        i18n.t('notices.quote', { message: inReadersLanguage(message) }),
    ]),
  };
}

export function wordReminder(trip: Trip): Wording {
  const { language } = useSettings.getState();
  const { driver, vehicle, seatsTaken, myRequest } = trip;
  return {
    title: i18n.t('notices.reminder.title', {
      time: formatTime(trip.localTime, language),
    }),
    lines: present([
      formatRoute(trip),
      myRequest
        ? i18n.t('notices.reminder.with', { name: driver.displayName })
        : i18n.t('trips.seatsTaken', { taken: seatsTaken, seats: trip.seats }),
      myRequest && carLine({ car: vehicle, plate: vehicle }),
    ]),
  };
}
