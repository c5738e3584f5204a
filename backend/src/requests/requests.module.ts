import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.ts';
import { RequestReadsService } from './request-reads.service.ts';
import { RequestsController } from './requests.controller.ts';
import { RequestsService } from './requests.service.ts';

@Module({
  imports: [TripsModule],
  controllers: [RequestsController],
  providers: [RequestsService, RequestReadsService],
})
export class RequestsModule {}
