import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { ActingUserInterceptor } from './acting-user.ts';
import { FormerNumberEntity } from './former-number.entity.ts';
import { FormerNumbersService } from './former-numbers.service.ts';
import { PhotoEntity } from './photo.entity.ts';
import { PhotosController } from './photos.controller.ts';
import { PhotosService } from './photos.service.ts';
import { UserEntity } from './user.entity.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [
    MikroOrmModule.forFeature([UserEntity, PhotoEntity, FormerNumberEntity]),
  ],
  controllers: [PhotosController],
  providers: [
    UsersService,
    PhotosService,
    FormerNumbersService,
    { provide: APP_INTERCEPTOR, useClass: ActingUserInterceptor },
  ],
  exports: [UsersService, PhotosService, FormerNumbersService],
})
export class UsersModule {}
