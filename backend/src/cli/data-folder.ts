// The folder that holds the embedded database and imported map data.
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { CommandError } from './command-error.ts';

const SQLITE_BUSY = 5;
// A lock that nothing refers to would be collected, and so let go.
const heldLocks: DatabaseSync[] = [];

export function dataDir(): string {
  return resolve(process.env.CARPOOL_DATA_DIR || '.data');
}

/**
 * Two processes on one embedded database would lose commits. SQLite is Node's only
 * way to a system file lock, which ends with the process even after `kill -9`.
 */
export function lockDataDir(dir: string): void {
  mkdirSync(dir, { recursive: true, mode: 0o700 });
  const lock = new DatabaseSync(join(dir, 'lock'));
  try {
    lock.exec('pragma journal_mode = off; begin exclusive');
  } catch (error) {
    if ((error as { errcode?: number }).errcode !== SQLITE_BUSY) throw error;
    throw new CommandError(
      `The data folder ${dir} is in use by another carpool process. Stop that one, or set CARPOOL_DATA_DIR to another folder.`,
    );
  }
  heldLocks.push(lock);
}

/** Local mode's own secret, made once so that tokens outlive a restart. */
export function localSecret(dir: string): string {
  const file = join(dir, 'secret');
  const kept = existsSync(file) && readFileSync(file, 'utf8');
  if (kept) return kept;
  const secret = randomBytes(32).toString('hex');
  writeFileSync(file, secret, { mode: 0o600 });
  return secret;
}
