import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { InboxModule } from '../inbox/inbox.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { TrustModule } from '../trust/trust.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { PlaceEntity } from './place.entity.ts';
import { PlacesController } from './places.controller.ts';
import { PlacesService } from './places.service.ts';
import { RideAlertsJob } from './ride-alerts.job.ts';
import { RouteRidesService } from './route-rides.service.ts';
import { SavedRouteEntity } from './saved-route.entity.ts';
import { SavedRoutesController } from './saved-routes.controller.ts';
import { SentAlertEntity } from './sent-alert.entity.ts';

@Module({
  imports: [
    MikroOrmModule.forFeature([PlaceEntity, SavedRouteEntity, SentAlertEntity]),
    InboxModule,
    TripsModule,
    TrustModule,
    UsersModule,
  ],
  controllers: [PlacesController, SavedRoutesController],
  providers: [PlacesService, RouteRidesService, RideAlertsJob],
  exports: [PlacesService],
})
export class PlacesModule {}
