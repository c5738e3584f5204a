import { MAX_TRIP_SEATS } from '../trips/offer.ts';
import type { Vehicle } from './vehicle.ts';

export interface VehicleUsage {
  /** Trips that have not started. */
  trips: number;
  /** Running schedules. One with its return counts once. */
  schedules: number;
  /** The most seats that any of those offers. */
  seats: number;
  /** People who hold a seat on those trips. */
  riders: number;
}

/** The new vehicle, and what it took over. */
export interface VehicleReplaced extends Vehicle {
  replaced: VehicleUsage;
}

/** One seat is the driver's. */
export function suggestedSeats(vehicle: { seats: number }): number {
  return Math.min(vehicle.seats - 1, MAX_TRIP_SEATS);
}
