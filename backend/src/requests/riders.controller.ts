import type { Page, TripRider } from '@carpool/common';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { PickupOrderDto } from './dto/request.dto.ts';
import { RequestReadsService } from './request-reads.service.ts';
import { RequestsService } from './requests.service.ts';

@Controller('trips/:id/riders')
export class RidersController {
  constructor(
    private readonly requests: RequestsService,
    private readonly reads: RequestReadsService,
  ) {}

  /** The confirmed riders in pickup order, for the driver and for each of them. */
  @Get()
  async list(
    @CallerId() userId: string,
    @IdParam() tripId: string,
  ): Promise<Page<TripRider>> {
    return { items: await this.reads.listRiders(userId, tripId) };
  }

  /** Sets the pickup order. */
  @Put('order')
  async reorder(
    @CallerId() userId: string,
    @IdParam() tripId: string,
    @Body() { requestIds }: PickupOrderDto,
  ): Promise<Page<TripRider>> {
    await this.requests.reorder(userId, tripId, requestIds);
    return this.list(userId, tripId);
  }
}
