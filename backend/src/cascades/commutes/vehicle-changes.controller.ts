import {
  presentVehicle,
  type Vehicle,
  type VehicleReplaced,
  type VehicleUsage,
} from '@carpool/common';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CallerId } from '../../core/http/access.ts';
import { IdParam } from '../../core/http/input.ts';
import {
  ReplacementDto,
  VehiclePatchDto,
} from '../../vehicles/dto/vehicle.dto.ts';
import { VehicleChangesService } from './vehicle-changes.service.ts';

@ApiTags('Vehicles')
@Controller('vehicles')
export class VehicleChangesController {
  constructor(private readonly changes: VehicleChangesService) {}

  /** How many coming trips, schedules and riders depend on your vehicle. */
  @Get(':id/usage')
  usage(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<VehicleUsage> {
    return this.changes.usage(userId, id);
  }

  /** Changes your vehicle, on its coming trips too. Their riders are told. */
  @Patch(':id')
  async change(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() patch: VehiclePatchDto,
  ): Promise<Vehicle> {
    return presentVehicle(await this.changes.change(userId, id, patch));
  }

  /** Deletes a vehicle that no coming trip or running schedule uses. */
  @Delete(':id')
  async remove(
    @CallerId() userId: string,
    @IdParam() id: string,
  ): Promise<Vehicle> {
    return presentVehicle(await this.changes.remove(userId, id));
  }

  /** Puts another vehicle on all of this one's coming trips and schedules. Riders are told the new plate. */
  @Post(':id/replace')
  @HttpCode(200)
  replace(
    @CallerId() userId: string,
    @IdParam() id: string,
    @Body() { vehicleId }: ReplacementDto,
  ): Promise<VehicleReplaced> {
    return this.changes.replace(userId, id, vehicleId);
  }
}
