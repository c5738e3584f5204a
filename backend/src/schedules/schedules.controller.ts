import {
  addReturnLeg,
  alignSchedule,
  type ChangedSchedule,
  editSchedule,
  type EffectReply,
  publishSchedule,
  restoreDates,
  skipDates,
} from '@carpool/common';
import {
  Body,
  Controller,
  Delete,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { IdParam } from '../core/http/input.ts';
import {
  AlignDto,
  LegsDto,
  ReturnLegDto,
  ScheduleDto,
  SchedulePatchDto,
  SkipDto,
} from './dto/schedule.dto.ts';
import { SchedulesService } from './schedules.service.ts';

@Controller('schedules')
export class SchedulesController {
  constructor(private readonly schedules: SchedulesService) {}

  /** Publishes a schedule, with its trips for the next 14 days. */
  @Post()
  publish(
    @CallerId() driverId: string,
    @Body() input: ScheduleDto,
  ): Promise<ChangedSchedule> {
    return this.schedules.apply({ driverId }, (book) =>
      publishSchedule(book, driverId, input),
    );
  }

  /** What publishing would do. Nothing is saved. */
  @Post('preview')
  @HttpCode(200)
  previewPublish(
    @CallerId() driverId: string,
    @Body() input: ScheduleDto,
  ): Promise<EffectReply> {
    return this.schedules.preview({ driverId }, (book) =>
      publishSchedule(book, driverId, input),
    );
  }

  /** Edits, pauses, resumes or extends it. Booked trips stay as they are, and come back as `kept`. */
  @Patch(':id')
  edit(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Body() patch: SchedulePatchDto,
  ): Promise<ChangedSchedule> {
    return this.schedules.apply({ ...patch, driverId, id }, (book) =>
      editSchedule(book, driverId, id, patch),
    );
  }

  /** What an edit would do. Nothing is saved. */
  @Post(':id/preview')
  @HttpCode(200)
  previewEdit(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Body() patch: SchedulePatchDto,
  ): Promise<EffectReply> {
    return this.schedules.preview({ ...patch, driverId, id }, (book) =>
      editSchedule(book, driverId, id, patch),
    );
  }

  /** Deletes it. Its future trips are cancelled, booked or not, and its standing seats end. */
  @Delete(':id')
  remove(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Query() { bothLegs }: LegsDto,
  ): Promise<EffectReply> {
    return this.schedules.remove(driverId, id, bothLegs);
  }

  /** Adds a return leg to a schedule that has none. */
  @Post(':id/return')
  addReturn(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Body() { returnTime }: ReturnLegDto,
  ): Promise<ChangedSchedule> {
    return this.schedules.apply({ driverId, id }, (book) =>
      addReturnLeg(book, driverId, id, returnTime),
    );
  }

  /** Skips a range of dates. Booked trips stay until they are aligned. */
  @Post(':id/skips')
  @HttpCode(200)
  skip(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Body() input: SkipDto,
  ): Promise<ChangedSchedule> {
    return this.schedules.apply({ ...input, driverId, id }, (book) =>
      skipDates(book, driverId, id, input),
    );
  }

  /** What a skip would do. Nothing is saved. */
  @Post(':id/skips/preview')
  @HttpCode(200)
  previewSkip(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Body() input: SkipDto,
  ): Promise<EffectReply> {
    return this.schedules.preview({ ...input, driverId, id }, (book) =>
      skipDates(book, driverId, id, input),
    );
  }

  /** Brings skipped dates back. The range may be part of a longer skip. */
  @Delete(':id/skips')
  restore(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Query() input: SkipDto,
  ): Promise<ChangedSchedule> {
    return this.schedules.apply({ ...input, driverId, id }, (book) =>
      restoreDates(book, driverId, id, input),
    );
  }

  /** Moves or cancels kept trips to follow the schedule, all or none. Riders are told. */
  @Post(':id/align')
  @HttpCode(200)
  align(
    @CallerId() driverId: string,
    @IdParam() id: string,
    @Body() { tripIds }: AlignDto,
  ): Promise<ChangedSchedule> {
    return this.schedules.apply(
      { driverId, id, alignTripIds: tripIds },
      (book) => alignSchedule(book, driverId, id, tripIds),
    );
  }
}
