import {
  checkMayRemoveMember,
  dropCircleFromRides,
  noticesOfRemoval,
  separate,
  type UserRecord,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { Database } from '../../core/database/database.ts';
import { InboxService } from '../../inbox/inbox.service.ts';
import { LiveRoomsService } from '../../live/live-rooms.service.ts';
import { ScheduleBooks } from '../../schedules/schedule-books.service.ts';
import { CirclesService } from '../../trust/circles.service.ts';
import { TiesService } from '../../trust/ties.service.ts';
import { RideScopes } from './ride-scopes.ts';

@Injectable()
export class RelationshipsService {
  constructor(
    private readonly db: Database,
    private readonly books: ScheduleBooks,
    private readonly scopes: RideScopes,
    private readonly circles: CirclesService,
    private readonly ties: TiesService,
    private readonly inbox: InboxService,
    private readonly rooms: LiveRoomsService,
  ) {}

  block(blockerId: string, blockedId: string): Promise<UserRecord> {
    return this.books.run(
      () => this.scopes.of(blockerId, blockedId),
      async (book) => {
        const blocked = await this.ties.block(blockerId, blockedId);
        separate(book, blockerId, blockedId);
        this.rooms.keepApart(blockerId, blockedId);
        return blocked;
      },
    );
  }

  /** A member leaves, or the owner removes one. */
  async removeMember(
    userId: string,
    circleId: string,
    memberId: string,
  ): Promise<void> {
    // Checked first too, so that no outsider gets to lock a member's rides.
    checkMayRemoveMember(
      await this.circles.get(userId, circleId),
      userId,
      memberId,
    );

    await this.books.run(
      () => this.scopes.of(memberId, userId),
      async (book) => {
        if (userId === memberId) {
          await this.circles.leave(
            userId,
            await this.circles.lock(userId, circleId),
          );
        } else {
          const circle = await this.circles.lockOwn(userId, circleId);
          if (!(await this.circles.expel(memberId, circle))) return;
          book.ledger.notices.push(...noticesOfRemoval(circle, [memberId]));
        }
        dropCircleFromRides(book, memberId, circleId);
      },
    );
  }

  /** Rides keep its id, which then admits no one. */
  deleteCircle(userId: string, id: string): Promise<void> {
    return this.db.transact(async () => {
      const circle = await this.circles.lockOwn(userId, id);
      const memberIds = await this.circles.remove(id);
      await this.inbox.send(noticesOfRemoval(circle, memberIds));
    });
  }
}
