import {
  type BulkInput,
  idField,
  oneOf,
  REQUEST_STATUSES,
  REQUEST_TABS,
  requestFields,
  requestIdsField,
  type RequestInput,
  type RequestStatus,
  type RequestTab,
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

export class BulkDecisionDto implements BulkInput {
  @Parse(requestIdsField, { optional: true }) accept?: string[];
  @Parse(requestIdsField, { optional: true }) decline?: string[];
  /** Declines to undo, within a minute. */
  @Parse(requestIdsField, { optional: true }) reopen?: string[];
  /** Your own words, for the declined riders. */
  @Parse(requestFields.message, { optional: true }) message?: string;
}

export class PickupOrderDto {
  /** First to last. Riders who are left out follow. */
  @Parse(requestIdsField) requestIds!: string[];
}

export class IncomingRequestsDto extends PageDto {
  @Parse(idField, { optional: true }) tripId?: string;
  @Parse(oneOf(REQUEST_STATUSES), { optional: true }) status?: RequestStatus;
  /** `accepted` is seats on trips that are not over. `history` comes latest first. */
  @Parse(oneOf(REQUEST_TABS), { optional: true }) tab?: RequestTab;
}
