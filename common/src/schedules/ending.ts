// When a schedule is running out: who is reminded of it, and what extending it does.
import { addDays, aYearAfter, type LocalDate } from '../core/calendar.ts';
import type { NoticeDraft } from '../inbox/notice.ts';
import type { ScheduleRecord } from './records.ts';
import type { Schedule } from './replies.ts';
import { type DateRange, isInRange, type Timetable } from './timetable.ts';

const REMIND_DAYS_BEFORE_END = 7;
const EXTEND_BY_DAYS = 13 * 7;

type Leg = Pick<ScheduleRecord, 'endDate' | 'pairedDayShift'>;

export interface Reminders {
  /** Their present end date needs no more reminding of. */
  settledIds: string[];
  notices: NoticeDraft[];
}

/** The end dates that count as near. */
export function nearEnds(today: LocalDate): DateRange {
  return { from: today, to: addDays(today, REMIND_DAYS_BEFORE_END) };
}

export function endsSoon(
  { active, endDate }: Pick<Timetable, 'active' | 'endDate'>,
  today: LocalDate,
): boolean {
  return active && isInRange(endDate, nearEnds(today));
}

/** Overnight legs end a day apart. A leg that ends on any other day was given an end of its own. */
export function endTogether(leg: Leg, other: Leg): boolean {
  return addDays(leg.endDate, leg.pairedDayShift) === other.endDate;
}

/** A driver who has just chosen an end less than a week off needs no reminder of it. */
export function remindedOfOnSaving(
  { endDate, remindedOf }: ScheduleRecord,
  before: ScheduleRecord | undefined,
  today: LocalDate,
): LocalDate | null {
  const choseNearEnd =
    endDate !== before?.endDate && endDate < nearEnds(today).to;
  return choseNearEnd ? endDate : remindedOf;
}

function reminderOf(schedule: ScheduleRecord): NoticeDraft {
  const { id, driverId, endDate, fromAddress, toAddress } = schedule;
  return {
    userId: driverId,
    actorId: null,
    kind: 'schedule_ending',
    tripId: null,
    details: { scheduleId: id, localDate: endDate, fromAddress, toAddress },
  };
}

/**
 * Reminds a driver once for each end date, and once for two legs that end together.
 * `otherLegs` must hold the other legs of `schedules`, and is only read.
 */
export function remindOfEnds(
  schedules: ScheduleRecord[],
  otherLegs: ScheduleRecord[],
  today: LocalDate,
): Reminders {
  const legById = new Map(otherLegs.map((leg) => [leg.id, leg]));
  const isSettled = (leg: ScheduleRecord): boolean =>
    leg.remindedOf === leg.endDate;
  const isDue = (leg: ScheduleRecord): boolean =>
    endsSoon(leg, today) && !isSettled(leg);
  const isToldByOtherLeg = (leg: ScheduleRecord): boolean => {
    const other = legById.get(leg.pairedScheduleId ?? '');
    return (
      leg.isReturn &&
      other !== undefined &&
      endTogether(leg, other) &&
      (isSettled(other) || isDue(other))
    );
  };
  const due = schedules.filter(isDue);
  return {
    settledIds: due.map(({ id }) => id),
    notices: due.filter((leg) => !isToldByOtherLeg(leg)).map(reminderOf),
  };
}

export function needsExtending(
  schedule: Pick<Schedule, 'endsSoon' | 'state'>,
): boolean {
  return schedule.endsSoon || schedule.state === 'ended';
}

/** The end date that one tap on "Extend" gives. */
export function extendedEndDate(
  endDate: LocalDate,
  today: LocalDate,
): LocalDate {
  const extended = addDays(endDate < today ? today : endDate, EXTEND_BY_DAYS);
  const latest = aYearAfter(today);
  return extended < latest ? extended : latest;
}
