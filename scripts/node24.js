// Plain JavaScript, since it must load on the older Node that it replaces.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { delimiter, join } from 'node:path';

const ADVICE = `Shared Ride Carpool needs Node.js 24 or newer, and this is ${process.version}.
Install it from https://nodejs.org, or install micromamba and it will be fetched for you.`;

/**
 * Installs a conda-forge package in the user's cache, once. Gives its `bin`
 * folder, or nothing if there is no micromamba or it fails.
 * @param {string} name
 * @param {string} spec
 */
export function fromCondaForge(name, spec) {
  const cache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
  const prefix = join(cache, 'carpool', name);
  const marker = join(prefix, '.complete');
  if (!existsSync(marker)) {
    if (spawnSync('micromamba', ['--version']).error) return undefined;
    console.error(`Installing ${spec} from conda-forge into ${prefix}`);
    // Whatever is there is left from an interrupted install.
    rmSync(prefix, { recursive: true, force: true });
    const { status } = spawnSync(
      'micromamba',
      ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', spec],
      { stdio: ['ignore', 2, 2] },
    );
    if (status !== 0) return undefined;
    writeFileSync(marker, '');
  }
  return join(prefix, 'bin');
}

function relaunch() {
  const bin = fromCondaForge('nodejs-24', 'nodejs=24');
  if (!bin) {
    console.error(ADVICE);
    process.exit(1);
  }
  const child = spawn(
    join(bin, 'node'),
    [...process.execArgv, ...process.argv.slice(1)],
    {
      stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
      env: { ...process.env, PATH: bin + delimiter + process.env.PATH },
    },
  );
  process.on('SIGINT', () => child.kill('SIGINT'));
  process.on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('exit', (code, signal) =>
    process.exit(signal ? 128 + constants.signals[signal] : code),
  );
}

/**
 * Runs `main` here on Node 24 or newer. On an older one, starts the program again on 24.
 * @param {() => Promise<unknown>} main
 */
export async function onNode24(main) {
  if (Number.parseInt(process.versions.node) < 24) return relaunch();
  // If the older Node is killed, this one must not live on, holding the port.
  process.on('disconnect', () => process.exit(1));
  process.channel?.unref();
  await main();
}
