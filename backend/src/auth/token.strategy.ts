import { createSecretKey } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { AppConfig } from '../core/config.ts';
import type { Caller } from '../core/http/access.ts';
import { SessionsService, type TokenClaims } from './sessions.service.ts';

@Injectable()
export class TokenStrategy extends PassportStrategy(Strategy) {
  constructor(
    config: AppConfig,
    private readonly sessions: SessionsService,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      algorithms: ['HS256'],
      // jsonwebtoken would otherwise parse the secret again on every call.
      secretOrKey: createSecretKey(
        config.jwtSecret,
        'utf8',
      ) as unknown as Buffer,
    });
  }

  validate(claims: TokenClaims): Promise<Caller | undefined> {
    return this.sessions.callerFor(claims);
  }
}
