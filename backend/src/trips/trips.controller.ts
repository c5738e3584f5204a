import type { Page, Trip } from '@carpool/common';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { MyTripsDto, TripDto, TripPatchDto } from './dto/trip.dto.ts';
import { TripReadsService } from './trip-reads.service.ts';
import { TripsService } from './trips.service.ts';

@Controller('trips')
export class TripsController {
  constructor(
    private readonly trips: TripsService,
    private readonly reads: TripReadsService,
  ) {}

  /** Publishes a one-off trip. */
  @Post()
  async publish(
    @CallerId() userId: string,
    @Body() input: TripDto,
  ): Promise<Trip> {
    return this.reads.get(userId, await this.trips.publish(userId, input));
  }

  /** Your trips, as driver or rider. */
  @Get()
  listMine(
    @CallerId() userId: string,
    @Query() query: MyTripsDto,
  ): Promise<Page<Trip>> {
    return this.reads.listMine(userId, query);
  }

  /** One trip that you may see. */
  @Get(':id')
  read(@CallerId() userId: string, @IdParam() id: string): Promise<Trip> {
    return this.reads.get(userId, id);
  }

  /** Changes a scheduled trip. Riders keep their requests and are told. */
  @Patch(':id')
  async edit(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() patch: TripPatchDto,
  ): Promise<Trip> {
    await this.trips.edit(userId, id, patch);
    return this.reads.get(userId, id);
  }

  /** Starts your trip, from 30 minutes before its departure. */
  @Post(':id/start')
  @HttpCode(200)
  async start(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<Trip> {
    await this.trips.start(userId, id);
    return this.reads.get(userId, id);
  }

  /** Completes your active trip. */
  @Post(':id/end')
  @HttpCode(200)
  async end(@CallerId() userId: string, @IdParam() id: string): Promise<Trip> {
    await this.trips.end(userId, id);
    return this.reads.get(userId, id);
  }
}
