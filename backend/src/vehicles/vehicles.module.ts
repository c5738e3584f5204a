import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.ts';
import { VehicleEntity } from './vehicle.entity.ts';
import { VehiclesController } from './vehicles.controller.ts';
import { VehiclesService } from './vehicles.service.ts';

@Module({
  imports: [MikroOrmModule.forFeature([VehicleEntity]), UsersModule],
  controllers: [VehiclesController],
  providers: [VehiclesService],
  exports: [VehiclesService],
})
export class VehiclesModule {}
