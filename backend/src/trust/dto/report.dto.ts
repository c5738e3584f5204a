import {
  reportFields,
  type ReportInput,
  type ReportReason,
} from '@carpool/common';
import { Parse } from '../../core/http/input.ts';

export class ReportDto implements ReportInput {
  @Parse(reportFields.userId) userId!: string;
  @Parse(reportFields.reason) reason!: ReportReason;
  @Parse(reportFields.message, { optional: true }) message?: string;
}
