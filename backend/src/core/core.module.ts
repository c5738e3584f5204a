import { MikroOrmModule } from '@mikro-orm/nestjs';
import { type DynamicModule, Global, Module } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { Broadcaster } from './broadcaster.ts';
import { ClockController } from './clock.controller.ts';
import { Clock } from './clock.ts';
import { AppConfig } from './config.ts';
import { Database } from './database/database.ts';
import { ormOptions } from './database/orm-options.ts';
import { HealthController } from './health.controller.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { IdempotencyKeyEntity } from './http/idempotency-key.entity.ts';
import { IdempotencyInterceptor } from './http/idempotency.interceptor.ts';
import { InputPipe } from './http/input.ts';
import { Jobs } from './jobs.ts';
import { SocketMessageEntity } from './sockets/socket-message.entity.ts';

@Global()
@Module({
  imports: [
    MikroOrmModule.forFeature([IdempotencyKeyEntity, SocketMessageEntity]),
  ],
})
export class CoreModule {
  static forRoot(config: AppConfig, clock: Clock): DynamicModule {
    return {
      module: CoreModule,
      imports: [MikroOrmModule.forRoot(ormOptions(config))],
      controllers: [HealthController, ClockController],
      providers: [
        { provide: AppConfig, useValue: config },
        { provide: Clock, useValue: clock },
        { provide: APP_FILTER, useClass: ErrorFilter },
        { provide: APP_PIPE, useClass: InputPipe },
        { provide: APP_INTERCEPTOR, useClass: IdempotencyInterceptor },
        Broadcaster,
        Database,
        Jobs,
      ],
      exports: [AppConfig, Clock, Broadcaster, Database, Jobs],
    };
  }
}
