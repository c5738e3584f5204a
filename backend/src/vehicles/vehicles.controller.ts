import { type Page, presentVehicle, type Vehicle } from '@carpool/common';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CallerId } from '../core/http/access.ts';
import { PageDto, pageOfList } from '../core/http/page.dto.ts';
import { VehicleDto } from './dto/vehicle.dto.ts';
import { VehiclesService } from './vehicles.service.ts';

@Controller('vehicles')
export class VehiclesController {
  constructor(private readonly vehicles: VehiclesService) {}

  /** Your vehicles, oldest first. */
  @Get()
  async list(
    @CallerId() userId: string,
    @Query() page: PageDto,
  ): Promise<Page<Vehicle>> {
    return pageOfList(
      (await this.vehicles.list(userId)).map(presentVehicle),
      page,
    );
  }

  /** Adds a vehicle. */
  @Post()
  async add(
    @CallerId() userId: string,
    @Body() input: VehicleDto,
  ): Promise<Vehicle> {
    return presentVehicle(await this.vehicles.add(userId, input));
  }
}
