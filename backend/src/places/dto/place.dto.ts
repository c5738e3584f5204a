import {
  flagField,
  idField,
  LIMITS,
  placeFields,
  type PlaceInput,
  type PlaceKind,
  setOf,
} from '@carpool/common';
import { Parse } from '../../core/http/input.ts';

const optional = { optional: true };

class PlaceExtrasDto {
  @Parse(placeFields.kind, optional) kind?: PlaceKind;
  @Parse(placeFields.note, optional) note?: string;
  @Parse(placeFields.providerPlaceId, optional) providerPlaceId?: string;
}

export class PlaceDto extends PlaceExtrasDto implements PlaceInput {
  @Parse(placeFields.label) label!: string;
  @Parse(placeFields.address) address!: string;
  @Parse(placeFields.lat) lat!: number;
  @Parse(placeFields.lng) lng!: number;
}

export class PlacePatchDto extends PlaceExtrasDto {
  @Parse(placeFields.label, optional) label?: string;
  @Parse(placeFields.address, optional) address?: string;
  @Parse(placeFields.lat, optional) lat?: number;
  @Parse(placeFields.lng, optional) lng?: number;
}

export class PlaceRemovalDto {
  @Parse(flagField, optional) withRoutes?: boolean;
}

export class PlaceOrderDto {
  @Parse(setOf(idField, { max: LIMITS.places })) ids!: string[];
}
