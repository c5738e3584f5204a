import {
  newReport,
  type ReportInput,
  type ReportRecord,
  REPORTS_PER_DAY,
  type UserRecord,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { newId } from '../core/ids.ts';
import { UserEntity } from '../users/user.entity.ts';
import { UsersService } from '../users/users.service.ts';
import { ReportEntity } from './report.entity.ts';

/** A report as the operator reads it. */
export interface ReportCase extends ReportRecord {
  reporter: UserRecord;
  reported: UserRecord;
  /** How many different people have ever reported this account. */
  reporters: number;
}

@Injectable()
export class ReportsService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  file(reporterId: string, input: ReportInput): Promise<ReportRecord> {
    return this.db.transact(async () => {
      const reported = await this.users.lockWithOther(reporterId, input.userId);
      const earlier = await this.em.find(
        ReportEntity,
        { reporterId },
        { orderBy: { createdAt: 'desc' }, limit: REPORTS_PER_DAY },
      );
      const report = newReport(
        newId(),
        { id: reporterId, earlier },
        reported,
        input,
        this.clock.now(),
      );
      await this.em.insert(ReportEntity, report);
      return report;
    });
  }

  filedBy(reporterId: string): Promise<ReportRecord[]> {
    return this.em.find(
      ReportEntity,
      { reporterId },
      { orderBy: { id: 'asc' } },
    );
  }

  /** Oldest first. */
  cases({ withClosed }: { withClosed: boolean }): Promise<ReportCase[]> {
    return this.db.rows(sql`
      select ${this.db.columns(ReportEntity, 'r')},
        ${this.db.object(UserEntity, 'author')} as reporter,
        ${this.db.object(UserEntity, 'subject')} as reported,
        (select count(distinct reporter_id)::int from report
          where reported_id = r.reported_id) as reporters
      from report r
      join app_user author on author.id = r.reporter_id
      join app_user subject on subject.id = r.reported_id
      where ${withClosed} or r.closed_at is null
      order by r.created_at, r.id`);
  }

  /** For a number that signed up again. */
  async carryOver(formerId: string, userId: string): Promise<void> {
    await this.em.nativeUpdate(
      ReportEntity,
      { reportedId: formerId },
      { reportedId: userId },
    );
  }

  /** Returns how many were open. */
  close(which: { id: string } | { reportedId: string }): Promise<number> {
    return this.em.nativeUpdate(
      ReportEntity,
      { ...which, closedAt: null },
      { closedAt: this.clock.now() },
    );
  }
}
