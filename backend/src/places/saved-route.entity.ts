import type { Instant, RouteEnds, SavedRouteRecord } from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
  Unique,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';
import { PlaceEntity } from './place.entity.ts';

/** It keeps a copy of its places' positions, so that alerts match on this table alone. */
@Entity({ tableName: 'saved_route' })
@Index({ properties: ['userId'] })
@Index({ properties: ['toPlaceId'] })
@Unique({ properties: ['fromPlaceId', 'toPlaceId'] })
@Index({
  name: 'saved_route_alert_index',
  properties: ['cellPair', 'usualTime'],
  where: 'alert',
})
export class SavedRouteEntity implements SavedRouteRecord, RouteEnds {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Property({ type: 'text' }) label!: string;
  @ReferenceColumn(() => PlaceEntity) fromPlaceId!: string;
  @ReferenceColumn(() => PlaceEntity) toPlaceId!: string;
  @Property({ type: 'text', nullable: true }) usualTime!: string | null;
  @Property({ type: 'json' }) weekdays!: number[];
  @Property({ type: 'boolean' }) alert!: boolean;
  @Property({ type: 'double' }) fromLat!: number;
  @Property({ type: 'double' }) fromLng!: number;
  @Property({ type: 'double' }) toLat!: number;
  @Property({ type: 'double' }) toLng!: number;
  /** See `cellPairOf`. */
  @Property({ type: 'double' }) cellPair!: number;
  @InstantColumn() createdAt!: Instant;
}
