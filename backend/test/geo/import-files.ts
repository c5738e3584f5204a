import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from '@jest/globals';
import { importMapData } from '../../src/geo/import/import-map-data.ts';

/** A folder that lasts for the test file. `write` gives the file's path. */
export function useScratch() {
  const dir = mkdtempSync(join(tmpdir(), 'carpool-geo-'));
  afterAll(() => rmSync(dir, { recursive: true }));
  return {
    dir,
    write(name: string, content: string | Buffer) {
      writeFileSync(join(dir, name), content);
      return join(dir, name);
    },
  };
}

export async function runImport(files: string[], dataDir: string) {
  const notes: string[] = [];
  const progress: [string, number][] = [];
  const result = await importMapData(files, dataDir, {
    onNote: (note) => notes.push(note),
    onProgress: (step, share) => progress.push([step, share]),
  });
  return { ...result, notes, progress };
}
