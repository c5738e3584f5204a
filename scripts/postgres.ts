// A throwaway PostgreSQL on loopback, for tests and benchmarks.
import { execFileSync } from 'node:child_process';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Postgres {
  /** Of the `postgres` database. */
  url: string;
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
  const bin = globSync('/usr/lib/postgresql/*/bin').sort().at(-1) ?? '';
  const dir = mkdtempSync(join(tmpdir(), 'carpool-pg-'));
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void => {
    execFileSync(join(bin, program), ['-D', dir, ...args], {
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
  run(
    'pg_ctl',
    '-l',
    'log',
    '-o',
    options.map((option) => `-c ${option}`).join(' '),
    'start',
  );
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop: () => {
      run('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(dir, { recursive: true });
    },
  };
}
