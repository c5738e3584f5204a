import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type {
  GeoPlace,
  GeoRoute,
  GeoSources,
  Language,
  Page,
} from '@carpool/common';
import {
  Controller,
  createParamDecorator,
  Get,
  Param,
  Query,
  Res,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { LatLngDto, RouteEndsDto } from '../core/http/point.dto.ts';
import { GeoSearchDto, TileDto } from './dto/geo.dto.ts';
import { GeoService } from './geo.service.ts';

const AcceptedLanguage = createParamDecorator(
  (_, context) =>
    context.switchToHttp().getRequest<Request>().acceptsLanguages('en', 'ar') ||
    'en',
);

@Controller('geo')
export class GeoController {
  constructor(private readonly geo: GeoService) {}

  /** Up to 10 places, best first, named in the `Accept-Language`. */
  @Get('search')
  async search(
    @Query() { q, lat, lng, limit }: GeoSearchDto,
    @AcceptedLanguage() language: Language,
  ): Promise<Page<GeoPlace>> {
    const near = lat && lng ? { lat, lng } : undefined;
    const places = await this.geo.search(q, language, near);
    return { items: places.slice(0, limit) };
  }

  /** The nearest street, or else the nearest known place. */
  @Get('reverse')
  reverse(
    @Query() point: LatLngDto,
    @AcceptedLanguage() language: Language,
  ): Promise<GeoPlace> {
    return this.geo.reverse(point, language);
  }

  /** The way by road. Where no roads are known, a straight line marked `approximate`. */
  @Get('route')
  route(@Query() ends: RouteEndsDto): Promise<GeoRoute> {
    return this.geo.route(ends);
  }

  /** Whom to credit for the map data, and whether it has roads. */
  @Get('sources')
  sources(): Promise<GeoSources> {
    return this.geo.sources();
  }

  /** Land, water and place names as GeoJSON, for the web map. */
  @Get('basemap')
  async basemap(@Res() response: Response): Promise<void> {
    const basemap = await this.geo.basemap();
    response
      .set('Cache-Control', 'private, max-age=3600')
      .type('application/geo+json')
      .send(basemap);
  }

  /** The imported roads and their names as a vector tile, which is empty where there are none. */
  @Get('tiles/:z/:x/:y')
  async tile(@Param() tile: TileDto, @Res() response: Response): Promise<void> {
    // The compression middleware doesn't know this type, which shrinks to a third.
    const bytes = await promisify(gzip)(await this.geo.tile(tile));
    response
      .set('Content-Encoding', 'gzip')
      .set('Cache-Control', 'private, max-age=86400')
      .type('application/vnd.mapbox-vector-tile')
      .send(bytes);
  }
}
