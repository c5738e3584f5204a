// Has Valhalla's own tools build its road graph.
import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { VALHALLA, VALHALLA_CONFIG, VALHALLA_GRAPH } from '../roads.ts';
import { ImportError } from './import-error.ts';

const CACHE_BYTES_PER_THREAD = 256 * 2 ** 20;
/** Unless emptied, these name files under /data. */
const UNUSED_FILES =
  'tile-extract traffic-extract admin landmarks timezone transit-dir transit-feeds-dir';

async function valhalla(...args: string[]): Promise<string> {
  const home = dirname(createRequire(import.meta.url).resolve(VALHALLA));
  const cli = join(home, 'bin/valhalla-cli.js');
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [
      cli,
      ...args,
    ]);
    return stdout;
  } catch (error) {
    const { stderr = '', message } = error as Error & { stderr?: string };
    const cause = (stderr.trim() || message).split('\n').at(-1);
    throw new ImportError(`Valhalla's ${args[0]} failed: ${cause}`);
  }
}

export async function buildRoads(
  extracts: string[],
  folder: string,
): Promise<void> {
  const graph = join(folder, VALHALLA_GRAPH);
  const configFile = join(folder, VALHALLA_CONFIG);
  await mkdir(graph);
  // The package's getConfig passes this script an option that it no longer has.
  const config = await valhalla(
    'build_config',
    `--mjolnir-tile-dir=${graph}`,
    `--mjolnir-max-cache-size=${CACHE_BYTES_PER_THREAD}`,
    ...UNUSED_FILES.split(' ').map((name) => `--mjolnir-${name}=`),
    // Its log would hold the positions that people ask about.
    '--logging-type=',
  );
  await writeFile(configFile, config);
  const files = extracts.map((file) => resolve(file));
  await valhalla('build_tiles', '-c', configFile, ...files);
}
