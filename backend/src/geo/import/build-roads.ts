// Has Valhalla's own tools build its road graph.
import { execFile, type ExecFileException } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { VALHALLA, VALHALLA_CONFIG, VALHALLA_GRAPH } from '../roads.ts';
import { ImportError } from './import-error.ts';

const CACHE_BYTES_PER_THREAD = 256 * 2 ** 20;
/** Unless emptied, these name files under /data. */
const UNUSED_FILES =
  'tile-extract traffic-extract admin landmarks timezone transit-dir transit-feeds-dir';

async function run(tool: string, args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)(tool, args)).stdout;
  } catch (error) {
    const { stderr = '', signal, message } = error as ExecFileException;
    const cause = signal
      ? `it was stopped by ${signal}, perhaps for lack of memory`
      : (stderr.trim() || message).split('\n').at(-1);
    throw new ImportError(`${basename(tool)} failed: ${cause}`);
  }
}

export async function buildRoads(
  extracts: string[],
  folder: string,
): Promise<void> {
  const graph = join(folder, VALHALLA_GRAPH);
  const configFile = join(folder, VALHALLA_CONFIG);
  const home = dirname(createRequire(import.meta.url).resolve(VALHALLA));
  await mkdir(graph);
  // The package's getConfig passes this script an option that it no longer has.
  const config = await run(join(home, 'valhalla_build_config'), [
    `--mjolnir-tile-dir=${graph}`,
    `--mjolnir-max-cache-size=${CACHE_BYTES_PER_THREAD}`,
    ...UNUSED_FILES.split(' ').map((name) => `--mjolnir-${name}=`),
    // Its log would hold the positions that people ask about.
    '--logging-type=',
  ]);
  await writeFile(configFile, config);
  const files = extracts.map((file) => resolve(file));
  // Not through the package's command line, which reports a killed build as a success.
  const tool = join(
    home,
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
  await run(tool, ['-c', configFile, ...files]);
}
