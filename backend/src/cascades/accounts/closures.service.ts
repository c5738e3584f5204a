import {
  checkMayDeleteAccount,
  type Ledger,
  type UserRecord,
  withdrawFromAllRides,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '../../auth/sessions.service.ts';
import { Clock } from '../../core/clock.ts';
import { Database } from '../../core/database/database.ts';
import { ScheduleBooks } from '../../schedules/schedule-books.service.ts';
import { ReportsService } from '../../trust/reports.service.ts';
import { FormerNumbersService } from '../../users/former-numbers.service.ts';
import { UsersService } from '../../users/users.service.ts';
import { RideScopes } from '../relationships/ride-scopes.ts';
import { Eraser } from './eraser.ts';

/** The two ways in which an account closes: deleted for good, or suspended by the operator. */
@Injectable()
export class ClosuresService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly formerNumbers: FormerNumbersService,
    private readonly sessions: SessionsService,
    private readonly books: ScheduleBooks,
    private readonly scopes: RideScopes,
    private readonly reports: ReportsService,
    private readonly eraser: Eraser,
  ) {}

  delete(userId: string): Promise<void> {
    return this.db.transact(async () => {
      await this.eraser.erase(
        await this.shutOut(userId, checkMayDeleteAccount),
      );
    });
  }

  suspend(userId: string): Promise<void> {
    return this.db.transact(async () => {
      const { suspendedAt } = await this.shutOut(userId);
      await this.users.setSuspended(userId, suspendedAt ?? this.clock.now());
      await this.reports.close({ reportedId: userId });
    });
  }

  reinstate(userId: string): Promise<void> {
    return this.db.transact(async () => {
      await this.users.setSuspended(userId, null);
      await this.formerNumbers.forgetUnneeded([userId]);
    });
  }

  /** Withdraws the user's rides and revokes their tokens. They stay locked. */
  private async shutOut(
    userId: string,
    check?: (ledger: Ledger, userId: string) => void,
  ): Promise<UserRecord> {
    await this.books.run(
      () => this.scopes.of(userId),
      (book) => {
        check?.(book.ledger, userId);
        withdrawFromAllRides(book, userId);
      },
    );
    const user = await this.users.get(userId);
    if (user.phone) await this.sessions.revoke({ phone: user.phone });
    return user;
  }
}
