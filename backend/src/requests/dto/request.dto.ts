import {
  idField,
  oneOf,
  REQUEST_STATUSES,
  requestFields,
  type RequestInput,
  type RequestStatus,
} from '@carpool/common';
import { Nested, Parse } from '../../core/http/input.ts';
import { PageDto } from '../../core/http/page.dto.ts';
import { PointDto } from '../../core/http/point.dto.ts';

export class RequestDto implements RequestInput {
  @Parse(requestFields.seats) seats!: number;
  @Parse(requestFields.note, { optional: true }) note?: string;
  /** Within 2 km of the trip's start, which is the default. */
  @Nested(PointDto, { optional: true }) pickup?: PointDto;
}

export class DecisionDto {
  /** Your own words, for the other side. */
  @Parse(requestFields.message, { optional: true }) message?: string;
}

export class IncomingRequestsDto extends PageDto {
  @Parse(idField, { optional: true }) tripId?: string;
  @Parse(oneOf(REQUEST_STATUSES), { optional: true }) status?: RequestStatus;
}
