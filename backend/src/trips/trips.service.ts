import {
  editTrip,
  endTrip,
  publishTrip,
  startTrip,
  type TripInput,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../core/database/database.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { type LedgerScope, LedgerService } from './ledger.service.ts';

function wholeTrip(driverId: string, tripId: string): LedgerScope {
  return { userIds: [driverId], tripIds: [tripId], withRiders: true };
}

@Injectable()
export class TripsService {
  constructor(
    private readonly db: Database,
    private readonly ledgers: LedgerService,
    private readonly vehicles: VehiclesService,
  ) {}

  /** Returns the new trip's id. */
  publish(driverId: string, input: TripInput): Promise<string> {
    return this.ledgers.run({ userIds: [driverId] }, async (ledger) => {
      const vehicle = await this.vehicles.findOwn(driverId, input.vehicleId);
      return publishTrip(ledger, driverId, input, vehicle).id;
    });
  }

  edit(driverId: string, id: string, patch: Partial<TripInput>): Promise<void> {
    return this.ledgers.run(wholeTrip(driverId, id), async (ledger) => {
      const vehicleId = patch.vehicleId ?? ledger.trip(id).vehicleId;
      const vehicle = await this.vehicles.findOwn(driverId, vehicleId);
      editTrip(ledger, driverId, id, patch, vehicle);
    });
  }

  async start(driverId: string, id: string): Promise<void> {
    const scope = async (): Promise<LedgerScope> => {
      const activeIds = await this.db.ids(
        sql`select id from trip where driver_id = ${driverId} and status = 'active'`,
      );
      return { userIds: [driverId], tripIds: [id, ...activeIds] };
    };
    await this.ledgers.run(scope, (ledger) => startTrip(ledger, driverId, id));
  }

  async end(driverId: string, id: string): Promise<void> {
    await this.ledgers.run(wholeTrip(driverId, id), (ledger) =>
      endTrip(ledger, driverId, id),
    );
  }
}
