import { fileURLToPath } from 'node:url';
import type { NestExpressApplication } from '@nestjs/platform-express';
import pg from 'pg';
import type { AppConfig } from '../core/config.ts';
import { connectionOptions } from '../core/database/connection.ts';
import { CommandError } from './command-error.ts';

const WEB_DIR = fileURLToPath(
  new URL('../../../frontend/dist/web', import.meta.url),
);

async function checkDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(connectionOptions(databaseUrl));
  try {
    await client.connect();
    const { rows } = await client.query(`
      select current_setting('server_encoding') as encoding,
        has_database_privilege(current_database(), 'create')
          and has_schema_privilege('public', 'create') as "mayMigrate"`);
    if (rows[0].encoding !== 'UTF8') {
      throw new Error('its encoding must be UTF8, to hold Arabic');
    }
    if (!rows[0].mayMigrate) {
      throw new Error('its user must own it, to create tables');
    }
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      `The database at DATABASE_URL can't be used: ${message || code}`,
    );
  } finally {
    await client.end();
  }
}

/** The migrated server, not yet started. Nest loads here, so that `--help` stays quick. */
export async function openApp(
  config: AppConfig,
): Promise<NestExpressApplication> {
  if (config.databaseUrl) await checkDatabase(config.databaseUrl);
  const { createApp } = await import('../create-app.ts');
  const { NewerDatabase } = await import('../core/database/migrate.ts');
  try {
    return await createApp({
      ...config,
      webDir: WEB_DIR,
      crashReportOrigin: URL.parse(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '')
        ?.origin,
    });
  } catch (error) {
    throw error instanceof NewerDatabase
      ? new CommandError(error.message)
      : error;
  }
}
