import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { BlockEntity } from './block.entity.ts';
import { CircleEntity } from './circle.entity.ts';
import { CircleMemberEntity } from './circle-member.entity.ts';
import { TrustedRiderEntity } from './trusted-rider.entity.ts';
import { ViewersService } from './viewers.service.ts';

@Module({
  imports: [
    MikroOrmModule.forFeature([
      BlockEntity,
      CircleEntity,
      CircleMemberEntity,
      TrustedRiderEntity,
    ]),
  ],
  providers: [ViewersService],
  exports: [ViewersService],
})
export class TrustModule {}
