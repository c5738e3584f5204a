import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.ts';
import { LiveAccessService } from './live-access.service.ts';
import { LiveGateway } from './live.gateway.ts';
import { LiveRoomsService } from './live-rooms.service.ts';

@Module({
  imports: [TripsModule],
  providers: [LiveAccessService, LiveRoomsService, LiveGateway],
  exports: [LiveRoomsService],
})
export class LiveModule {}
