import { geoQueryField, integer, LIMITS, pointFields } from '@carpool/common';
import { Parse } from '../../core/http/input.ts';

const MAX_ZOOM = 16;

export class GeoSearchDto {
  /** A name or its beginning, in Arabic, English or Franco-Arabic. */
  @Parse(geoQueryField) q!: string;
  /** With `lng`, ranks nearer places higher. */
  @Parse(pointFields.lat, { optional: true }) lat?: number;
  @Parse(pointFields.lng, { optional: true }) lng?: number;
  @Parse(integer(1, LIMITS.page), { optional: true }) limit?: number;
}

export class TileDto {
  @Parse(integer(0, MAX_ZOOM)) z!: number;
  @Parse(integer(0, 2 ** MAX_ZOOM - 1)) x!: number;
  @Parse(integer(0, 2 ** MAX_ZOOM - 1)) y!: number;
}
