import type { INestApplicationContext } from '@nestjs/common';
import { dataDir, localSecret, lockDataDir } from './data-folder.ts';

/**
 * Runs a command on the server's own services, without listening: on PostgreSQL
 * if `DATABASE_URL` is set, else on local mode's database.
 */
export async function withApp<Result>(
  work: (app: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = process.env.DATABASE_URL;
  const dir = dataDir();
  const release = databaseUrl ? undefined : await lockDataDir(dir);
  const { createApp } = await import('../create-app.ts');
  const app = await createApp({
    databaseUrl,
    dataDir: dir,
    jwtSecret: databaseUrl ? String(process.env.JWT_SECRET) : localSecret(dir),
    codeDelivery: { kind: 'printed' },
    runsTimedJobs: false,
  });
  try {
    return await work(await app.init());
  } finally {
    await app.close();
    await release?.();
  }
}
