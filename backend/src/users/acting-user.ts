// Remembers who made the current call, so that a lock can tell that their account closed meanwhile.
import { AsyncLocalStorage } from 'node:async_hooks';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Observable } from 'rxjs';
import { callerOf } from '../core/http/access.ts';

const acting = new AsyncLocalStorage<string | null | undefined>();

/** Absent in jobs and commands. */
export function actingUserId(): string | null | undefined {
  return acting.getStore();
}

@Injectable()
export class ActingUserInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return acting.run(callerOf(context)?.userId, () => next.handle());
  }
}
