import { INVITE_GUESSES, inviteCodeField, refuse } from '@carpool/common';
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type { Request } from 'express';
import { sql } from 'kysely';
import { Clock } from '../core/clock.ts';
import { Database, sqlInstant } from '../core/database/database.ts';
import { callerOf } from '../core/http/access.ts';

/**
 * Limits unknown invite codes. It is a guard because those run before a call's
 * transaction, whose refusal would roll the count back.
 */
@Injectable()
export class InviteGuessesGuard implements CanActivate {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { body } = context.switchToHttp().getRequest<Request>();
    const inviteCode = inviteCodeField.parse(body?.inviteCode).value;
    // The DTO refuses it, with the cause.
    if (!inviteCode) return true;

    const now = this.clock.now();
    const isStale = sql`g.since <= ${sqlInstant(now - INVITE_GUESSES.within)}`;
    // One statement checks and counts, so that guesses made at once can't pass together.
    const allowed = await this.db.ids(sql`
      insert into invite_guesses as g (user_id, guesses, since)
      select ${callerOf(context)?.userId}::uuid, 1 - count(*), ${sqlInstant(now)}
      from circle where invite_code = ${inviteCode}
      on conflict (user_id) do update set
        guesses = excluded.guesses + case when ${isStale} then 0 else g.guesses end,
        since = case when ${isStale} or g.guesses = 0 then excluded.since else g.since end
      where ${isStale} or g.guesses < ${INVITE_GUESSES.max}
      returning user_id as id`);
    return allowed.length > 0 || refuse('too_many_guesses');
  }
}
