import type {
  Instant,
  NoticeDetails,
  NoticeKind,
  NoticeRecord,
} from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity({ tableName: 'notice' })
@Index({ properties: ['userId', 'createdAt', 'id'] })
export class NoticeEntity implements NoticeRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Property({ type: 'text' }) kind!: NoticeKind;
  @Property({ type: 'uuid', nullable: true }) actorId!: string | null;
  @Property({ type: 'uuid', nullable: true }) tripId!: string | null;
  @Property({ type: 'json' }) details!: NoticeDetails;
  @InstantColumn() createdAt!: Instant;
  @InstantColumn({ nullable: true }) readAt!: Instant | null;
}
