import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { AppConfig } from '../core/config.ts';
import { UsersModule } from '../users/users.module.ts';
import { AuthController } from './auth.controller.ts';
import { CodeSender } from './code-sender.ts';
import { CodesService } from './codes.service.ts';
import { HandshakeGateway } from './handshake.gateway.ts';
import { RateGuard } from './rate.guard.ts';
import { SessionEntity } from './session.entity.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';
import { TokenGuard } from './token.guard.ts';
import { TokenStrategy } from './token.strategy.ts';

@Module({
  imports: [
    MikroOrmModule.forFeature([SessionEntity, SignInCodeEntity]),
    JwtModule.registerAsync({
      inject: [AppConfig],
      useFactory: (config: AppConfig) => ({
        secret: config.jwtSecret,
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    UsersModule,
  ],
  controllers: [AuthController],
  providers: [
    CodeSender,
    CodesService,
    SessionsService,
    TokenStrategy,
    HandshakeGateway,
    { provide: APP_GUARD, useClass: TokenGuard },
    // After the token's guard, which says who is calling.
    { provide: APP_GUARD, useClass: RateGuard },
  ],
  exports: [SessionsService],
})
export class AuthModule {}
