import type {
  Instant,
  Point,
  RequestReason,
  RequestRecord,
  RequestStatus,
  TripRecord,
} from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
  Unique,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';
import { TripEntity } from './trip.entity.ts';

@Entity({ tableName: 'seat_request' })
@Index({ properties: ['tripId', 'passengerId'] })
@Index({ properties: ['passengerId', 'departAt', 'tripId'] })
@Index({ properties: ['driverId', 'departAt', 'id'] })
@Index({
  name: 'seat_request_pending_index',
  properties: ['departAt'],
  where: `status = 'pending'`,
})
@Index({
  name: 'seat_request_picked_up_index',
  properties: ['passengerId', 'driverId'],
  where: `status = 'pickedUp'`,
})
@Unique({
  name: 'seat_request_one_open_unique',
  properties: ['tripId', 'passengerId'],
  where: 'reason is null',
})
export class SeatRequestEntity implements RequestRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => TripEntity) tripId!: string;
  @ReferenceColumn(() => UserEntity) passengerId!: string;
  @Property({ type: 'uuid' }) driverId!: string;
  @InstantColumn() departAt!: Instant;
  @Property({ type: 'uuid', nullable: true }) standingSeatId!: string | null;
  @Property({ type: 'smallint' }) seats!: number;
  @Property({ type: 'text' }) note!: string;
  @Property({ type: 'json', nullable: true }) pickup!: Point | null;
  @Property({ type: 'integer' }) pickupOrder!: number;
  @Property({ type: 'text' }) status!: RequestStatus;
  /** Null exactly while the request is open. */
  @Property({ type: 'text', nullable: true }) reason!: RequestReason | null;
  @Property({ type: 'text' }) message!: string;
  @Property({ type: 'json', nullable: true }) tripAtClose!: TripRecord | null;
  @InstantColumn() createdAt!: Instant;
  @InstantColumn({ nullable: true }) decidedAt!: Instant | null;
}
