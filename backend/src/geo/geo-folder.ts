// Imported map data on disk. Each import has a folder of its own, and current.json names the one in use.
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import type { GeoCredit } from '@carpool/common';
import type { Entry } from './entry.ts';

export interface Manifest {
  /** The name of its folder. */
  version: string;
  credits: GeoCredit[];
  hasRoads: boolean;
}

export class GeoFolder {
  readonly root: string;
  readonly manifestFile: string;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'geo');
    this.manifestFile = join(this.root, 'current.json');
  }

  folderOf(version: string): string {
    return join(this.root, version);
  }

  async readManifest(): Promise<Manifest | undefined> {
    if (!existsSync(this.manifestFile)) return undefined;
    return JSON.parse(await readFile(this.manifestFile, 'utf8')) as Manifest;
  }

  /** The one step that replaces the old data, and it is atomic. */
  async switchTo(manifest: Manifest): Promise<void> {
    const draft = `${this.manifestFile}.new`;
    await writeFile(draft, JSON.stringify(manifest), { flush: true });
    await rename(draft, this.manifestFile);
  }

  async readEntries(version: string): Promise<Entry[]> {
    const input = createReadStream(this.entriesFile(version));
    const entries: Entry[] = [];
    for await (const line of createInterface({ input })) {
      entries.push(JSON.parse(line) as Entry);
    }
    return entries;
  }

  async writeEntries(version: string, entries: Entry[]): Promise<void> {
    await pipeline(
      function* () {
        for (const entry of entries) yield `${JSON.stringify(entry)}\n`;
      },
      createWriteStream(this.entriesFile(version), { flush: true }),
    );
  }

  private entriesFile(version: string): string {
    return join(this.folderOf(version), 'places.ndjson');
  }
}
