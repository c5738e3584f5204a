import { Module } from '@nestjs/common';
import { AuthModule } from '../../auth/auth.module.ts';
import { InboxModule } from '../../inbox/inbox.module.ts';
import { PlacesModule } from '../../places/places.module.ts';
import { SchedulesModule } from '../../schedules/schedules.module.ts';
import { TripsModule } from '../../trips/trips.module.ts';
import { TrustModule } from '../../trust/trust.module.ts';
import { UsersModule } from '../../users/users.module.ts';
import { VehiclesModule } from '../../vehicles/vehicles.module.ts';
import { RelationshipCascadesModule } from '../relationships/relationship-cascades.module.ts';
import { AccountController } from './account.controller.ts';
import { ClosuresService } from './closures.service.ts';
import { Eraser } from './eraser.ts';
import { Exporter } from './exporter.ts';
import { ProfilesService } from './profiles.service.ts';

@Module({
  imports: [
    AuthModule,
    InboxModule,
    PlacesModule,
    RelationshipCascadesModule,
    SchedulesModule,
    TripsModule,
    TrustModule,
    UsersModule,
    VehiclesModule,
  ],
  controllers: [AccountController],
  providers: [ProfilesService, ClosuresService, Eraser, Exporter],
})
export class AccountCascadesModule {}
