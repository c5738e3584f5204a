// Both ways of installing, each into an empty folder outside the checkout.
import { execFile } from 'node:child_process';
import { cpSync, existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from '@jest/globals';
import { ROOT, useCarpool } from '../support/carpool-process.ts';
import { bookASeat } from '../support/main-job.ts';
import { client } from '../support/people.ts';

const carpool = useCarpool();
const INSTALL_TIMEOUT_MS = 600_000;

// As in a user's shell: without the flags of the npm that runs the tests.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_config_(local_prefix|workspace)|NODE_ENV|JEST_)/.test(name),
  ),
);

async function run(cwd, program, ...args) {
  const options = { cwd, env, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

async function install(source) {
  const cwd = carpool.folder();
  await run(
    cwd,
    'npm',
    'install',
    '--prefix',
    '.',
    '--prefer-offline',
    '--no-audit',
    source,
  );
  expect(
    globSync('node_modules/{expo,react,react-native,typescript}', { cwd }),
  ).toEqual([]);
  return { cwd, command: [join(cwd, 'node_modules/.bin/carpool')] };
}

async function expectWorking(server) {
  await bookASeat(server);
  const { get } = client(server);
  const page = await get('/app/').expect(200);
  await get(/src="([^"]+\.js)"/.exec(page.text)[1]).expect(200);
  await get('/app/maplibre/worker.mjs').expect(200);
  await get('/api/swagger-ui-bundle.js').expect(200);
  expect(await server.stop()).toBe(0);
}

/** A repository of the files as they are now, committed or not. */
async function copyOfRepository() {
  const copy = carpool.folder();
  const files = await run(
    ROOT,
    'git',
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  );
  for (const file of files.split('\0')) {
    if (file && existsSync(join(ROOT, file)))
      cpSync(join(ROOT, file), join(copy, file));
  }
  const author = ['-c', 'user.name=test', '-c', 'user.email=test@localhost'];
  await run(copy, 'git', 'init');
  await run(copy, 'git', 'add', '.');
  await run(copy, 'git', ...author, 'commit', '--no-gpg-sign', '-m', 'Copy');
  return copy;
}

it('lists the server’s dependencies where an install will find them', () => {
  const manifest = JSON.parse(
    readFileSync(join(ROOT, 'backend/package.json'), 'utf8'),
  );
  expect(manifest).not.toHaveProperty('dependencies');
});

it.concurrent(
  'installs from `npm pack`, and runs the main job in production',
  async () => {
    const folder = carpool.folder();
    await run(ROOT, 'npm', 'pack', '--pack-destination', folder);
    const installed = await install(globSync(join(folder, '*.tgz'))[0]);
    await expectWorking(
      await carpool.start(['serve'], await carpool.settings(), installed),
    );
  },
  INSTALL_TIMEOUT_MS,
);

it.concurrent(
  'installs from a git URL, and runs the main job in local mode',
  async () => {
    const installed = await install(
      `git+${pathToFileURL(await copyOfRepository())}`,
    );
    await expectWorking(await carpool.start(['local'], {}, installed));
  },
  INSTALL_TIMEOUT_MS,
);
