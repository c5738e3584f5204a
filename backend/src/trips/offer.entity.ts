import type { Offer } from '@carpool/common';
import { Entity, Property } from '@mikro-orm/decorators/legacy';
import { ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

/** The columns that a trip and a schedule share. */
@Entity({ abstract: true })
export abstract class OfferEntity implements Offer {
  @ReferenceColumn(() => UserEntity) driverId!: string;
  /** No foreign key: a past trip outlives its vehicle. */
  @Property({ type: 'uuid' }) vehicleId!: string;
  @Property({ type: 'double' }) fromLat!: number;
  @Property({ type: 'double' }) fromLng!: number;
  @Property({ type: 'text' }) fromAddress!: string;
  @Property({ type: 'double' }) toLat!: number;
  @Property({ type: 'double' }) toLng!: number;
  @Property({ type: 'text' }) toAddress!: string;
  @Property({ type: 'smallint' }) seats!: number;
  @Property({ type: 'smallint' }) fuelCost!: number;
  @Property({ type: 'text' }) notes!: string;
  @Property({ type: 'array', columnType: 'uuid[]' }) circleIds!: string[];
  @Property({ type: 'boolean' }) womenOnly!: boolean;
}
