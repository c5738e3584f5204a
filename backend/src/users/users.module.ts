import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { PhotoEntity } from './photo.entity.ts';
import { PhotosController } from './photos.controller.ts';
import { PhotosService } from './photos.service.ts';
import { UserEntity } from './user.entity.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [MikroOrmModule.forFeature([UserEntity, PhotoEntity])],
  controllers: [UsersController, PhotosController],
  providers: [UsersService, PhotosService],
  exports: [UsersService, PhotosService],
})
export class UsersModule {}
