import { countInviteTry, inviteCodeField } from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type { Request } from 'express';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { callerOf } from '../core/http/access.ts';
import { UsersService } from '../users/users.service.ts';
import { CirclesService } from './circles.service.ts';
import { InviteGuessesEntity } from './invite-guesses.entity.ts';

/**
 * Limits unknown invite codes. It is a guard because those run before a call's
 * transaction, whose refusal would roll the count back.
 */
@Injectable()
export class InviteGuessesGuard implements CanActivate {
  constructor(
    private readonly em: EntityManager,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly circles: CirclesService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { body } = context.switchToHttp().getRequest<Request>();
    const inviteCode = inviteCodeField.parse(body?.inviteCode).value;
    // Without one the DTO refuses the call, and names the cause.
    if (inviteCode)
      await this.count(callerOf(context)?.userId as string, inviteCode);
    return true;
  }

  /** Under the user's lock, so that guesses made at once can't pass together. */
  private count(userId: string, inviteCode: string): Promise<void> {
    return this.db.transact(async () => {
      await this.users.lock([userId]);
      const counted = countInviteTry(
        await this.em.findOne(InviteGuessesEntity, { userId }),
        Boolean(await this.circles.findByCode(userId, inviteCode)),
        this.clock.now(),
      );
      await this.em.upsert(InviteGuessesEntity, { userId, ...counted });
    });
  }
}
