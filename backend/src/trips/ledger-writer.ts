import {
  cellPairOf,
  isOpenRequest,
  type Ledger,
  type LedgerChanges,
  outdatedNotices,
  statusAudiences,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { Broadcaster } from '../core/broadcaster.ts';
import { Database } from '../core/database/database.ts';
import { InboxService } from '../inbox/inbox.service.ts';
import { UsersService } from '../users/users.service.ts';
import { SeatRequestEntity } from './seat-request.entity.ts';
import { TripEntity } from './trip.entity.ts';

/** Saves a ledger in a fixed number of queries, however much it changed. */
@Injectable()
export class LedgerWriter {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
    private readonly inbox: InboxService,
    private readonly broadcaster: Broadcaster,
  ) {}

  async save(ledger: Ledger, changes: LedgerChanges): Promise<void> {
    // Rows that leave a unique index go first, to make room for those that enter it.
    const trips = changes.trips
      .map(({ after }) => ({ ...after, cellPair: cellPairOf(after) }))
      .sort((a, b) => Number(!a.reason) - Number(!b.reason));
    const requests = changes.requests
      .map(({ after }) => after)
      .sort((a, b) => Number(isOpenRequest(a)) - Number(isOpenRequest(b)));
    await this.db.save(TripEntity, trips);
    await this.db.save(SeatRequestEntity, requests);
    await this.users.countCompletedTrips(changes.completedBy);
    for (const request of changes.reopened) {
      await this.inbox.withdrawDecline(request);
    }
    await this.inbox.markOutdated(outdatedNotices(ledger));
    await this.inbox.send(changes.notices);

    this.db.afterCommit(() => {
      for (const { userIds, event } of statusAudiences(ledger)) {
        this.broadcaster.toUsers(userIds, 'trip:status', event);
      }
    });
  }
}
