import type { Instant } from '@carpool/common';
import { Entity, Index } from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity({ tableName: 'block' })
@Index({ properties: ['blockedId', 'blockerId'] })
export class BlockEntity {
  @ReferenceColumn(() => UserEntity, { primary: true, deleteRule: 'cascade' })
  blockerId!: string;
  @ReferenceColumn(() => UserEntity, { primary: true, deleteRule: 'cascade' })
  blockedId!: string;
  @InstantColumn() createdAt!: Instant;
}
