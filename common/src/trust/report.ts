import { DAY, type Instant, toIso } from '../core/calendar.ts';
import { idField, oneOf, text } from '../core/fields.ts';
import { refuse } from '../problems/refusal.ts';
import { isDeleted } from '../users/account.ts';
import type { UserRecord } from '../users/user.ts';
import { checkSomeoneElse } from './ties.ts';

export const REPORT_REASONS = [
  'unsafe_driving',
  'harassment',
  'no_show',
  'false_profile',
  'money',
  'other',
] as const;
export const REPORTS_PER_DAY = 10;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFields = {
  userId: idField,
  reason: oneOf(REPORT_REASONS),
  message: text(1000, { mayBeEmpty: true }),
};

export interface ReportInput {
  userId: string;
  reason: ReportReason;
  message?: string;
}

export interface ReportRecord {
  id: string;
  reporterId: string;
  reportedId: string;
  reason: ReportReason;
  message: string;
  createdAt: Instant;
  /** When the operator dealt with it. */
  closedAt: Instant | null;
}

export interface Report extends Required<ReportInput> {
  id: string;
  createdAt: string;
}

/** `earlier` must hold the reporter's latest `REPORTS_PER_DAY` reports. */
export function newReport(
  id: string,
  reporter: { id: string; earlier: Pick<ReportRecord, 'createdAt'>[] },
  reported: Pick<UserRecord, 'id' | 'phone'>,
  input: Omit<ReportInput, 'userId'>,
  now: Instant,
): ReportRecord {
  checkSomeoneElse(reporter.id, reported.id);
  if (isDeleted(reported)) refuse('not_found');
  const inLastDay = reporter.earlier.filter(
    ({ createdAt }) => now - createdAt < DAY,
  );
  if (inLastDay.length >= REPORTS_PER_DAY) {
    refuse('too_many_reports', { max: REPORTS_PER_DAY });
  }
  return {
    id,
    reporterId: reporter.id,
    reportedId: reported.id,
    reason: input.reason,
    message: input.message ?? '',
    createdAt: now,
    closedAt: null,
  };
}

export function presentReport(report: ReportRecord): Report {
  return {
    id: report.id,
    userId: report.reportedId,
    reason: report.reason,
    message: report.message,
    createdAt: toIso(report.createdAt),
  };
}
