import { refuse } from '@carpool/common';
import { type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { ACCESS, type Access, callerOf } from '../core/http/access.ts';

/** Every route needs a token and a profile, unless it opts out. */
@Injectable()
export class TokenGuard extends AuthGuard('jwt') {
  constructor(private readonly reflector: Reflector) {
    super({});
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    // Sockets are checked at their handshake.
    if (context.getType() !== 'http') return true;
    const access = this.reflector.get<Access>(ACCESS, context.getHandler());
    if (access === 'public') return true;
    await super.canActivate(context);
    if (!callerOf(context)?.userId && access !== 'before-profile') {
      refuse('profile_required');
    }
    return true;
  }
}
