import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { InboxModule } from '../inbox/inbox.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { BookStore } from './book-store.ts';
import { EmptiedTripsJob } from './emptied-trips.job.ts';
import { EndingReminderJob } from './ending-reminder.job.ts';
import { HolidayChangeEntity } from './holidays/holiday-change.entity.ts';
import { HolidaysController } from './holidays/holidays.controller.ts';
import { HolidaysService } from './holidays/holidays.service.ts';
import { ScheduleBooks } from './schedule-books.service.ts';
import { ScheduleReadsController } from './schedule-reads.controller.ts';
import { ScheduleReadsService } from './schedule-reads.service.ts';
import { ScheduleEntity } from './schedule.entity.ts';
import { SchedulesController } from './schedules.controller.ts';
import { SchedulesService } from './schedules.service.ts';
import { StandingSeatEntity } from './standing-seats/standing-seat.entity.ts';
import { StandingSeatsController } from './standing-seats/standing-seats.controller.ts';
import { StandingSeatsService } from './standing-seats/standing-seats.service.ts';
import { TopUpJob } from './top-up.job.ts';

@Module({
  imports: [
    MikroOrmModule.forFeature([
      ScheduleEntity,
      StandingSeatEntity,
      HolidayChangeEntity,
    ]),
    InboxModule,
    TripsModule,
    UsersModule,
    VehiclesModule,
  ],
  controllers: [
    SchedulesController,
    ScheduleReadsController,
    StandingSeatsController,
    HolidaysController,
  ],
  providers: [
    BookStore,
    ScheduleBooks,
    SchedulesService,
    ScheduleReadsService,
    StandingSeatsService,
    HolidaysService,
    TopUpJob,
    EmptiedTripsJob,
    EndingReminderJob,
  ],
  exports: [ScheduleBooks, ScheduleReadsService, StandingSeatsService],
})
export class SchedulesModule {}
