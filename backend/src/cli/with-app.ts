import type { INestApplicationContext } from '@nestjs/common';
import { dataDir, localSecret, lockDataDir } from './data-folder.ts';
import { openApp } from './open-app.ts';
import { Settings } from './settings.ts';

/**
 * Runs a command on the server's own services, without listening: on PostgreSQL
 * if `DATABASE_URL` is set, else on local mode's database.
 */
export async function withApp<Result>(
  work: (app: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const dir = dataDir();
  const isLocal = !process.env.DATABASE_URL;
  if (isLocal) lockDataDir(dir);
  const app = await openApp(
    Settings.read((settings) => ({
      ...(isLocal ? { jwtSecret: localSecret(dir) } : settings.database()),
      dataDir: dir,
      codeDelivery: { kind: 'printed' },
      limits: settings.limits(),
      runsTimedJobs: false,
    })),
  );
  try {
    return await work(await app.init());
  } finally {
    await app.close();
  }
}
