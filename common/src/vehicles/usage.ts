import type { Vehicle } from './vehicle.ts';

export interface VehicleUsage {
  /** Trips that have not started. */
  trips: number;
  /** Running schedules. */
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
