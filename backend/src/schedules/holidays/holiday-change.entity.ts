import type { Holiday } from '@carpool/common';
import { Entity, PrimaryKey, Property } from '@mikro-orm/decorators/legacy';

/** The operator's version of a built-in holiday, or a holiday of their own. */
@Entity({ tableName: 'holiday_change' })
export class HolidayChangeEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  /** Null once it is removed. */
  @Property({ type: 'json', nullable: true }) holiday!: Holiday | null;
}
