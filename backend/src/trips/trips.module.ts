import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { InboxModule } from '../inbox/inbox.module.ts';
import { TrustModule } from '../trust/trust.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { DeadlinesJob } from './deadlines.job.ts';
import { LedgerLoader } from './ledger-loader.ts';
import { LedgerService } from './ledger.service.ts';
import { LedgerWriter } from './ledger-writer.ts';
import { SeatRequestEntity } from './seat-request.entity.ts';
import { TripEntity } from './trip.entity.ts';
import { TripReadsService } from './trip-reads.service.ts';
import { TripsController } from './trips.controller.ts';
import { TripsService } from './trips.service.ts';

@Module({
  imports: [
    MikroOrmModule.forFeature([TripEntity, SeatRequestEntity]),
    InboxModule,
    TrustModule,
    UsersModule,
    VehiclesModule,
  ],
  controllers: [TripsController],
  providers: [
    TripsService,
    TripReadsService,
    LedgerService,
    LedgerLoader,
    LedgerWriter,
    DeadlinesJob,
  ],
  exports: [TripsService, TripReadsService, LedgerService],
})
export class TripsModule {}
