import { Module } from '@nestjs/common';
import { SchedulesModule } from '../../schedules/schedules.module.ts';
import { TripsModule } from '../../trips/trips.module.ts';
import { VehiclesModule } from '../../vehicles/vehicles.module.ts';
import { CancelTripController } from './cancel-trip.controller.ts';
import { VehicleChangesController } from './vehicle-changes.controller.ts';
import { VehicleChangesService } from './vehicle-changes.service.ts';

@Module({
  imports: [SchedulesModule, TripsModule, VehiclesModule],
  controllers: [CancelTripController, VehicleChangesController],
  providers: [VehicleChangesService],
})
export class CommuteCascadesModule {}
