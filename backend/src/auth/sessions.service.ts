import { DAY } from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { sql } from 'kysely';
import { Broadcaster, sessionRoom } from '../core/broadcaster.ts';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import type { Caller } from '../core/http/access.ts';
import { newId } from '../core/ids.ts';
import { Jobs } from '../core/jobs.ts';
import { SessionEntity } from './session.entity.ts';

export interface TokenClaims {
  sid: string;
}

const UNFINISHED_KEPT_FOR = 7 * DAY;

@Injectable()
export class SessionsService {
  private readonly findCaller: (claims: TokenClaims) => Promise<Caller[]>;

  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly jwt: JwtService,
    private readonly clock: Clock,
    private readonly broadcaster: Broadcaster,
    jobs: Jobs,
  ) {
    this.findCaller = db.prepare(
      { sid: 'uuid' },
      1,
      ({ sid }) => sql`
        select s.id as "sessionId", s.phone, u.id as "userId"
        from session s left join app_user u on u.phone = s.phone
        where s.id = ${sid}`,
    );
    // Someone who never saved a profile has no account to delete.
    jobs.every('forget-unfinished-sign-ups', '20 3 * * *', async () => {
      await db.rows(sql`
        delete from session s
        where created_at <= ${sqlInstant(clock.now() - UNFINISHED_KEPT_FOR)}
          and not exists (select from app_user u where u.phone = s.phone)`);
    });
  }

  /** Returns the token. */
  async open(phone: string): Promise<string> {
    const id = newId();
    await this.em.insert(SessionEntity, {
      id,
      phone,
      createdAt: this.clock.now(),
    });
    return this.jwt.signAsync({ sid: id } satisfies TokenClaims);
  }

  /** Read on every call, so that revoking takes effect at once on all servers. */
  async callerFor({ sid }: TokenClaims): Promise<Caller | undefined> {
    const [caller] = await this.findCaller({ sid });
    return caller;
  }

  /** Revokes one session, or all of a number, and cuts their sockets. */
  async revoke(which: { id: string } | { phone: string }): Promise<void> {
    const condition =
      'id' in which ? sql`id = ${which.id}` : sql`phone = ${which.phone}`;
    const ids = await this.db.ids(
      sql`delete from session where ${condition} returning id`,
    );
    this.db.afterCommit(() => {
      // With no rooms, Socket.IO would cut everyone.
      if (ids.length === 0) return;
      const sockets = this.broadcaster.server.in(ids.map(sessionRoom));
      // The adapter acts on this server only after it has told the others.
      sockets.local.disconnectSockets(true);
      sockets.disconnectSockets(true);
    });
  }
}
