import type { MikroORM } from '@mikro-orm/core';
import pg from 'pg';
import { MIGRATIONS } from './migrations/index.ts';

export class NewerDatabase extends Error {}

async function upgrade({ migrator }: MikroORM): Promise<void> {
  const unknown = (await migrator.getExecuted()).find(
    ({ name }) => !MIGRATIONS.some((known) => known.name === name),
  );
  if (unknown) {
    throw new NewerDatabase(
      `The database is from another release: this one has no ${unknown.name}.`,
    );
  }
  await migrator.up();
}

/** On PostgreSQL, servers that start together take turns. */
export async function migrate(
  orm: MikroORM,
  databaseUrl?: string,
): Promise<void> {
  if (!databaseUrl) return upgrade(orm);
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  try {
    await holder.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await upgrade(orm);
  } finally {
    await holder.end();
  }
}
