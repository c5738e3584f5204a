import { createSecretKey } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { AppConfig } from '../core/config.ts';
import type { TokenClaims } from './sessions.service.ts';

/** Checks the signature only: Passport keeps one strategy for a process, however many servers it holds. */
@Injectable()
export class TokenStrategy extends PassportStrategy(Strategy) {
  constructor(config: AppConfig) {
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

  validate(claims: TokenClaims): TokenClaims {
    return claims;
  }
}
