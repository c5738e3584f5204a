import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** A step of the set-up that the user must put right. Only its message is printed. */
export class SetupError extends Error {}

/** Runs a program in the foreground, and says whether it succeeded. */
export function succeeds(
  program: string,
  args: string[],
  options: SpawnSyncOptions = {},
): boolean {
  const { status, signal } = spawnSync(program, args, {
    stdio: 'inherit',
    // npm is a batch file there.
    shell: process.platform === 'win32' && program === 'npm',
    ...options,
  });
  if (signal === 'SIGINT') process.exit(130);
  return status === 0;
}

export function onPath(program: string): string | undefined {
  return process.env.PATH?.split(delimiter)
    .map((folder) => join(folder, program))
    .find((path) => existsSync(path));
}

export function secondsSince(start: number): string {
  return `${Math.round((performance.now() - start) / 1000)} s`;
}

/** Shows progress on stderr, since stdout belongs to the command that follows. */
export function step(title: string, program: string, args: string[]): void {
  const start = performance.now();
  console.error(`${title}…`);
  if (!succeeds(program, args, { stdio: ['ignore', 2, 2] })) {
    throw new SetupError(`${title} failed: ${[program, ...args].join(' ')}`);
  }
  console.error(`${title}: done in ${secondsSince(start)}`);
}
