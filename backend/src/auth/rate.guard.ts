import { refuse } from '@carpool/common';
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { AppConfig } from '../core/config.ts';
import { HealthController } from '../core/health.controller.ts';
import { callerOf } from '../core/http/access.ts';
import { addressOf } from './address.ts';

// Carriers put many people behind one address.
const USERS_AN_ADDRESS = 10;

/** Limits calls a minute. It counts in memory, since every call passes here. */
@Injectable()
export class RateGuard implements CanActivate {
  private readonly byUser: RateLimiterMemory;
  private readonly byAddress: RateLimiterMemory;

  constructor({ limits: { callsPerMinute } }: AppConfig) {
    const forUsers = (count: number): RateLimiterMemory =>
      new RateLimiterMemory({ points: callsPerMinute * count, duration: 60 });
    this.byUser = forUsers(1);
    this.byAddress = forUsers(USERS_AN_ADDRESS);
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (context.getType() !== 'http' || context.getClass() === HealthController)
      return true;
    const http = context.switchToHttp();
    const caller = callerOf(context);
    const counted = caller
      ? this.byUser.consume(caller.phone)
      : this.byAddress.consume(addressOf(http.getRequest<Request>()));
    await counted.catch(({ msBeforeNext }: RateLimiterRes) => {
      http
        .getResponse<Response>()
        .setHeader('Retry-After', Math.ceil(msBeforeNext / 1000));
      refuse('too_many_requests');
    });
    return true;
  }
}
