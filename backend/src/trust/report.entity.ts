import type { Instant, ReportReason, ReportRecord } from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity({ tableName: 'report' })
@Index({ properties: ['reporterId', 'createdAt'] })
@Index({ properties: ['reportedId'] })
export class ReportEntity implements ReportRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) reporterId!: string;
  @ReferenceColumn(() => UserEntity) reportedId!: string;
  @Property({ type: 'text' }) reason!: ReportReason;
  @Property({ type: 'text' }) message!: string;
  @InstantColumn() createdAt!: Instant;
  @InstantColumn({ nullable: true }) closedAt!: Instant | null;
}
