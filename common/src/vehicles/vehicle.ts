import { type Instant, toIso } from '../core/calendar.ts';
import { integer, text } from '../core/fields.ts';
import { type Plate, plateDigitsField, plateLettersField } from './plate.ts';

/** The driver's included. */
export const VEHICLE_SEATS = { min: 2, max: 7 };

export const vehicleFields = {
  make: text(30),
  model: text(30),
  colour: text(30),
  seats: integer(VEHICLE_SEATS.min, VEHICLE_SEATS.max),
  plateLetters: plateLettersField,
  plateDigits: plateDigitsField,
};

export interface VehicleInput extends Plate {
  make: string;
  model: string;
  colour: string;
  seats: number;
}

/** The copy that a trip keeps, so that past trips show the car as it was. */
export interface TripVehicle extends VehicleInput {
  id: string;
}

export interface VehicleRecord extends TripVehicle {
  ownerId: string;
  createdAt: Instant;
}

export interface Vehicle extends TripVehicle {
  ownerId: string;
  createdAt: string;
}

export function toTripVehicle(vehicle: TripVehicle): TripVehicle {
  const { id, make, model, colour, seats, plateLetters, plateDigits } = vehicle;
  return { id, make, model, colour, seats, plateLetters, plateDigits };
}

export function presentVehicle(vehicle: VehicleRecord): Vehicle {
  return {
    ...toTripVehicle(vehicle),
    ownerId: vehicle.ownerId,
    createdAt: toIso(vehicle.createdAt),
  };
}
