// What a driver sends about a schedule, and the parsers that forms and DTOs share.
import type { LocalDate, LocalTime } from '../core/calendar.ts';
import {
  dateField,
  defineField,
  fault,
  type Field,
  flagField,
  idField,
  integer,
  numericField,
  type Parsed,
  setOf,
  timeField,
  weekdaysField,
} from '../core/fields.ts';
import { LIMITS } from '../core/limits.ts';
import type { OfferInput } from '../trips/offer.ts';
import {
  byStart,
  type DateRange,
  type TimeOverride,
  type WeekdayTimes,
} from './timetable.ts';

export interface ScheduleSettings extends OfferInput {
  departTime: LocalTime;
  weekdays: number[];
  /** Today by default. */
  startDate?: LocalDate;
  endDate: LocalDate;
  /** Sent whole: it replaces the stored one. */
  weekdayTimes?: WeekdayTimes;
  /** Sent whole: it replaces the stored list. */
  overrides?: TimeOverride[];
  active?: boolean;
}

export interface ScheduleInput extends ScheduleSettings {
  /** Adds a linked schedule the other way. */
  returnTime?: LocalTime;
  /** By the return's own weekdays and dates. Both are passed over without `returnTime`. */
  returnWeekdayTimes?: WeekdayTimes;
  returnOverrides?: TimeOverride[];
  skips?: DateRange[];
}

export interface ChangeOptions {
  /** Does the same to the paired schedule. Its times stay its own. */
  bothLegs?: boolean;
  /** Kept trips, from a preview, to move or cancel in the same transaction. */
  alignTripIds?: string[];
}

export interface SchedulePatch
  extends Partial<ScheduleSettings>, ChangeOptions {
  /** Replaces the other leg's `overrides` in the same step. */
  pairedOverrides?: TimeOverride[];
}

export type SkipInput = DateRange & ChangeOptions;

function isRecord(raw: unknown): raw is Record<string, unknown> {
  return typeof raw === 'object' && raw !== null && !Array.isArray(raw);
}

const rangeProperties = { from: dateField.schema, to: dateField.schema };

export const dateRangeField = defineField<DateRange>(
  { type: 'object', properties: rangeProperties },
  (raw) => {
    if (!isRecord(raw)) return fault('invalid_value');
    const from = dateField.parse(raw.from);
    if (from.fault) return from;
    const to = dateField.parse(raw.to);
    if (to.fault) return to;
    return to.value < from.value
      ? fault('ends_before_start')
      : { value: { from: from.value, to: to.value } };
  },
);

export const timeOverrideField = defineField<TimeOverride>(
  {
    type: 'object',
    properties: { ...rangeProperties, departTime: timeField.schema },
  },
  (raw) => {
    const range = dateRangeField.parse(raw);
    if (range.fault) return range;
    const time = timeField.parse((raw as TimeOverride).departTime);
    return time.fault
      ? time
      : { value: { ...range.value, departTime: time.value } };
  },
);

const overrideList = setOf(timeOverrideField, { max: LIMITS.scheduleRanges });

const overridesField: Field<TimeOverride[]> = {
  schema: overrideList.schema,
  parse(raw): Parsed<TimeOverride[]> {
    const parsed = overrideList.parse(raw);
    if (parsed.fault) return parsed;
    const value = parsed.value.sort(byStart);
    const overlap = value.some(
      ({ from }, index) => from <= (value[index - 1]?.to ?? ''),
    );
    return overlap ? fault('overrides_overlap') : { value };
  },
};

const weekdayTimesField = defineField<WeekdayTimes>(
  {
    type: 'object',
    additionalProperties: timeField.schema,
    example: { 4: '06:30' },
  },
  (raw) => {
    if (!isRecord(raw)) return fault('invalid_value');
    const value: WeekdayTimes = {};
    for (const [key, typed] of Object.entries(raw)) {
      const weekday = integer(0, 6).parse(key);
      if (weekday.fault) return weekday;
      const time = timeField.parse(typed);
      if (time.fault) return time;
      value[weekday.value] = time.value;
    }
    return { value };
  },
);

/** These come on top of `offerFields`. */
export const scheduleFields = {
  departTime: timeField,
  returnTime: timeField,
  weekdays: weekdaysField,
  startDate: dateField,
  endDate: dateField,
  weekdayTimes: weekdayTimesField,
  overrides: overridesField,
  skips: setOf(dateRangeField, { max: LIMITS.scheduleRanges }),
  active: flagField,
  bothLegs: flagField,
  tripIds: setOf(idField, { max: LIMITS.bulkDecision }),
  month: numericField<string>(
    { type: 'string', example: '2027-01' },
    (value) =>
      dateField.parse(`${value}-01`).fault ? fault('invalid_month') : { value },
  ),
};
