import { Entity, PrimaryKey } from '@mikro-orm/decorators/legacy';
import { ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

/** A ride that a user was told of, so that no top-up, edit or retry tells them twice. */
@Entity({ tableName: 'sent_alert' })
export class SentAlertEntity {
  @ReferenceColumn(() => UserEntity, { primary: true }) userId!: string;
  /** The schedule's id, or a one-off trip's. */
  @PrimaryKey({ type: 'uuid' }) offerId!: string;
}
