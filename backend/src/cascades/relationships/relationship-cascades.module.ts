import { Module } from '@nestjs/common';
import { InboxModule } from '../../inbox/inbox.module.ts';
import { LiveModule } from '../../live/live.module.ts';
import { SchedulesModule } from '../../schedules/schedules.module.ts';
import { TrustModule } from '../../trust/trust.module.ts';
import { RelationshipsController } from './relationships.controller.ts';
import { RelationshipsService } from './relationships.service.ts';
import { RideScopes } from './ride-scopes.ts';

@Module({
  imports: [InboxModule, LiveModule, SchedulesModule, TrustModule],
  controllers: [RelationshipsController],
  providers: [RelationshipsService, RideScopes],
  exports: [RideScopes],
})
export class RelationshipCascadesModule {}
