import type { Instant } from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn } from '../database/columns.ts';

@Entity({ tableName: 'idempotency_key' })
@Index({ properties: ['createdAt'] })
export class IdempotencyKeyEntity {
  /** A hash of the caller, the key and the route. */
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) bodyHash!: string;
  /** JSON text, kept as it was sent. */
  @Property({ type: 'text' }) reply!: string;
  @InstantColumn() createdAt!: Instant;
}
