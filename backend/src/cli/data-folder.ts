// The folder that holds the embedded database and imported map data.
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { lock } from 'proper-lockfile';
import { CommandError } from './command-error.ts';

export function dataDir(): string {
  return resolve(process.env.CARPOOL_DATA_DIR || '.data/local');
}

/** Two processes on one embedded database would lose commits. Gives the release. */
export async function lockDataDir(dir: string): Promise<() => Promise<void>> {
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  try {
    return await lock(dir, { lockfilePath: join(dir, 'lock') });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ELOCKED') throw error;
    throw new CommandError(`Another carpool process is using ${dir}.`);
  }
}

/** Local mode's own secret, made once so that tokens outlive a restart. */
export function localSecret(dir: string): string {
  const file = join(dir, 'secret');
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(file, 'utf8');
}
