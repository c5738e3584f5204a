import type {
  BookChanges,
  BookState,
  LocalDate,
  ScheduleRecord,
  StandingSeatRecord,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database, type Sql, sqlIds } from '../core/database/database.ts';
import { InboxService } from '../inbox/inbox.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { hasLegOn } from './book-scope.sql.ts';
import { ScheduleEntity } from './schedule.entity.ts';
import { StandingSeatEntity } from './standing-seats/standing-seat.entity.ts';

export interface BookContents {
  scheduleIds?: string[];
  /** Adds this driver's vehicles and running schedules. */
  driverId?: string;
  /** Adds these to the open standing seats of the schedules. */
  standingSeatIds?: string[];
}

/** Loads and saves schedules and standing seats, each in a fixed number of queries. */
@Injectable()
export class BookStore {
  constructor(
    private readonly db: Database,
    private readonly vehicles: VehiclesService,
    private readonly inbox: InboxService,
  ) {}

  /** `condition` is on a schedule `s`. */
  schedulesWhere(condition: Sql): Promise<ScheduleRecord[]> {
    return this.db.rows(sql`
      select ${this.db.columns(ScheduleEntity, 's')} from schedule s where ${condition}`);
  }

  /** `condition` is on a standing seat `ss`. */
  seatsWhere(condition: Sql): Promise<StandingSeatRecord[]> {
    return this.db.rows(sql`
      select ${this.db.columns(StandingSeatEntity, 'ss')}
      from standing_seat ss where ${condition}`);
  }

  async load(
    { scheduleIds = [], driverId, standingSeatIds = [] }: BookContents,
    today: LocalDate,
  ): Promise<BookState> {
    const ids = sqlIds(scheduleIds);
    const running = driverId
      ? sql`s.driver_id = ${driverId} and s.active and s.end_date >= ${today}`
      : sql`false`;
    return {
      schedules: await this.schedulesWhere(
        sql`s.id = any(${ids}) or (${running})`,
      ),
      standingSeats: await this.seatsWhere(sql`
        (ss.reason is null and ${hasLegOn(ids)})
        or ss.id = any(${sqlIds(standingSeatIds)}) order by ss.id`),
      vehicles: driverId ? await this.vehicles.list(driverId) : [],
    };
  }

  async save(changes: BookChanges): Promise<void> {
    await this.db.save(ScheduleEntity, changes.schedules);
    await this.db.save(
      StandingSeatEntity,
      changes.standingSeats.map((seat) => ({
        ...seat,
        scheduleId: seat.legs[0].scheduleId,
        returnScheduleId: seat.legs[1]?.scheduleId ?? null,
      })),
    );
    for (const seat of changes.reopenedSeats) {
      await this.inbox.withdrawSeatDecline(seat);
    }
    await this.inbox.markOutdated(changes.outdated);
    if (changes.removedScheduleIds.length === 0) return;
    await this.db.rows(sql`
      delete from schedule where id = any(${sqlIds(changes.removedScheduleIds)})`);
  }
}
