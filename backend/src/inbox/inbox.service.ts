import {
  type Notice,
  type NoticeDetails,
  type NoticeDraft,
  type NoticeKind,
  type NoticeRecord,
  type OutdatedNotices,
  type Page,
  presentNotice,
  type RequestRecord,
  type StandingSeatRecord,
} from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Broadcaster } from '../core/broadcaster.ts';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import { byInstant, type PageDto, toPage } from '../core/http/page.dto.ts';
import { newId } from '../core/ids.ts';
import { GeoService } from '../geo/geo.service.ts';
import { UsersService } from '../users/users.service.ts';
import { NoticeEntity } from './notice.entity.ts';

@Injectable()
export class InboxService {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly geo: GeoService,
    private readonly users: UsersService,
    private readonly broadcaster: Broadcaster,
  ) {}

  /** Saves in the caller's transaction. Sockets hear of it after the commit. */
  async send(drafts: NoticeDraft[]): Promise<void> {
    const createdAt = this.clock.now();
    const notices = drafts.map((draft) => ({
      ...draft,
      id: newId(),
      createdAt,
      readAt: null,
    }));
    await this.db.save(NoticeEntity, notices);
    const present = await this.presenter(notices);
    const translator = await this.geo.translator();
    this.db.afterCommit(() => {
      for (const notice of notices) {
        this.broadcaster.toUsers(
          [notice.userId],
          'notice',
          present(notice),
          translator.translationsIn(notice.details) ?? {},
        );
      }
    });
  }

  withdrawDecline({ id, passengerId }: RequestRecord): Promise<void> {
    return this.withdraw(passengerId, 'request_declined', 'requestId', id);
  }

  withdrawSeatDecline({ id, passengerId }: StandingSeatRecord): Promise<void> {
    return this.withdraw(
      passengerId,
      'standing_seat_declined',
      'standingSeatId',
      id,
    );
  }

  async markOutdated(outdated: OutdatedNotices[]): Promise<void> {
    if (outdated.length === 0) return;
    await this.db.rows(sql`
      update notice n set read_at = ${sqlInstant(this.clock.now())}
      from json_to_recordset(${JSON.stringify(outdated)}::text::json)
        gone ("userId" uuid, kind text, about jsonb, since float8)
      where n.user_id = gone."userId" and n.created_at >= to_timestamp(gone.since / 1000)
        and n.kind = gone.kind and n.details @> gone.about and n.read_at is null`);
  }

  async list(userId: string, page: PageDto): Promise<Page<Notice>> {
    const paging = byInstant(page, 'n.created_at', 'n.id', 'desc');
    const notices = await this.db.rows<NoticeRecord>(sql`
      select ${this.db.columns(NoticeEntity, 'n')} from notice n
      where n.user_id = ${userId} and ${paging.afterCursor}
      ${paging.orderAndLimit}`);
    return toPage(
      notices,
      page,
      ({ createdAt, id }) => ({ key: createdAt, id }),
      await this.presenter(notices),
    );
  }

  /** Returns how many were unread. */
  markRead(userId: string, ids?: string[]): Promise<number> {
    return this.em.nativeUpdate(
      NoticeEntity,
      { userId, readAt: null, ...(ids && { id: ids }) },
      { readAt: this.clock.now() },
    );
  }

  private async withdraw(
    userId: string,
    kind: NoticeKind,
    subject: keyof NoticeDetails,
    subjectId: string,
  ): Promise<void> {
    const ids = await this.db.ids(sql`
      delete from notice
      where user_id = ${userId} and kind = ${kind}
        and details ->> ${subject}::text = ${subjectId}
      returning id`);
    this.db.afterCommit(() => {
      for (const id of ids) {
        this.broadcaster.toUsers([userId], 'notice:withdrawn', { id });
      }
    });
  }

  private async presenter(
    notices: NoticeRecord[],
  ): Promise<(notice: NoticeRecord) => Notice> {
    const actors = await this.users.byIds(
      notices.flatMap(({ actorId }) => actorId ?? []),
    );
    return (notice) => presentNotice(notice, actors.get(notice.actorId ?? ''));
  }
}
