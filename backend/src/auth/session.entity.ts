import type { Instant } from '@carpool/common';
import { Entity, PrimaryKey, Property } from '@mikro-orm/decorators/legacy';
import { InstantColumn } from '../core/database/columns.ts';

/** One sign-in. Its token works for as long as this row exists. */
@Entity({ tableName: 'session' })
export class SessionEntity {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @Property({ type: 'text', index: true }) phone!: string;
  @InstantColumn() createdAt!: Instant;
}
