import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { importMapData } from '../../backend/dist/geo/import/import-map-data.js';
import { toPbf } from '../../backend/test/geo/osm-pbf.ts';
import { tinyTown } from '../../backend/test/geo/tiny-town.ts';

/** Call it before the first page opens. Without `file`, the tiny town is imported. */
export async function importRoads({ config: { dataDir } }, file?: string) {
  const town = join(dataDir, 'town.osm.pbf');
  writeFileSync(town, toPbf(tinyTown()));
  const quiet = { onProgress() {}, onNote() {} };
  await importMapData([file ?? town], dataDir, quiet);
}
