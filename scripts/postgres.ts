// A throwaway PostgreSQL on loopback, for tests and benchmarks.
import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { IS_ROOT, postgresProgram } from './tools.ts';

export interface Postgres {
  /** Of the `postgres` database. */
  url: string;
  /** Stops it as a crash would, keeping its files. */
  crash: () => void;
  start: () => void;
  stop: () => void;
}

const NOBODY = 65534;

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

export async function startPostgres(
  settings: string[] = ['fsync=off', 'max_connections=300'],
): Promise<Postgres> {
  const dir = mkdtempSync(join(tmpdir(), 'carpool-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = IS_ROOT ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(postgresProgram(program), ['-D', dir, ...args], {
      ...owner,
      cwd: dir,
      stdio: 'pipe',
    });
  };

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${dir}`,
    ...settings,
  ];
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const flags = options.map((option) => `-c ${option}`).join(' ');
  const start = (): void => run('pg_ctl', '-l', 'log', '-o', flags, 'start');
  const crash = (): void => run('pg_ctl', '-m', 'immediate', 'stop');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    start,
    stop: () => {
      crash();
      rmSync(dir, { recursive: true });
    },
  };
}
