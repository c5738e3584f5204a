import { LIMITS } from '@carpool/common';
import { MikroORM } from '@mikro-orm/core';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module.ts';
import { Clock } from './core/clock.ts';
import type { AppConfig } from './core/config.ts';
import { migrate } from './core/database/migrate.ts';
import { serveWebApp } from './core/http/web-app.ts';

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
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config, clock),
    { bodyParser: false, abortOnError: false, logger: ['error', 'warn'] },
  );
  app.useBodyParser('json', { limit: LIMITS.bodyBytes });
  serveApiDocs(app);
  if (config.webDir) serveWebApp(app, config.webDir);
  await migrate(app.get(MikroORM));
  return app;
}
