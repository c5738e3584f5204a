import { MINUTE, refuse } from '@carpool/common';
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { Clock } from '../core/clock.ts';
import { AppConfig } from '../core/config.ts';
import { HealthController } from '../core/health.controller.ts';
import { callerOf } from '../core/http/access.ts';
import { addressOf } from './address.ts';

// Carriers put many people behind one address.
const USERS_AN_ADDRESS = 10;

/** Limits calls a minute. It counts in memory, since every call passes here. */
@Injectable()
export class RateGuard implements CanActivate {
  private readonly calls = new Map<string, number>();
  private windowEnd = 0;

  constructor(
    private readonly config: AppConfig,
    private readonly clock: Clock,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    if (context.getType() !== 'http' || context.getClass() === HealthController)
      return true;
    const now = this.clock.now();
    if (now >= this.windowEnd || now < this.windowEnd - MINUTE) {
      this.calls.clear();
      this.windowEnd = now + MINUTE;
    }
    const http = context.switchToHttp();
    const caller = callerOf(context);
    const key = caller?.phone ?? addressOf(http.getRequest<Request>());
    const limit =
      this.config.limits.callsPerMinute * (caller ? 1 : USERS_AN_ADDRESS);
    const count = (this.calls.get(key) ?? 0) + 1;
    this.calls.set(key, count);
    if (count <= limit) return true;
    http
      .getResponse<Response>()
      .setHeader('Retry-After', Math.ceil((this.windowEnd - now) / 1000));
    return refuse('too_many_requests');
  }
}
