import {
  type ListedPerson,
  type Page,
  type NamedPerson,
  presentName,
} from '@carpool/common';
import { Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { PageDto } from '../core/http/page.dto.ts';
import { TiesService } from './ties.service.ts';

/** Making a block also cancels seats: see cascades. */
@Controller()
export class TiesController {
  constructor(private readonly ties: TiesService) {}

  /** The riders whose requests you accept at once. */
  @Get('trusted')
  trusted(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<ListedPerson>> {
    return this.ties.trusted(userId, page);
  }

  /** Accepts this rider's later requests at once, while seats are free. */
  @Put('trusted/:userId')
  async trust(
    @CallerId() driverId: string,
    @IdParam('userId') riderId: string,
  ): Promise<NamedPerson> {
    return presentName(await this.ties.trust(driverId, riderId));
  }

  /** Stops trusting a rider. Their seats stay. */
  @Delete('trusted/:userId')
  @HttpCode(204)
  untrust(
    @CallerId() driverId: string,
    @IdParam('userId') riderId: string,
  ): Promise<void> {
    return this.ties.untrust(driverId, riderId);
  }

  /** The people whom you blocked. */
  @Get('blocks')
  blocked(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<ListedPerson>> {
    return this.ties.blocked(userId, page);
  }

  /** Lifts your block. Seats that it cancelled stay cancelled. */
  @Delete('blocks/:userId')
  @HttpCode(204)
  unblock(
    @CallerId() blockerId: string,
    @IdParam('userId') blockedId: string,
  ): Promise<void> {
    return this.ties.unblock(blockerId, blockedId);
  }
}
