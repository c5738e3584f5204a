import {
  type Page,
  restoreStandingDays,
  type ScheduleOffer,
  type ScheduleRegulars,
  skipStandingDays,
  type StandingSeat,
} from '@carpool/common';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { CallerId } from '../../core/http/access.ts';
import { IdParam } from '../../core/http/input.ts';
import {
  ConfirmationDto,
  DaysOffDto,
  SeatDecisionDto,
  StandingSeatDto,
  StandingSeatsDto,
} from '../dto/standing-seat.dto.ts';
import { StandingSeatsService } from './standing-seats.service.ts';

@Controller()
export class StandingSeatsController {
  constructor(private readonly seats: StandingSeatsService) {}

  /** What a rider needs to know of a schedule to ask for a standing seat on it. */
  @Get('schedules/:id/offer')
  offer(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<ScheduleOffer> {
    return this.seats.offer(userId, id);
  }

  /** The regulars of your schedule, by weekday. */
  @Get('schedules/:id/regulars')
  regulars(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<ScheduleRegulars> {
    return this.seats.regulars(userId, id);
  }

  /** Asks once for a seat on some weekdays of a schedule. */
  @Post('schedules/:id/standing-seats')
  ask(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() input: StandingSeatDto,
  ): Promise<StandingSeat> {
    return this.seats.ask(userId, id, input);
  }

  /** Your standing seats, as rider or driver, newest first. */
  @Get('standing-seats')
  list(
    @CallerId() userId: string,
    @Query() query: StandingSeatsDto,
  ): Promise<Page<StandingSeat>> {
    return this.seats.list(userId, query);
  }

  /** One standing seat, with its coming days. */
  @Get('standing-seats/:id')
  read(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<StandingSeat> {
    return this.seats.get(userId, id);
  }

  /** Accepts it, and books every matching trip, now and at each top-up. */
  @Post('standing-seats/:id/accept')
  @HttpCode(200)
  accept(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() decision: SeatDecisionDto,
  ): Promise<StandingSeat> {
    return this.seats.act(userId, id, 'accept', decision);
  }

  /** Declines a pending standing seat. */
  @Post('standing-seats/:id/decline')
  @HttpCode(200)
  decline(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() decision: SeatDecisionDto,
  ): Promise<StandingSeat> {
    return this.seats.act(userId, id, 'decline', decision);
  }

  /** Undoes a decline within a minute of it, and withdraws the rider's notice. */
  @Post('standing-seats/:id/reopen')
  @HttpCode(200)
  reopen(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<StandingSeat> {
    return this.seats.act(userId, id, 'reopen', {});
  }

  /** Ends it, from either side, and frees its future seats. */
  @Post('standing-seats/:id/cancel')
  @HttpCode(200)
  cancel(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() decision: SeatDecisionDto,
  ): Promise<StandingSeat> {
    return this.seats.act(userId, id, 'cancel', decision);
  }

  /** The rider takes days off, both ways. Seats booked on them are freed. */
  @Post('standing-seats/:id/skips')
  @HttpCode(200)
  skip(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() range: DaysOffDto,
  ): Promise<StandingSeat> {
    return this.seats.changeDaysOff(userId, id, skipStandingDays, range);
  }

  /** The rider takes back days that they gave up. Each is booked if it still has room. */
  @Delete('standing-seats/:id/skips')
  restore(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Query() range: DaysOffDto,
  ): Promise<StandingSeat> {
    return this.seats.changeDaysOff(userId, id, restoreStandingDays, range);
  }

  /** Agrees to the schedule's new cost or route, and books the days that were held back. */
  @Post('standing-seats/:id/confirm')
  @HttpCode(200)
  confirm(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() decision: ConfirmationDto,
  ): Promise<StandingSeat> {
    return this.seats.act(userId, id, 'confirm', decision);
  }
}
