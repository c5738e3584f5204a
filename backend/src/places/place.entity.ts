import type { Instant, PlaceKind, PlaceRecord } from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
  Unique,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity({ tableName: 'place' })
@Index({ properties: ['userId'] })
@Unique({
  name: 'place_one_of_a_kind_unique',
  properties: ['userId', 'kind'],
  where: `kind <> 'custom'`,
})
export class PlaceEntity implements PlaceRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Property({ type: 'text' }) label!: string;
  @Property({ type: 'text' }) address!: string;
  @Property({ type: 'double' }) lat!: number;
  @Property({ type: 'double' }) lng!: number;
  @Property({ type: 'text' }) kind!: PlaceKind;
  @Property({ type: 'text' }) note!: string;
  @Property({ type: 'text', nullable: true }) providerPlaceId!: string | null;
  @Property({ type: 'integer' }) position!: number;
  @InstantColumn() createdAt!: Instant;
}
