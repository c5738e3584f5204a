import {
  idField,
  savedRouteFields,
  type SavedRouteInput,
} from '@carpool/common';
import { Nested, Parse } from '../../core/http/input.ts';
import { PointDto } from '../../core/http/point.dto.ts';

const optional = { optional: true };
const clearable = { optional: true, nullable: true };

class RouteOptionsDto {
  @Parse(idField, optional) fromPlaceId?: string;
  @Parse(idField, optional) toPlaceId?: string;
  @Nested(PointDto, optional) from?: PointDto;
  @Nested(PointDto, optional) to?: PointDto;
  @Parse(savedRouteFields.usualTime, clearable) usualTime?: string | null;
  @Parse(savedRouteFields.weekdays, clearable) weekdays?: number[] | null;
  @Parse(savedRouteFields.alert, optional) alert?: boolean;
}

export class SavedRouteDto extends RouteOptionsDto implements SavedRouteInput {
  @Parse(savedRouteFields.label) label!: string;
}

export class SavedRoutePatchDto extends RouteOptionsDto {
  @Parse(savedRouteFields.label, optional) label?: string;
}
