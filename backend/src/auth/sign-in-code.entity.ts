import type { Instant } from '@carpool/common';
import {
  Entity,
  Index,
  PrimaryKey,
  Property,
} from '@mikro-orm/decorators/legacy';
import { InstantColumn } from '../core/database/columns.ts';

/** A code that was asked for, kept a day so that the limits can count it. Hashes are keyed. */
@Entity({ tableName: 'sign_in_code' })
@Index({ properties: ['createdAt'] })
export class SignInCodeEntity {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @Property({ type: 'text', index: true }) phoneHash!: string;
  @Property({ type: 'text' }) addressHash!: string;
  /** Null until it is sent, and again once it is used or replaced. */
  @Property({ type: 'text', nullable: true }) codeHash!: string | null;
  @Property({ type: 'integer' }) tries!: number;
  @InstantColumn() createdAt!: Instant;
}
