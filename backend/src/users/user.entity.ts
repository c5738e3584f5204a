import type {
  Gender,
  Instant,
  Language,
  Theme,
  UserRecord,
} from '@carpool/common';
import { Entity, PrimaryKey, Property } from '@mikro-orm/decorators/legacy';
import { InstantColumn } from '../core/database/columns.ts';

@Entity({ tableName: 'app_user' })
export class UserEntity implements UserRecord {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @Property({ type: 'text', nullable: true, unique: true }) phone!:
    string | null;
  @Property({ type: 'text' }) displayName!: string;
  @Property({ type: 'text' }) gender!: Gender;
  @Property({ type: 'text' }) language!: Language;
  @Property({ type: 'text' }) theme!: Theme;
  @Property({ type: 'boolean' }) sharePhone!: boolean;
  @Property({ type: 'boolean' }) circlesOnly!: boolean;
  @Property({ type: 'uuid', nullable: true }) photoId!: string | null;
  @Property({ type: 'integer' }) tripsCompleted!: number;
  @InstantColumn({ nullable: true }) suspendedAt!: Instant | null;
  @InstantColumn() createdAt!: Instant;
}
