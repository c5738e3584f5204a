import type {
  ChangedSchedule,
  EffectReply,
  Holiday,
  KeptTrip,
  LocalTime,
  Schedule,
  ScheduleCalendar,
  ScheduleInput,
  SchedulePatch,
  SkipInput,
} from '@carpool/common';
import { api } from './api';

/** An input with the schedule that it is for. */
export type For<Input> = Input & { id: string };

export function fetchSchedules(): Promise<Schedule[]> {
  return api.getAll('/schedules');
}

export function fetchCalendar(
  id: string,
  month: string,
): Promise<ScheduleCalendar> {
  return api.get(`/schedules/${id}/calendar`, { month });
}

export function fetchKeptTrips(id: string): Promise<KeptTrip[]> {
  return api.getAll(`/schedules/${id}/kept`);
}

export function fetchHolidays(): Promise<Holiday[]> {
  return api.getAll('/holidays');
}

export function previewSchedule(input: ScheduleInput): Promise<EffectReply> {
  return api.post('/schedules/preview', input);
}

export function previewChange({
  id,
  ...patch
}: For<SchedulePatch>): Promise<EffectReply> {
  return api.post(`/schedules/${id}/preview`, patch);
}

export function previewSkip({
  id,
  ...skip
}: For<SkipInput>): Promise<EffectReply> {
  return api.post(`/schedules/${id}/skips/preview`, skip);
}

export function postSchedule(
  input: ScheduleInput,
  key: string,
): Promise<ChangedSchedule> {
  return api.post('/schedules', input, key);
}

export function changeSchedule({
  id,
  ...patch
}: For<SchedulePatch>): Promise<ChangedSchedule> {
  return api.patch(`/schedules/${id}`, patch);
}

export function removeSchedule({
  id,
  bothLegs,
}: For<{ bothLegs?: boolean }>): Promise<EffectReply> {
  return api.delete(`/schedules/${id}`, { bothLegs });
}

export function addReturn(
  { id, returnTime }: For<{ returnTime: LocalTime }>,
  key: string,
): Promise<ChangedSchedule> {
  return api.post(`/schedules/${id}/return`, { returnTime }, key);
}

export function skipDates(
  { id, ...skip }: For<SkipInput>,
  key: string,
): Promise<ChangedSchedule> {
  return api.post(`/schedules/${id}/skips`, skip, key);
}

export function restoreDates({
  id,
  ...skip
}: For<SkipInput>): Promise<ChangedSchedule> {
  return api.delete(`/schedules/${id}/skips`, skip);
}

export function alignTrips(
  { id, tripIds }: For<{ tripIds: string[] }>,
  key: string,
): Promise<EffectReply> {
  return api.post(`/schedules/${id}/align`, { tripIds }, key);
}
