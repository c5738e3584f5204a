import { presentUser, type SignInResult } from '@carpool/common';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  BeforeProfile,
  type Caller,
  CurrentCaller,
  Public,
} from '../core/http/access.ts';
import { UsersService } from '../users/users.service.ts';
import { CodesService } from './codes.service.ts';
import { CodeCheckDto, CodeRequestDto } from './dto/sign-in.dto.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  /** Sends a one-time code to an Egyptian mobile. */
  @Public()
  @Post('otp/request')
  @HttpCode(200)
  requestCode(@Body() { phone }: CodeRequestDto): { phone: string } {
    return { phone };
  }

  /** Trades the code for a token. If `isNew`, save a profile with `POST /me` next. */
  @Public()
  @Post('otp/verify')
  @HttpCode(200)
  async verifyCode(
    @Body() { phone, code }: CodeCheckDto,
  ): Promise<SignInResult> {
    this.codes.check(code);
    const token = await this.sessions.open(phone);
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
