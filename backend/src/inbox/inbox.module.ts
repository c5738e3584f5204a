import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { GeoModule } from '../geo/geo.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { InboxController } from './inbox.controller.ts';
import { InboxService } from './inbox.service.ts';
import { NoticeEntity } from './notice.entity.ts';

@Module({
  imports: [MikroOrmModule.forFeature([NoticeEntity]), GeoModule, UsersModule],
  controllers: [InboxController],
  providers: [InboxService],
  exports: [InboxService],
})
export class InboxModule {}
