// The built `carpool` command, in processes of its own, on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { addDays, toCairo } from '@carpool/common';
import { afterAll, beforeAll } from '@jest/globals';
import { freePort } from '../../../scripts/postgres.ts';
import { client } from './people.ts';
import { startGateway } from './sms-gateway.ts';
import { createDatabase } from './test-server.ts';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const BUILT = [process.execPath, join(ROOT, 'scripts/carpool.js')];

/** These servers run on the real clock. */
export const dayFromNow = (days: number) =>
  addDays(toCairo(Date.now()).localDate, days);

/** Polls until `check` stops throwing, and gives its result. */
export async function eventually(check, patienceMs = 60_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(100);
    }
  }
}

/** Whatever a test starts through this is removed when its file ends. */
export function useCarpool() {
  const children = [];
  const folders = [];

  function run(
    args: string[],
    env = {},
    { command = BUILT, cwd = carpool.folder() } = {},
  ) {
    const [program, ...leading] = command;
    // None of the developer's own settings may reach it.
    const child = spawn(program, [...leading, ...args], {
      cwd,
      env: { PATH: process.env.PATH, ...env },
    });
    const running = {
      output: '',
      ended: once(child, 'close').then(([code]) => code),
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return running.ended;
      },
    };
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (running.output += text));
    }
    children.push(running);
    return running;
  }

  /** Resolves once the server says that it is ready. */
  async function start(args: string[], env = {}, options = {}) {
    const PORT = env.PORT ?? (await freePort());
    const where = { cwd: carpool.folder(), ...options };
    const running = run(args, { ...env, PORT }, where);
    let hasEnded = false;
    void running.ended.then(() => (hasEnded = true));
    while (!/"Listening"|is running/.test(running.output)) {
      if (hasEnded) throw new Error(`The server ended:\n${running.output}`);
      await setTimeout(50);
    }
    return Object.assign(running, {
      url: `http://127.0.0.1:${PORT}`,
      port: PORT,
      /** How the helpers in people.ts sign in. Local mode sends no text. */
      async askForCode(phone: string) {
        await client(running).ok.post('/auth/otp/request', { phone });
        return env.SMS_WEBHOOK_URL && carpool.gateway.codeFor(phone);
      },
      startAgain: () => start(args, { ...env, PORT }, where),
    });
  }

  const carpool = {
    gateway: undefined,
    run,
    start,
    folder() {
      folders.push(mkdtempSync(join(tmpdir(), 'carpool-test-')));
      return folders.at(-1);
    },
    /** Production's settings, with an empty database. */
    settings: async (postgresUrl?: string) => ({
      DATABASE_URL: await createDatabase(postgresUrl),
      JWT_SECRET: 'a secret that only tests use, 32 or longer',
      SMS_WEBHOOK_URL: carpool.gateway.url,
      HOST: '127.0.0.1',
      RATE_LIMIT_PER_MINUTE: '1000000',
    }),
  };

  beforeAll(async () => {
    carpool.gateway = await startGateway();
  });
  afterAll(async () => {
    await Promise.all(children.map((child) => child.stop('SIGKILL')));
    carpool.gateway.close();
    for (const folder of folders) rmSync(folder, { recursive: true });
  });
  return carpool;
}
