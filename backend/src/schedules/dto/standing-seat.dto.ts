import {
  dateField,
  type DateRange,
  flagField,
  idField,
  oneOf,
  requestFields,
  type SeatDecision,
  STANDING_SEAT_ROLES,
  STANDING_SEAT_STATUSES,
  type StandingSeatInput,
  type StandingSeatRole,
  type StandingSeatStatus,
  text,
  weekdaysField,
} from '@carpool/common';
import { Nested, Parse } from '../../core/http/input.ts';
import { PageDto } from '../../core/http/page.dto.ts';
import { PointDto } from '../../core/http/point.dto.ts';

const optional = { optional: true };

export class StandingSeatDto implements StandingSeatInput {
  @Parse(requestFields.seats) seats!: number;
  /** Some of the schedule's weekdays. 0 is Sunday. */
  @Parse(weekdaysField) weekdays!: number[];
  @Parse(requestFields.note, optional) note?: string;
  /** Within 2 km of the schedule's start, which is the default. */
  @Nested(PointDto, optional) pickup?: PointDto;
  /** Both legs, decided as one. */
  @Parse(flagField, optional) withReturn?: boolean;
}

export class SeatDecisionDto implements SeatDecision {
  /** Your own words, for the other side. */
  @Parse(requestFields.message, optional) message?: string;
}

export class ConfirmationDto implements SeatDecision {
  /** The `termsKey` that you saw. If the terms have changed since, nothing is confirmed. */
  @Parse(text(400), optional) termsKey?: string;
}

export class StandingSeatsDto extends PageDto {
  /** Both by default. */
  @Parse(oneOf(STANDING_SEAT_ROLES), optional) role?: StandingSeatRole;
  @Parse(oneOf(STANDING_SEAT_STATUSES), optional) status?: StandingSeatStatus;
  @Parse(idField, optional) scheduleId?: string;
}

export class DaysOffDto implements DateRange {
  @Parse(dateField) from!: string;
  /** The last day, included. */
  @Parse(dateField) to!: string;
}
