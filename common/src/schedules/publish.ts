import { addDays, type LocalTime } from '../core/calendar.ts';
import { endOf, routeBetween, startOf } from '../core/point.ts';
import { refuse, refuseField } from '../problems/refusal.ts';
import { checkOffer, toOffer } from '../trips/offer.ts';
import type { ScheduleBook } from './book.ts';
import { checkSpan, checkWithinAYear, comingSkips } from './check.ts';
import type { ScheduleInput } from './fields.ts';
import type { ScheduleRecord } from './records.ts';
import { type ScheduleResult, settle } from './settle.ts';
import { returnsNextDay, shiftRange, shiftWeekdays } from './timetable.ts';

function pairUp(
  book: ScheduleBook,
  outbound: ScheduleRecord,
  returnTime: LocalTime,
  {
    returnWeekdayTimes = {},
    returnOverrides = [],
  }: Partial<ScheduleInput> = {},
): [ScheduleRecord, ScheduleRecord] {
  if (returnTime === outbound.departTime) {
    refuseField('returnTime', 'return_at_departure');
  }
  const isOvernight = returnsNextDay(outbound.departTime, returnTime);
  const days = isOvernight ? 1 : 0;
  const id = book.ledger.newId();
  return [
    { ...outbound, pairedScheduleId: id, pairedDayShift: days },
    {
      ...outbound,
      ...routeBetween(endOf(outbound), startOf(outbound)),
      id,
      pairedScheduleId: outbound.id,
      pairedDayShift: isOvernight ? -1 : 0,
      isReturn: true,
      departTime: returnTime,
      weekdayTimes: returnWeekdayTimes,
      overrides: returnOverrides,
      weekdays: shiftWeekdays(outbound.weekdays, days),
      startDate: addDays(outbound.startDate, days),
      endDate: addDays(outbound.endDate, days),
      skips: outbound.skips.map((skip) => shiftRange(skip, days)),
      createdAt: book.ledger.now,
    },
  ];
}

export function publishSchedule(
  book: ScheduleBook,
  driverId: string,
  input: ScheduleInput,
): ScheduleResult {
  const { ledger, today } = book;
  const offer = toOffer(driverId, input);
  const chosen = book.vehicles.find(({ id }) => id === input.vehicleId);
  const schedule: ScheduleRecord = {
    ...offer,
    id: ledger.newId(),
    vehicleId: input.vehicleId,
    vehicle: checkOffer(offer, ledger.person(driverId), chosen),
    departTime: input.departTime,
    weekdays: [...input.weekdays].sort(),
    weekdayTimes: input.weekdayTimes ?? {},
    overrides: input.overrides ?? [],
    skips: comingSkips(input.skips ?? [], today),
    startDate: input.startDate ?? today,
    endDate: input.endDate,
    active: input.active ?? true,
    pairedScheduleId: null,
    pairedDayShift: 0,
    isReturn: false,
    topUpOn: today,
    remindedOf: null,
    createdAt: ledger.now,
  };
  checkSpan(schedule, today);
  for (const { to } of schedule.skips) checkWithinAYear('skips', to, today);
  const { returnTime } = input;
  return settle(
    book,
    returnTime ? pairUp(book, schedule, returnTime, input) : [schedule],
  );
}

export function addReturnLeg(
  book: ScheduleBook,
  driverId: string,
  scheduleId: string,
  returnTime: LocalTime,
): ScheduleResult {
  const schedule = book.ownSchedule(driverId, scheduleId);
  if (schedule.pairedScheduleId) refuse('already_has_return');
  if (schedule.endDate < book.today) refuse('schedule_ended');
  return settle(book, pairUp(book, schedule, returnTime));
}
