import {
  Entity,
  PrimaryKey,
  Property,
  Unique,
} from '@mikro-orm/decorators/legacy';
import { ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from './user.entity.ts';

/** In the database, so that every server has it and a backup includes it. */
@Entity({ tableName: 'photo' })
@Unique({ properties: ['userId'] })
export class PhotoEntity {
  @PrimaryKey({ type: 'uuid' }) id!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
  @Property({ type: 'blob' }) jpeg!: Buffer;
}
