import type {
  DateRange,
  ScheduleOffer,
  ScheduleRegulars,
  StandingSeat,
  StandingSeatAction,
  StandingSeatInput,
  StandingSeatQuery,
} from '@carpool/common';
import { api } from './api';

export interface StandingSeatDecision {
  id: string;
  action: StandingSeatAction;
  message?: string;
  termsKey?: string;
}

export function fetchScheduleOffer(scheduleId: string): Promise<ScheduleOffer> {
  return api.get(`/schedules/${scheduleId}/offer`);
}

export function fetchRegulars(scheduleId: string): Promise<ScheduleRegulars> {
  return api.get(`/schedules/${scheduleId}/regulars`);
}

export function fetchStandingSeats(
  query: StandingSeatQuery,
): Promise<StandingSeat[]> {
  return api.getAll('/standing-seats', query);
}

export function fetchStandingSeat(id: string): Promise<StandingSeat> {
  return api.get(`/standing-seats/${id}`);
}

export function postStandingSeat(
  { scheduleId, ...input }: StandingSeatInput & { scheduleId: string },
  key: string,
): Promise<StandingSeat> {
  return api.post(`/schedules/${scheduleId}/standing-seats`, input, key);
}

export function actOnStandingSeat({
  id,
  action,
  ...body
}: StandingSeatDecision): Promise<StandingSeat> {
  return api.post(`/standing-seats/${id}/${action}`, body);
}

export type DaysOff = DateRange & { id: string };

export function skipStandingDays(
  { id, ...range }: DaysOff,
  key: string,
): Promise<StandingSeat> {
  return api.post(`/standing-seats/${id}/skips`, range, key);
}

export function restoreStandingDays({
  id,
  ...range
}: DaysOff): Promise<StandingSeat> {
  return api.delete(`/standing-seats/${id}/skips`, range);
}
