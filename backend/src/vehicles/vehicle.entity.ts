import type { Instant, VehicleRecord } from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity({ tableName: 'vehicle' })
@Index({ properties: ['ownerId'] })
export class VehicleEntity implements VehicleRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) ownerId!: string;
  @Property({ type: 'text' }) make!: string;
  @Property({ type: 'text' }) model!: string;
  @Property({ type: 'text' }) colour!: string;
  @Property({ type: 'smallint' }) seats!: number;
  @Property({ type: 'text' }) plateLetters!: string;
  @Property({ type: 'text' }) plateDigits!: string;
  @InstantColumn() createdAt!: Instant;
}
