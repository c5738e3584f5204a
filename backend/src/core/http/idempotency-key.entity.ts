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
  /** JSON, sealed with the caller's key, which is not stored: replies hold phones and addresses. */
  @Property({ type: 'text' }) reply!: string;
  @InstantColumn() createdAt!: Instant;
}
