import {
  dateTimeField,
  flagField,
  offerFields,
  type OfferInput,
  oneOf,
  TRIP_SCOPES,
  type TripInput,
  type TripScope,
} from '@carpool/common';
import { PartialType } from '@nestjs/swagger';
import { Parse } from '../../core/http/input.ts';
import { PageDto } from '../../core/http/page.dto.ts';
import { RoutePointsDto } from '../../core/http/point.dto.ts';

export class OfferDto extends RoutePointsDto implements OfferInput {
  @Parse(offerFields.vehicleId) vehicleId!: string;
  @Parse(offerFields.seats) seats!: number;
  /** EGP for the whole trip. */
  @Parse(offerFields.fuelCost) fuelCost!: number;
  @Parse(offerFields.notes, { optional: true }) notes?: string;
  /** Only members of these circles may see it. Empty means everyone. */
  @Parse(offerFields.circleIds, { optional: true }) circleIds?: string[];
  @Parse(offerFields.womenOnly, { optional: true }) womenOnly?: boolean;
}

export class TripDto extends OfferDto implements TripInput {
  /** Cairo time, unless it has an offset. */
  @Parse(dateTimeField) departAt!: string;
}

export class TripPatchDto extends PartialType(TripDto) {}

export class MyTripsDto extends PageDto {
  @Parse(oneOf(TRIP_SCOPES), { optional: true }) scope: TripScope = 'upcoming';
  /** Leaves out the trips that your own change to a schedule cancelled. */
  @Parse(flagField, { optional: true }) hideDaysOff?: boolean;
}
