import type {
  BulkResult,
  IncomingRequest,
  Page,
  RequestAction,
  SeatRequest,
} from '@carpool/common';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import {
  BulkDecisionDto,
  DecisionDto,
  IncomingRequestsDto,
  RequestDto,
} from './dto/request.dto.ts';
import { RequestReadsService } from './request-reads.service.ts';
import { RequestsService } from './requests.service.ts';

@Controller()
export class RequestsController {
  constructor(
    private readonly requests: RequestsService,
    private readonly reads: RequestReadsService,
  ) {}

  /** Asks for seats on a trip. */
  @Post('trips/:id/requests')
  async ask(
    @CallerId() userId: string,
    @IdParam() tripId: string,
    @Body() input: RequestDto,
  ): Promise<SeatRequest> {
    return this.reads.get(
      userId,
      await this.requests.ask(userId, tripId, input),
    );
  }

  /** Requests for the trips that you drive, soonest first. */
  @Get('requests')
  list(
    @CallerId() userId: string,
    @Query() query: IncomingRequestsDto,
  ): Promise<Page<IncomingRequest>> {
    return this.reads.listIncoming(userId, query);
  }

  /** Decides up to 100 requests, each alone and in order, accepts first. */
  @Post('requests/decide')
  @HttpCode(200)
  async decide(
    @CallerId() userId: string,
    @Body() input: BulkDecisionDto,
  ): Promise<Page<BulkResult>> {
    return { items: await this.requests.decide(userId, input) };
  }

  /** One request, for its rider or its driver. */
  @Get('requests/:id')
  read(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<SeatRequest> {
    return this.reads.get(userId, id);
  }

  /** Gives the rider their seats. */
  @Post('requests/:id/accept')
  @HttpCode(200)
  accept(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() body: DecisionDto,
  ): Promise<SeatRequest> {
    return this.act('accept', userId, id, body);
  }

  /** Declines a pending request. */
  @Post('requests/:id/decline')
  @HttpCode(200)
  decline(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() body: DecisionDto,
  ): Promise<SeatRequest> {
    return this.act('decline', userId, id, body);
  }

  /** Undoes a decline, within a minute. */
  @Post('requests/:id/reopen')
  @HttpCode(200)
  reopen(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() body: DecisionDto,
  ): Promise<SeatRequest> {
    return this.act('reopen', userId, id, body);
  }

  /** The rider withdraws, or the driver removes them. */
  @Post('requests/:id/cancel')
  @HttpCode(200)
  cancel(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() body: DecisionDto,
  ): Promise<SeatRequest> {
    return this.act('cancel', userId, id, body);
  }

  /** Marks the rider as picked up. */
  @Post('requests/:id/pickup')
  @HttpCode(200)
  pickup(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() body: DecisionDto,
  ): Promise<SeatRequest> {
    return this.act('pickup', userId, id, body);
  }

  private async act(
    action: RequestAction,
    userId: string,
    id: string,
    { message }: DecisionDto,
  ): Promise<SeatRequest> {
    await this.requests.act(userId, id, action, message);
    return this.reads.get(userId, id);
  }
}
