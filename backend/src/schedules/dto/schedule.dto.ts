import {
  type ChangeOptions,
  dateField,
  type DateRange,
  scheduleFields as fields,
  type ScheduleInput,
  type ScheduleSettings,
  type SkipInput,
  type TimeOverride,
  type WeekdayTimes,
} from '@carpool/common';
import { IntersectionType, PartialType } from '@nestjs/swagger';
import { Parse } from '../../core/http/input.ts';
import { OfferDto } from '../../trips/dto/trip.dto.ts';

const optional = { optional: true };

class ScheduleSettingsDto extends OfferDto implements ScheduleSettings {
  /** Cairo time. */
  @Parse(fields.departTime) departTime!: string;
  /** 0 is Sunday. */
  @Parse(fields.weekdays) weekdays!: number[];
  /** Today by default. */
  @Parse(fields.startDate, optional) startDate?: string;
  /** The last day, at most a year ahead. */
  @Parse(fields.endDate) endDate!: string;
  /** Weekdays with a time of their own. */
  @Parse(fields.weekdayTimes, optional) weekdayTimes?: WeekdayTimes;
  /** Dated time changes, such as Ramadan hours. They may not overlap. */
  @Parse(fields.overrides, optional) overrides?: TimeOverride[];
  /** False pauses it. */
  @Parse(fields.active, optional) active?: boolean;
}

export class ScheduleDto extends ScheduleSettingsDto implements ScheduleInput {
  /** Adds a linked schedule the other way. Earlier than `departTime` means the next day. */
  @Parse(fields.returnTime, optional) returnTime?: string;
  /** The return's `weekdayTimes`. */
  @Parse(fields.weekdayTimes, optional) returnWeekdayTimes?: WeekdayTimes;
  /** The return's `overrides`. */
  @Parse(fields.overrides, optional) returnOverrides?: TimeOverride[];
  /** Dates with no trip. */
  @Parse(fields.skips, optional) skips?: DateRange[];
}

export class LegsDto {
  /** Does the same to the paired schedule. Its times stay its own. */
  @Parse(fields.bothLegs, optional) bothLegs?: boolean;
}

class ChangeOptionsDto extends LegsDto implements ChangeOptions {
  /** Kept trips, from a preview, to move or cancel in the same step. */
  @Parse(fields.tripIds, optional) alignTripIds?: string[];
}

export class SchedulePatchDto extends IntersectionType(
  PartialType(ScheduleSettingsDto),
  ChangeOptionsDto,
) {
  /** Replaces the other leg's `overrides` in the same step. */
  @Parse(fields.overrides, optional) pairedOverrides?: TimeOverride[];
}

export class SkipDto extends ChangeOptionsDto implements SkipInput {
  @Parse(dateField) from!: string;
  /** The last day, included. */
  @Parse(dateField) to!: string;
}

export class ReturnLegDto {
  @Parse(fields.returnTime) returnTime!: string;
}

export class AlignDto {
  @Parse(fields.tripIds) tripIds!: string[];
}

export class MonthDto {
  /** This month by default. */
  @Parse(fields.month, optional) month?: string;
}
