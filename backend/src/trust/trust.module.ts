import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.ts';
import { BlockEntity } from './block.entity.ts';
import { CircleEntity } from './circle.entity.ts';
import { CircleMemberEntity } from './circle-member.entity.ts';
import { CirclesController } from './circles.controller.ts';
import { CirclesService } from './circles.service.ts';
import { InviteGuessesEntity } from './invite-guesses.entity.ts';
import { ReportEntity } from './report.entity.ts';
import { ReportsController } from './reports.controller.ts';
import { ReportsService } from './reports.service.ts';
import { TiesController } from './ties.controller.ts';
import { TiesService } from './ties.service.ts';
import { TrustedRiderEntity } from './trusted-rider.entity.ts';
import { ViewersService } from './viewers.service.ts';

@Module({
  imports: [
    MikroOrmModule.forFeature([
      BlockEntity,
      CircleEntity,
      CircleMemberEntity,
      InviteGuessesEntity,
      ReportEntity,
      TrustedRiderEntity,
    ]),
    UsersModule,
  ],
  controllers: [CirclesController, TiesController, ReportsController],
  providers: [ViewersService, CirclesService, TiesService, ReportsService],
  exports: [ViewersService, CirclesService, TiesService, ReportsService],
})
export class TrustModule {}
