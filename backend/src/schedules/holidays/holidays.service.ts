import {
  aYearAfter,
  byStart,
  type DateRange,
  type Holiday,
  overlap,
  toCairo,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../core/clock.ts';
import { Database } from '../../core/database/database.ts';
import { egyptianHolidays } from './egyptian-holidays.ts';
import { HolidayChangeEntity } from './holiday-change.entity.ts';

/** No schedule runs more than a year ahead, so the years around this one are enough. */
const YEAR_OFFSETS = [-1, 0, 1, 2];

@Injectable()
export class HolidaysService {
  private readonly builtInByYear = new Map<number, Holiday[]>();

  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Soonest first, with the operator's changes. */
  async all(): Promise<Holiday[]> {
    const byId = new Map<string, Holiday | null>(
      this.builtIn().map((holiday) => [holiday.id, holiday]),
    );
    for (const { id, holiday } of await this.em.findAll(HolidayChangeEntity)) {
      byId.set(id, holiday);
    }
    return [...byId.values()].filter((each) => each !== null).sort(byStart);
  }

  async within(range: DateRange): Promise<Holiday[]> {
    return (await this.all()).filter((day) => overlap(day, range));
  }

  ofComingYear(): Promise<Holiday[]> {
    const today = toCairo(this.clock.now()).localDate;
    return this.within({ from: today, to: aYearAfter(today) });
  }

  /** Null removes it. */
  set(id: string, holiday: Holiday | null): Promise<void> {
    return this.db.save(HolidayChangeEntity, [{ id, holiday }]);
  }

  /** Forgets the operator's change. False if there was none. */
  async reset(id: string): Promise<boolean> {
    return (await this.em.nativeDelete(HolidayChangeEntity, { id })) > 0;
  }

  private builtIn(): Holiday[] {
    const thisYear = new Date(this.clock.now()).getUTCFullYear();
    return YEAR_OFFSETS.flatMap((offset) => {
      const year = thisYear + offset;
      const holidays = this.builtInByYear.get(year) ?? egyptianHolidays(year);
      this.builtInByYear.set(year, holidays);
      return holidays;
    });
  }
}
