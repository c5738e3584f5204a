import type { Instant } from '@carpool/common';
import { Entity, Index } from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity({ tableName: 'trusted_rider' })
@Index({ properties: ['riderId', 'driverId'] })
export class TrustedRiderEntity {
  @ReferenceColumn(() => UserEntity, { primary: true, deleteRule: 'cascade' })
  driverId!: string;
  @ReferenceColumn(() => UserEntity, { primary: true, deleteRule: 'cascade' })
  riderId!: string;
  @InstantColumn() createdAt!: Instant;
}
