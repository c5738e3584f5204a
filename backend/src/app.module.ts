import { type DynamicModule, Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.ts';
import { CascadesModule } from './cascades/cascades.module.ts';
import type { Clock } from './core/clock.ts';
import type { AppConfig } from './core/config.ts';
import { CoreModule } from './core/core.module.ts';
import { GeoModule } from './geo/geo.module.ts';
import { InboxModule } from './inbox/inbox.module.ts';
import { LiveModule } from './live/live.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { RequestsModule } from './requests/requests.module.ts';
import { SchedulesModule } from './schedules/schedules.module.ts';
import { SearchModule } from './search/search.module.ts';
import { TripsModule } from './trips/trips.module.ts';
import { TrustModule } from './trust/trust.module.ts';
import { UsersModule } from './users/users.module.ts';
import { VehiclesModule } from './vehicles/vehicles.module.ts';

@Module({})
export class AppModule {
  static forRoot(config: AppConfig, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      imports: [
        CoreModule.forRoot(config, clock),
        // Before TripsModule, whose `/trips/:id` would swallow `/trips/search`.
        SearchModule,
        UsersModule,
        GeoModule,
        AuthModule,
        InboxModule,
        TrustModule,
        VehiclesModule,
        TripsModule,
        SchedulesModule,
        RequestsModule,
        LiveModule,
        PlacesModule,
        CascadesModule,
      ],
    };
  }
}
