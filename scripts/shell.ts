import { spawn, spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

/** A step of the set-up that the user must put right. Only its message is printed. */
export class SetupError extends Error {}

// npm is a batch file there.
function needsShell(program: string): boolean {
  return process.platform === 'win32' && program === 'npm';
}

/** Runs a program in the foreground, and says whether it succeeded. */
export function succeeds(
  program: string,
  args: string[],
  options: SpawnSyncOptions = {},
): boolean {
  const { status, signal } = spawnSync(program, args, {
    stdio: 'inherit',
    shell: needsShell(program),
    ...options,
  });
  if (signal === 'SIGINT') process.exit(130);
  return status === 0;
}

/** Starts a program on whatever time the cores have spare. The function given waits for it, and prints its output. */
export function startIdly(
  program: string,
  args: string[],
  logFile: string,
): () => Promise<boolean> {
  // A pipe would fill up while a program in the foreground blocks this process.
  mkdirSync(dirname(logFile), { recursive: true });
  const log = openSync(logFile, 'w');
  const child = spawn(program, args, {
    stdio: ['ignore', log, log],
    shell: needsShell(program),
  });
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const exit = once(child, 'exit');
  return async () => {
    const [status] = await exit;
    process.stdout.write(readFileSync(logFile));
    return status === 0;
  };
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
