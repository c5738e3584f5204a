import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.ts';
import { TrustModule } from '../trust/trust.module.ts';
import { RequestReadsService } from './request-reads.service.ts';
import { RequestsController } from './requests.controller.ts';
import { RequestsService } from './requests.service.ts';
import { RidersController } from './riders.controller.ts';

@Module({
  imports: [TripsModule, TrustModule],
  controllers: [RequestsController, RidersController],
  providers: [RequestsService, RequestReadsService],
})
export class RequestsModule {}
