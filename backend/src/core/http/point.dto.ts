import {
  type LatLng,
  type Point,
  pointFields,
  type RouteEnds,
  type RoutePoints,
} from '@carpool/common';
import { Parse } from './input.ts';

export class LatLngDto implements LatLng {
  @Parse(pointFields.lat) lat!: number;
  @Parse(pointFields.lng) lng!: number;
}

export class PointDto extends LatLngDto implements Point {
  @Parse(pointFields.address) address!: string;
}

export class RouteEndsDto implements RouteEnds {
  @Parse(pointFields.lat) fromLat!: number;
  @Parse(pointFields.lng) fromLng!: number;
  @Parse(pointFields.lat) toLat!: number;
  @Parse(pointFields.lng) toLng!: number;
}

export class RoutePointsDto extends RouteEndsDto implements RoutePoints {
  @Parse(pointFields.address) fromAddress!: string;
  @Parse(pointFields.address) toAddress!: string;
}
