import type { CircleRecord, Instant } from '@carpool/common';
import { Entity, PrimaryKey, Property } from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity({ tableName: 'circle' })
export class CircleEntity implements CircleRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) ownerId!: string;
  @Property({ type: 'text' }) name!: string;
  @Property({ type: 'text', unique: true }) inviteCode!: string;
  @Property({ type: 'array', columnType: 'uuid[]' }) removedIds!: string[];
  @InstantColumn() createdAt!: Instant;
}
