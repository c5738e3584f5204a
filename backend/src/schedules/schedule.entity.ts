import type {
  DateRange,
  Instant,
  ScheduleRecord,
  TimeOverride,
  TripVehicle,
  WeekdayTimes,
} from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn } from '../core/database/columns.ts';
import { OfferEntity } from '../trips/offer.entity.ts';

@Entity({ tableName: 'schedule' })
@Index({ properties: ['driverId', 'createdAt', 'id'] })
@Index({
  name: 'schedule_top_up_index',
  properties: ['topUpOn', 'id'],
  where: 'top_up_on is not null',
})
@Index({
  name: 'schedule_reminder_index',
  properties: ['endDate'],
  where: 'active and reminded_of is distinct from end_date',
})
export class ScheduleEntity extends OfferEntity implements ScheduleRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @Property({ type: 'json' }) vehicle!: TripVehicle;
  @Property({ type: 'text' }) departTime!: string;
  @Property({ type: 'json' }) weekdays!: number[];
  @Property({ type: 'json' }) weekdayTimes!: WeekdayTimes;
  @Property({ type: 'json' }) overrides!: TimeOverride[];
  @Property({ type: 'json' }) skips!: DateRange[];
  @Property({ type: 'text' }) startDate!: string;
  @Property({ type: 'text' }) endDate!: string;
  @Property({ type: 'boolean' }) active!: boolean;
  @Property({ type: 'uuid', nullable: true }) pairedScheduleId!: string | null;
  @Property({ type: 'boolean' }) isReturn!: boolean;
  @Property({ type: 'smallint' }) pairedDayShift!: number;
  @Property({ type: 'text', nullable: true }) topUpOn!: string | null;
  @Property({ type: 'text', nullable: true }) remindedOf!: string | null;
  @InstantColumn() createdAt!: Instant;
}
