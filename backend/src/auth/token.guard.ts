import { refuse } from '@carpool/common';
import { type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import type { Request } from 'express';
import { ACCESS, type Access } from '../core/http/access.ts';
import { SessionsService, type TokenClaims } from './sessions.service.ts';

/** Every route needs a token and a profile, unless it opts out. */
@Injectable()
export class TokenGuard extends AuthGuard('jwt') {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {
    super({});
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    // Sockets are checked at their handshake.
    if (context.getType() !== 'http') return true;
    const access = this.reflector.get<Access>(ACCESS, context.getHandler());
    if (access === 'public') return true;
    await super.canActivate(context);
    const request = context.switchToHttp().getRequest<Request>();
    const caller = await this.sessions.callerFor(request.user as TokenClaims);
    // Until here it held the token's claims, which name no one.
    request.user = caller;
    if (!caller) refuse('unauthorized');
    if (!caller.userId && access !== 'before-profile')
      refuse('profile_required');
    return true;
  }
}
