import { MikroORM } from '@mikro-orm/core';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import { AppModule } from './app.module.ts';
import { Clock } from './core/clock.ts';
import type { AppConfig } from './core/config.ts';
import { migrate } from './core/database/migrate.ts';
import { noStore, securityHeaders } from './core/http/headers.ts';
import { jsonBody } from './core/http/json-body.ts';
import { serveWebApp } from './core/http/web-app.ts';
import { nestLogger, requestLog } from './core/logs.ts';
import { SocketAdapter } from './core/sockets/socket-adapter.ts';

function serveApiDocs(app: NestExpressApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Shared Ride Carpool')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('api', app, () =>
    SwaggerModule.createDocument(app, outline),
  );
}

/** A migrated server that is ready to `listen`. */
export async function createApp(
  config: AppConfig,
  clock = new Clock(),
): Promise<NestExpressApplication> {
  const { log, databaseUrl } = config;
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config, clock),
    {
      bodyParser: false,
      abortOnError: false,
      logger: log ? nestLogger(log) : ['error', 'warn'],
    },
  );
  app.set('trust proxy', config.trustProxy ?? false);
  app.disable('x-powered-by').disable('etag');
  if (log?.isLevelEnabled('info')) app.use(requestLog(log));
  app.use(securityHeaders(config.crashReportOrigin), noStore, jsonBody());
  // A smaller reply fits a connection's first flight anyway.
  app.use(compression({ threshold: '12kb' }));
  serveApiDocs(app);
  if (config.webDir) serveWebApp(app, config.webDir);
  app.useWebSocketAdapter(new SocketAdapter(app, databaseUrl));
  try {
    await migrate(app.get(MikroORM), databaseUrl);
  } catch (error) {
    await app.get(MikroORM).close();
    throw error;
  }
  return app;
}
