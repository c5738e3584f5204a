import { createHash } from 'node:crypto';
import { DAY, refuse } from '@carpool/common';
import { EntityManager } from '@mikro-orm/core';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import { sql } from 'kysely';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { Clock } from '../clock.ts';
import { Database, sqlInstant } from '../database/database.ts';
import { Jobs } from '../jobs.ts';
import { callerOf } from './access.ts';
import { IdempotencyKeyEntity } from './idempotency-key.entity.ts';
import { seal, unseal } from './seal.ts';

const KEPT_FOR = DAY;

function hash(value: unknown): string {
  const withSortedKeys = (_: string, child: unknown): unknown =>
    child?.constructor === Object
      ? Object.fromEntries(
          Object.entries(child).sort(([a], [b]) => (a < b ? -1 : 1)),
        )
      : child;
  return createHash('sha256')
    .update(JSON.stringify(value, withSortedKeys))
    .digest('base64url');
}

/** Makes a POST with an `Idempotency-Key` happen once, however often it is sent. */
@Injectable()
export class IdempotencyInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly em: EntityManager,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('forget-idempotency-keys', '15 * * * *', async () => {
      await em.nativeDelete(IdempotencyKeyEntity, {
        createdAt: { $lte: clock.now() - KEPT_FOR },
      });
    });
  }

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    if (context.getType() !== 'http') return next.handle();
    const { method, path, headers, body } = context
      .switchToHttp()
      .getRequest<Request>();
    const key = headers['idempotency-key'];
    const caller = callerOf(context);
    if (method !== 'POST' || !key || !caller || path.startsWith('/auth/')) {
      return next.handle();
    }
    // The profile's own POST spans the moment at which the user gets an id.
    const owner = path === '/me' ? caller.sessionId : caller.userId;
    const secret = hash([owner, key, path]);
    return from(this.db.transact(() => this.once(secret, body, next)));
  }

  private async once(
    secret: string,
    body: unknown,
    next: CallHandler,
  ): Promise<unknown> {
    const id = hash(secret);
    const bodyHash = hash([secret, body ?? {}]);
    const now = this.clock.now();
    // A twin in flight holds this row, so the insert waits for its outcome.
    const claimed = await this.db.ids(sql`
      insert into idempotency_key (id, body_hash, reply, created_at)
      values (${id}, ${bodyHash}, '', ${sqlInstant(now)})
      on conflict (id) do update
        set body_hash = excluded.body_hash, created_at = excluded.created_at
        where idempotency_key.created_at <= ${sqlInstant(now - KEPT_FOR)}
      returning id`);
    if (claimed.length) {
      const reply: unknown = await lastValueFrom(next.handle());
      await this.em.nativeUpdate(IdempotencyKeyEntity, id, {
        reply: seal(JSON.stringify(reply ?? null), secret),
      });
      return reply;
    }
    const first = await this.em.findOneOrFail(IdempotencyKeyEntity, id);
    const reply = JSON.parse(unseal(first.reply, secret)) as {
      id?: string;
    } | null;
    if (first.bodyHash === bodyHash) return reply;
    return refuse('key_reused', reply?.id ? { id: reply.id } : undefined);
  }
}
