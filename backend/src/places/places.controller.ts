import {
  addPlace,
  editPlace,
  orderPlaces,
  type Page,
  type Place,
  removePlace,
  withId,
} from '@carpool/common';
import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { PageDto, pageOfList } from '../core/http/page.dto.ts';
import {
  PlaceDto,
  PlaceOrderDto,
  PlacePatchDto,
  PlaceRemovalDto,
} from './dto/place.dto.ts';
import { PlacesService } from './places.service.ts';

@Controller('places')
export class PlacesController {
  constructor(private readonly saved: PlacesService) {}

  /** Your places, in your order. */
  @Get()
  async list(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<Place>> {
    return pageOfList(await this.saved.places(userId), page);
  }

  /** One of your places. */
  @Get(':id')
  async read(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<Place> {
    return withId(await this.saved.places(userId), id);
  }

  /** Saves a place. There is at most one `home` and one `work`. */
  @Post()
  add(@CallerId() userId: string, @Body() input: PlaceDto): Promise<Place> {
    return this.saved.edit(userId, (book, stamp) =>
      addPlace(book, input, stamp),
    );
  }

  /** Puts the listed places first, in this order. */
  @Put('order')
  async order(
    @CallerId() userId: string,
    @Body() { ids }: PlaceOrderDto,
  ): Promise<Page<Place>> {
    return {
      items: await this.saved.edit(userId, (book) => orderPlaces(book, ids)),
    };
  }

  /** Changes a place. Its routes and their alerts follow; published trips don't. */
  @Patch(':id')
  change(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() patch: PlacePatchDto,
  ): Promise<Place> {
    return this.saved.edit(userId, (book) => editPlace(book, id, patch));
  }

  /** Deletes a place. If routes use it, `withRoutes=true` is needed, and deletes them too. */
  @Delete(':id')
  remove(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Query() { withRoutes }: PlaceRemovalDto,
  ): Promise<Place> {
    return this.saved.edit(userId, (book) => removePlace(book, id, withRoutes));
  }
}
