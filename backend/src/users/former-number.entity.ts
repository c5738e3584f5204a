import { Entity, PrimaryKey } from '@mikro-orm/decorators/legacy';
import { ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from './user.entity.ts';

/** Ties a number to its deleted account, for as long as that is blocked or suspended. */
@Entity({ tableName: 'former_number' })
export class FormerNumberEntity {
  @PrimaryKey({ type: 'text' }) phoneHash!: string;
  @ReferenceColumn(() => UserEntity) userId!: string;
}
