import type {
  Instant,
  StandingSeatReason,
  StandingSeatRecord,
  StandingSeatStatus,
} from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../../core/database/columns.ts';
import { UserEntity } from '../../users/user.entity.ts';

@Entity({ tableName: 'standing_seat' })
@Index({ properties: ['passengerId', 'createdAt', 'id'] })
@Index({ properties: ['driverId', 'createdAt', 'id'] })
@Index({
  name: 'standing_seat_schedule_index',
  properties: ['scheduleId'],
  where: 'reason is null',
})
@Index({
  name: 'standing_seat_return_index',
  properties: ['returnScheduleId'],
  where: 'reason is null',
})
export class StandingSeatEntity implements StandingSeatRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) passengerId!: string;
  @ReferenceColumn(() => UserEntity) driverId!: string;
  @Property({ type: 'json' }) legs!: StandingSeatRecord['legs'];
  /** Copied from `legs`, for the indexes. A closed seat outlives its schedules. */
  @Property({ type: 'uuid' }) scheduleId!: string;
  @Property({ type: 'uuid', nullable: true }) returnScheduleId!: string | null;
  @Property({ type: 'smallint' }) seats!: number;
  @Property({ type: 'text' }) note!: string;
  @Property({ type: 'text' }) status!: StandingSeatStatus;
  @Property({ type: 'text', nullable: true })
  reason!: StandingSeatReason | null;
  @Property({ type: 'text' }) message!: string;
  @Property({ type: 'integer' }) turn!: number;
  @InstantColumn() createdAt!: Instant;
  @InstantColumn({ nullable: true }) decidedAt!: Instant | null;
}
