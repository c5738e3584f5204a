import {
  checkRoomFor,
  type VehicleInput,
  type VehicleRecord,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { newId } from '../core/ids.ts';
import { UsersService } from '../users/users.service.ts';
import { VehicleEntity } from './vehicle.entity.ts';

/** Changing or deleting a vehicle reaches trips and schedules: see cascades. */
@Injectable()
export class VehiclesService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  list(ownerId: string): Promise<VehicleRecord[]> {
    return this.em.find(
      VehicleEntity,
      { ownerId },
      { orderBy: { createdAt: 'asc', id: 'asc' } },
    );
  }

  findOwn(ownerId: string, id: string): Promise<VehicleRecord | null> {
    return this.em.findOne(VehicleEntity, { id, ownerId });
  }

  /** The owner must be locked. */
  async save(vehicle: VehicleRecord): Promise<void> {
    await this.db.save(VehicleEntity, [vehicle]);
  }

  /** The owner must be locked. */
  async remove({ id }: VehicleRecord): Promise<void> {
    await this.em.nativeDelete(VehicleEntity, { id });
  }

  async removeAllOf(ownerId: string): Promise<void> {
    await this.em.nativeDelete(VehicleEntity, { ownerId });
  }

  add(ownerId: string, input: VehicleInput): Promise<VehicleRecord> {
    return this.db.transact(async () => {
      await this.users.lock([ownerId]);
      checkRoomFor('vehicles', await this.em.count(VehicleEntity, { ownerId }));
      const vehicle = {
        ...input,
        id: newId(),
        ownerId,
        createdAt: this.clock.now(),
      };
      await this.em.insert(VehicleEntity, vehicle);
      return vehicle;
    });
  }
}
