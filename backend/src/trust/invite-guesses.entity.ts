import type { Instant, InviteGuesses } from '@carpool/common';
import { Entity, Property } from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

/** In the database, so that all servers count together. */
@Entity({ tableName: 'invite_guesses' })
export class InviteGuessesEntity implements InviteGuesses {
  @ReferenceColumn(() => UserEntity, { primary: true, deleteRule: 'cascade' })
  userId!: string;
  @Property({ type: 'integer' }) guesses!: number;
  @InstantColumn() since!: Instant;
}
