import { vehicleFields, type VehicleInput } from '@carpool/common';
import { Parse } from '../../core/http/input.ts';

export class VehicleDto implements VehicleInput {
  @Parse(vehicleFields.make) make!: string;
  @Parse(vehicleFields.model) model!: string;
  @Parse(vehicleFields.colour) colour!: string;
  @Parse(vehicleFields.seats) seats!: number;
  @Parse(vehicleFields.plateLetters) plateLetters!: string;
  @Parse(vehicleFields.plateDigits) plateDigits!: string;
}
