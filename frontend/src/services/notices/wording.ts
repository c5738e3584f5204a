// Notices and reminders in the user's language. Dates are written out, as the words may be read days later.
import {
  callsTripsOff,
  formatPlate,
  type LocalDate,
  type Notice,
  type NoticeDetails,
  type Plate,
  type Trip,
} from '@carpool/common';
import { useSettings } from '../../stores/settings.store';
import { formatDate, formatTime } from '../../utils/format';
import { about, i18n } from '../i18n';
import { inReadersLanguage } from '../quick-reasons';

const DATES_NAMED = 4;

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

function dayList(dates: LocalDate[]): string {
  const items = dates.slice(0, DATES_NAMED).map(day);
  const count = dates.length - items.length;
  if (count) items.push(i18n.t('notices.moreDays', { count }));
  return i18n.t('common.list', { items });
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

function routeLine({
  fromAddress,
  toAddress,
}: NoticeDetails): string | undefined {
  return (
    fromAddress && i18n.t('common.route', { from: fromAddress, to: toAddress })
  );
}

function changesLine({
  changes = [],
  plate,
}: NoticeDetails): string | undefined {
  if (changes.length === 0) return undefined;
  const items = changes.map((change) =>
    change === 'vehicle' && plate
      ? i18n.t('notices.changedCar', { plate: unbroken(plate) })
      : i18n.t(`notices.changed.${change}`),
  );
  return i18n.t('notices.changes', { items });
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

function titleOf(notice: Notice): string {
  const { kind, actor, reason, localDate, circleName } = notice;
  if (reason === 'unavailable' && kind !== 'standing_seat_unbooked') {
    return i18n.t('notices.unavailable');
  }
  if (reason === 'not_started') return i18n.t('notices.neverStarted');
  return i18n.t(
    `notices.title.${callsTripsOff(notice) ? 'trip_cancelled' : kind}`,
    {
      ...about(actor),
      name: actor?.displayName || i18n.t('common.deletedAccount'),
      day: localDate && day(localDate),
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
  return {
    title: titleOf(notice),
    lines: present([
      whenLine(notice),
      routeLine(notice),
      changesLine(notice),
      endLine(notice),
      reasonLine(notice),
      notice.resumed ? i18n.t('notices.resumed') : undefined,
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
      routeLine({ fromAddress: trip.fromAddress, toAddress: trip.toAddress }),
      myRequest
        ? i18n.t('notices.reminder.with', {
            name: driver.displayName,
            car: `${vehicle.make} ${vehicle.model}`,
            plate: unbroken(vehicle),
          })
        : i18n.t('trips.seatsTaken', { taken: seatsTaken, seats: trip.seats }),
    ]),
  };
}
