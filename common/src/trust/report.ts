import { type Instant, toIso } from '../core/calendar.ts';
import { idField, oneOf, text } from '../core/fields.ts';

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

export function presentReport(report: ReportRecord): Report {
  return {
    id: report.id,
    userId: report.reportedId,
    reason: report.reason,
    message: report.message,
    createdAt: toIso(report.createdAt),
  };
}
