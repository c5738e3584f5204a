import type {
  KeptTrip,
  Page,
  Schedule,
  ScheduleCalendar,
  Trip,
} from '@carpool/common';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import { PageDto } from '../core/http/page.dto.ts';
import { MonthDto } from './dto/schedule.dto.ts';
import { ScheduleReadsService } from './schedule-reads.service.ts';

@ApiTags('Schedules')
@Controller('schedules')
export class ScheduleReadsController {
  constructor(private readonly reads: ScheduleReadsService) {}

  /** Your schedules, newest first, each with its next trip. */
  @Get()
  list(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<Schedule>> {
    return this.reads.list(userId, page);
  }

  /** One of your schedules. */
  @Get(':id')
  read(@CallerId() userId: string, @IdParam() id: string): Promise<Schedule> {
    return this.reads.get(userId, id);
  }

  /** Its future trips by date, cancelled ones left out. */
  @Get(':id/trips')
  trips(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Query() page: PageDto,
  ): Promise<Page<Trip>> {
    return this.reads.trips(userId, id, page);
  }

  /** The trips of both legs that differ from their schedule, and what aligning would do. */
  @Get(':id/kept')
  kept(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<Page<KeptTrip>> {
    return this.reads.kept(userId, id);
  }

  /** Every day of a month: booked, empty, skipped, changed, a holiday or beyond the 14 days. */
  @Get(':id/calendar')
  calendar(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Query() { month }: MonthDto,
  ): Promise<ScheduleCalendar> {
    return this.reads.calendar(userId, id, month);
  }
}
