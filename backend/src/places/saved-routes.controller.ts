import {
  addSavedRoute,
  editSavedRoute,
  type FirstRide,
  type Page,
  removeSavedRoute,
  type RouteRides,
  type SavedRoute,
  withId,
} from '@carpool/common';
import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { PageDto, pageOfList } from '../core/http/page.dto.ts';
import {
  ApiSearchQuery,
  type SearchDto,
  SearchQuery,
} from '../search/dto/search.dto.ts';
import { SavedRouteDto, SavedRoutePatchDto } from './dto/saved-route.dto.ts';
import { PlacesService } from './places.service.ts';
import { RouteRidesService } from './route-rides.service.ts';

@Controller('routes')
export class SavedRoutesController {
  constructor(
    private readonly saved: PlacesService,
    private readonly rides: RouteRidesService,
  ) {}

  /** Your routes, oldest first, each with its two places. */
  @Get()
  async list(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<SavedRoute>> {
    return pageOfList(await this.saved.routes(userId), page);
  }

  /** For each of your routes, how many rides match its next usual departure. */
  @Get('rides')
  async countRides(@CallerId() userId: string): Promise<Page<RouteRides>> {
    return { items: await this.rides.count(userId) };
  }

  /** For a search that found nothing: when the first ride between its ends leaves, on its day or later. */
  @Get('first-ride')
  @ApiSearchQuery()
  firstRide(
    @CallerId() userId: string,
    @SearchQuery() search: SearchDto,
  ): Promise<FirstRide> {
    return this.rides.first(userId, search);
  }

  /** One of your routes. */
  @Get(':id')
  async read(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<SavedRoute> {
    return withId(await this.saved.routes(userId), id);
  }

  /** Saves a route between places or points. The same pair again gives the first route. */
  @Post()
  add(
    @CallerId() userId: string,
    @Body() input: SavedRouteDto,
  ): Promise<SavedRoute> {
    return this.saved.edit(userId, (book, stamp) =>
      addSavedRoute(book, input, stamp),
    );
  }

  /** Changes a route. Swapping its two place ids reverses it. */
  @Patch(':id')
  change(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() patch: SavedRoutePatchDto,
  ): Promise<SavedRoute> {
    return this.saved.edit(userId, (book, stamp) =>
      editSavedRoute(book, id, patch, stamp),
    );
  }

  /** Deletes a route. Its places stay. */
  @Delete(':id')
  remove(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<SavedRoute> {
    return this.saved.edit(userId, (book) => removeSavedRoute(book, id));
  }
}
