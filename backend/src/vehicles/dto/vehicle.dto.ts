import { idField, vehicleFields, type VehicleInput } from '@carpool/common';
import { PartialType } from '@nestjs/swagger';
import { Parse } from '../../core/http/input.ts';

export class VehicleDto implements VehicleInput {
  @Parse(vehicleFields.make) make!: string;
  @Parse(vehicleFields.model) model!: string;
  @Parse(vehicleFields.colour) colour!: string;
  @Parse(vehicleFields.seats) seats!: number;
  @Parse(vehicleFields.plateLetters) plateLetters!: string;
  @Parse(vehicleFields.plateDigits) plateDigits!: string;
}

export class VehiclePatchDto extends PartialType(VehicleDto) {}

export class ReplacementDto {
  /** Another of your vehicles. */
  @Parse(idField) vehicleId!: string;
}
