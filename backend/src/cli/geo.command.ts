import { GEO_KINDS } from '@carpool/common';
import type { Command } from 'commander';
import { GeoFolder } from '../geo/geo-folder.ts';
import { ImportError } from '../geo/import/import-error.ts';
import type { Reporter } from '../geo/import/import-map-data.ts';
import { CommandError } from './command-error.ts';
import { dataDir, lockDataDir } from './data-folder.ts';

/** A terminal gets one line that updates; a log gets a line for each quarter. */
function progressPrinter(): Reporter {
  const { stderr } = process;
  const clear = stderr.isTTY ? '\r\x1b[K' : '';
  const stride = stderr.isTTY ? 1 : 25;
  let last = '';
  return {
    onProgress(step, share) {
      const percent = Math.floor((100 * share) / stride) * stride;
      const line = percent ? `${step} ${percent}%` : `${step}…`;
      if (line !== last) stderr.write(clear ? clear + line : `${line}\n`);
      last = line;
    },
    onNote: (note) => void stderr.write(`${clear}${note}\n`),
  };
}

async function runImport(files: string[]): Promise<void> {
  const { importMapData } = await import('../geo/import/import-map-data.ts');
  const reporter = progressPrinter();
  // Only the map data's own folder, so that a server can run meanwhile.
  lockDataDir(new GeoFolder(dataDir()).root);
  try {
    const { counts, hasRoads } = await importMapData(
      files,
      dataDir(),
      reporter,
    );
    reporter.onNote('Done. A running server switches to it by itself.');
    for (const kind of GEO_KINDS) console.log(`${kind}: ${counts[kind] ?? 0}`);
    console.log(`routes: ${hasRoads ? 'by road' : 'straight lines'}`);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    reporter.onNote('Stopped. The map data is as it was.');
    throw new CommandError(error.message);
  }
}

export function addGeoCommands(program: Command): void {
  program
    .command('geo')
    .description(
      'manage the streets and places behind search, routes and the map',
    )
    .command('import')
    .description('replace the imported streets, places and roads')
    .argument('<file...>', 'OpenStreetMap .osm.pbf extracts and GeoJSON points')
    .action(runImport);
}
