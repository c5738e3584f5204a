import type {
  Instant,
  TripReason,
  TripRecord,
  TripStatus,
  TripVehicle,
} from '@carpool/common';
import {
  Check,
  Entity,
  Index,
  PrimaryKey,
  Property,
  Unique,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn } from '../core/database/columns.ts';
import { OfferEntity } from './offer.entity.ts';

@Entity({ tableName: 'trip' })
@Check({
  name: 'trip_never_oversold',
  expression: 'seats_taken >= 0 and seats_taken <= seats',
})
@Index({ properties: ['driverId', 'departAt', 'id'] })
@Index({
  name: 'trip_search_index',
  properties: ['cellPair', 'departAt'],
  where: `status = 'scheduled'`,
})
@Index({
  name: 'trip_unstarted_index',
  properties: ['departAt'],
  where: `status = 'scheduled'`,
})
@Index({
  name: 'trip_active_index',
  properties: ['startedAt'],
  where: `status = 'active'`,
})
@Unique({
  name: 'trip_one_a_date_unique',
  properties: ['scheduleId', 'localDate'],
  where: `status <> 'cancelled' and schedule_id is not null`,
})
export class TripEntity extends OfferEntity implements TripRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @Property({ type: 'json' }) vehicle!: TripVehicle;
  @Property({ type: 'uuid', nullable: true }) scheduleId!: string | null;
  @Property({ type: 'boolean' }) editedSingly!: boolean;
  /** See `cellPairOf`. A double holds it exactly, and both drivers return a number. */
  @Property({ type: 'double' }) cellPair!: number;
  @InstantColumn() departAt!: Instant;
  @Property({ type: 'text' }) localDate!: string;
  @Property({ type: 'text' }) localTime!: string;
  @Property({ type: 'smallint' }) seatsTaken!: number;
  @Property({ type: 'text' }) status!: TripStatus;
  @Property({ type: 'text', nullable: true }) reason!: TripReason | null;
  @InstantColumn({ nullable: true }) startedAt!: Instant | null;
  @InstantColumn({ nullable: true }) endedAt!: Instant | null;
  @InstantColumn() createdAt!: Instant;
}
