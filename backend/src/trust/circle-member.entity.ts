import type { Instant } from '@carpool/common';
import { Entity, Index } from '@mikro-orm/decorators/legacy';
import { InstantColumn, ReferenceColumn } from '../core/database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';
import { CircleEntity } from './circle.entity.ts';

@Entity({ tableName: 'circle_member' })
@Index({ properties: ['userId', 'circleId'] })
@Index({ properties: ['circleId', 'createdAt', 'userId'] })
export class CircleMemberEntity {
  @ReferenceColumn(() => CircleEntity, { primary: true, deleteRule: 'cascade' })
  circleId!: string;
  @ReferenceColumn(() => UserEntity, { primary: true, deleteRule: 'cascade' })
  userId!: string;
  @InstantColumn() createdAt!: Instant;
}
