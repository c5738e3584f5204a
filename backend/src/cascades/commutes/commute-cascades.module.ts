import { Module } from '@nestjs/common';
import { TripsModule } from '../../trips/trips.module.ts';
import { CancelTripController } from './cancel-trip.controller.ts';

@Module({
  imports: [TripsModule],
  controllers: [CancelTripController],
})
export class CommuteCascadesModule {}
