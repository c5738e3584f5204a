// Who is calling, and which routes need less than a full account.
import {
  applyDecorators,
  createParamDecorator,
  type CustomDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

export const ACCESS = Symbol('access');
export type Access = 'public' | 'before-profile';

export interface Caller {
  sessionId: string;
  phone: string;
  /** Null until the profile is saved. */
  userId: string | null;
}

// An empty requirement is how OpenAPI says that no token is needed.
export const Public = (): MethodDecorator =>
  applyDecorators(SetMetadata(ACCESS, 'public'), ApiSecurity({}));

/** Needs a token, but no profile yet. */
export const BeforeProfile = (): CustomDecorator<symbol> =>
  SetMetadata(ACCESS, 'before-profile');

export function callerOf(context: ExecutionContext): Caller | undefined {
  return context.switchToHttp().getRequest<Request>().user as
    Caller | undefined;
}

export const CurrentCaller = createParamDecorator((_, context) =>
  callerOf(context),
);

export const CallerId = createParamDecorator(
  (_, context) => callerOf(context)?.userId,
);
