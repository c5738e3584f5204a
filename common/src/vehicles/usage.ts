/**
 * Changes that reach a vehicle's trips and schedules. Riders are told.
 *
 * | Route                         | Takes                   | Gives             |
 * | ----------------------------- | ----------------------- | ----------------- |
 * | `GET /vehicles/:id/usage`     |                         | `VehicleUsage`    |
 * | `PATCH /vehicles/:id`         | `Partial<VehicleInput>` | `Vehicle`         |
 * | `DELETE /vehicles/:id`        |                         | `Vehicle`         |
 * | `POST /vehicles/:id/replace`  | `{vehicleId}`           | `VehicleReplaced` |
 *
 * Deleting one in use, or shrinking it below `seats`, is a 409 `vehicle_in_use`
 * whose `params` are its usage.
 */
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
