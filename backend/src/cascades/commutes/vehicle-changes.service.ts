import {
  changeVehicle,
  checkVehicleUnused,
  ownVehicle,
  replaceVehicle,
  usageOf,
  type VehicleInput,
  type VehicleRecord,
  type VehicleReplaced,
  type VehicleUsage,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../../core/clock.ts';
import { Database } from '../../core/database/database.ts';
import {
  type BookScope,
  ScheduleBooks,
} from '../../schedules/schedule-books.service.ts';
import { mayBeUnfinishedSql } from '../../core/deadlines.sql.ts';
import { VehiclesService } from '../../vehicles/vehicles.service.ts';

@Injectable()
export class VehicleChangesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly books: ScheduleBooks,
    private readonly vehicles: VehiclesService,
  ) {}

  usage(ownerId: string, id: string): Promise<VehicleUsage> {
    return this.books.preview(this.scope(ownerId, id), (book) =>
      usageOf(book, ownVehicle(book, ownerId, id)),
    );
  }

  change(
    ownerId: string,
    id: string,
    patch: Partial<VehicleInput>,
  ): Promise<VehicleRecord> {
    return this.books.run(this.scope(ownerId, id), async (book) => {
      const vehicle = changeVehicle(book, ownerId, id, patch);
      await this.vehicles.save(vehicle);
      return vehicle;
    });
  }

  remove(ownerId: string, id: string): Promise<VehicleRecord> {
    return this.books.run(this.scope(ownerId, id), async (book) => {
      const vehicle = checkVehicleUnused(book, ownerId, id);
      await this.vehicles.remove(vehicle);
      return vehicle;
    });
  }

  replace(
    ownerId: string,
    id: string,
    withId: string,
  ): Promise<VehicleReplaced> {
    return this.books.run(this.scope(ownerId, id), (book) =>
      replaceVehicle(book, ownerId, id, withId),
    );
  }

  private scope(driverId: string, id: string): () => Promise<BookScope> {
    const usesIt = sql`driver_id = ${driverId} and vehicle_id = ${id}`;
    return async () => ({
      driverId,
      scheduleIds: await this.db.ids(
        sql`select id from schedule where ${usesIt}`,
      ),
      tripIds: await this.db.ids(sql`
        select id from trip where ${usesIt} and status = 'scheduled'
          and ${mayBeUnfinishedSql(sql`depart_at`, this.clock.now())}`),
    });
  }
}
