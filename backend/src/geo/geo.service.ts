import { existsSync, unwatchFile, watchFile } from 'node:fs';
import {
  type GeoPlace,
  type GeoRoute,
  type GeoSources,
  type Language,
  type LatLng,
  type RouteEnds,
  straightRoute,
} from '@carpool/common';
import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { AppConfig } from '../core/config.ts';
import { drawBasemap } from './basemap.ts';
import { builtInEntries } from './built-in/built-in.ts';
import { Gazetteer } from './gazetteer.ts';
import { GeoFolder } from './geo-folder.ts';
import { Roads, type Tile } from './roads.ts';
import { drawStreetNames } from './street-names.ts';
import type { Translator } from './translator.ts';

interface MapData {
  gazetteer: Gazetteer;
  sources: GeoSources;
  roads?: Roads;
  basemap?: Promise<string>;
}

const BUILT_IN_CREDITS = ['geonames', 'naturalEarth'] as const;
const CHECK_FOR_IMPORT_MS = 2000;

/** The same for every server in the process. */
let builtIn: Promise<MapData> | undefined;

function loadBuiltIn(): Promise<MapData> {
  return (builtIn ??= builtInEntries().then(async (entries) => ({
    gazetteer: await Gazetteer.of(entries),
    sources: { credits: [...BUILT_IN_CREDITS] },
  })));
}

@Injectable()
export class GeoService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(GeoService.name);
  private readonly folder: GeoFolder;
  /** Loaded when first needed, so that a server starts at once. */
  private current?: Promise<MapData>;
  private ready?: MapData;
  private reloading = Promise.resolve();

  constructor(config: AppConfig) {
    this.folder = new GeoFolder(config.dataDir);
  }

  onModuleInit(): void {
    watchFile(
      this.folder.manifestFile,
      { persistent: false, interval: CHECK_FOR_IMPORT_MS },
      this.reload,
    );
  }

  onModuleDestroy(): void {
    unwatchFile(this.folder.manifestFile, this.reload);
  }

  /** A large import takes seconds to load, which the first search should not wait for. */
  loadImportAhead(): void {
    if (existsSync(this.folder.manifestFile)) void this.data();
  }

  async search(
    text: string,
    language: Language,
    near?: LatLng,
  ): Promise<GeoPlace[]> {
    return (await this.data()).gazetteer.search(text, language, near);
  }

  async reverse(point: LatLng, language: Language): Promise<GeoPlace> {
    return (await this.data()).gazetteer.reverse(point, language);
  }

  /** Replies and notices never wait for an import to load: until then the built-in places serve. */
  async translator(): Promise<Translator> {
    return (this.ready ?? (await loadBuiltIn())).gazetteer.translator;
  }

  async route(ends: RouteEnds): Promise<GeoRoute> {
    const { roads } = await this.data();
    return (await roads?.route(ends)) ?? straightRoute(ends);
  }

  async sources(): Promise<GeoSources> {
    return (await this.data()).sources;
  }

  async basemap(): Promise<string> {
    const data = await this.data();
    return (data.basemap ??= drawBasemap(data.gazetteer.entries));
  }

  async tile(tile: Tile): Promise<Buffer> {
    const { roads, gazetteer } = await this.data();
    const lines = await roads?.tile(tile);
    return Buffer.concat(
      lines ? [lines, drawStreetNames(gazetteer.streets, tile)] : [],
    );
  }

  private data(): Promise<MapData> {
    return (this.current ??= this.load());
  }

  /** The old data serves until the new is ready. */
  private readonly reload = (): void => {
    this.reloading = this.reloading.then(async () => {
      if (this.current) this.current = Promise.resolve(await this.load());
    });
  };

  private async load(): Promise<MapData> {
    const imported = await this.loadImported().catch((error: Error) => {
      this.logger.error(
        `The map data in ${this.folder.root} can't be read, so the built-in places serve. Import it again. ${error.message}`,
      );
    });
    return (this.ready = imported ?? (await loadBuiltIn()));
  }

  private async loadImported(): Promise<MapData | undefined> {
    const manifest = await this.folder.readManifest();
    if (!manifest) return undefined;
    const { version, credits, hasRoads } = manifest;
    const roads = hasRoads
      ? await Roads.open(this.folder.folderOf(version)).catch(
          (error: Error) => {
            this.logger.warn(`Routes are straight lines: ${error.message}`);
            return undefined;
          },
        )
      : undefined;
    return {
      gazetteer: await Gazetteer.of(await this.folder.readEntries(version)),
      roads,
      sources: {
        credits: [...credits, ...BUILT_IN_CREDITS],
        roadsVersion: roads && version,
      },
    };
  }
}
