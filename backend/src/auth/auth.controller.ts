import {
  type Language,
  LANGUAGES,
  presentUser,
  type SignInResult,
} from '@carpool/common';
import { Body, Controller, HttpCode, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import {
  BeforeProfile,
  type Caller,
  CurrentCaller,
  Public,
} from '../core/http/access.ts';
import { UsersService } from '../users/users.service.ts';
import { addressOf } from './address.ts';
import { CodesService } from './codes.service.ts';
import { CodeCheckDto, CodeRequestDto } from './dto/sign-in.dto.ts';
import { SessionsService } from './sessions.service.ts';

function askedLanguage(request: Request): Language | undefined {
  return request
    .acceptsLanguages()
    .map((tag) =>
      LANGUAGES.find((known) => known === tag.toLowerCase().split('-')[0]),
    )
    .find(Boolean);
}

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  /** Sends a one-time code to an Egyptian mobile, in the `Accept-Language`. */
  @Public()
  @Post('otp/request')
  @HttpCode(200)
  async requestCode(
    @Body() { phone }: CodeRequestDto,
    @Req() request: Request,
  ): Promise<{ phone: string }> {
    const language =
      askedLanguage(request) ??
      (await this.users.findByPhone(phone))?.language ??
      'ar';
    await this.codes.send(phone, addressOf(request), language);
    return { phone };
  }

  /** Trades the code for a token. If `isNew`, save a profile with `POST /me` next. */
  @Public()
  @Post('otp/verify')
  @HttpCode(200)
  async verifyCode(
    @Body() { phone, code }: CodeCheckDto,
  ): Promise<SignInResult> {
    const token = await this.codes.redeem(phone, code, async () => {
      await this.users.checkMaySignIn(phone);
      return this.sessions.open(phone);
    });
    const user = await this.users.findByPhone(phone);
    return user
      ? { token, isNew: false, user: presentUser(user) }
      : { token, isNew: true };
  }

  /** Revokes this token. */
  @BeforeProfile()
  @Post('sign-out')
  @HttpCode(204)
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.sessions.revoke({ id: caller.sessionId });
  }
}
