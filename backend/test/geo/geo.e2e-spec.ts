import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { distanceM, routeBetween } from '@carpool/common';
import { beforeAll, describe, expect, it } from '@jest/globals';
import { GeoFolder } from '../../src/geo/geo-folder.ts';
import { GeoService } from '../../src/geo/geo.service.ts';
import { client, COMMUTE, MAADI, signUp } from '../support/people.ts';
import { useServer } from '../support/use-server.ts';
import { runImport, useScratch } from './import-files.ts';
import { toPbf } from './osm-pbf.ts';
import { corner, tinyTown } from './tiny-town.ts';

const server = useServer();
const scratch = useScratch();
let user;
beforeAll(async () => {
  user = await signUp(server);
});

const search = async (q, near = {}) =>
  (await user.ok.get('/geo/search', { q, ...near })).items;
const route = (from, to) => user.ok.get('/geo/route', routeBetween(from, to));
/** The one over the tiny town. */
const TILE = '/geo/tiles/14/9614/6761';
const tileSize = async (path) =>
  (await user.get(path).responseType('blob').expect(200)).body.length;

async function importAndWait(files) {
  const { dataDir } = server.config;
  const result = await runImport(files, dataDir);
  const { version } = await new GeoFolder(dataDir).readManifest();
  while ((await user.ok.get('/geo/sources')).roadsVersion !== version) {
    await setTimeout(100);
  }
  return result;
}

describe('with nothing imported', () => {
  it('answers in the language that is asked for', async () => {
    const addressIn = async (language) =>
      (
        await user
          .get('/geo/search', { q: 'القريه الذكيه' })
          .set('Accept-Language', language)
      ).body.items[0].address;
    expect(await addressIn('ar-EG,en;q=0.5')).toBe('القرية الذكية، الجيزة');
    expect(await addressIn('fr')).toBe('Smart Village, Giza');
    expect(await user.ok.get('/geo/reverse', MAADI)).toMatchObject({
      name: 'Maadi',
      address: 'Maadi, Cairo',
    });
  });

  it('gives no more places than the limit', async () => {
    const all = await search('new');
    expect(all.length).toBeGreaterThan(2);
    expect(await search('new', { limit: 2 })).toEqual(all.slice(0, 2));
  });

  it('gives a straight line, marked approximate', async () => {
    const line = await user.ok.get('/geo/route', COMMUTE);
    expect(line).toMatchObject({ approximate: true, distanceM: 25_943 });
    expect(line.points).toEqual([
      { lat: 29.96, lng: 31.257 },
      { lat: 30.071, lng: 31.02 },
    ]);
    expect(line.durationS / 60).toBeCloseTo(46, 0);
  });

  it('has land, the Nile and names to draw, but no roads', async () => {
    const { features } = await user.ok.get('/geo/basemap');
    const properties = features.map((feature) => feature.properties);
    expect(new Set(properties.map(({ layer }) => layer))).toEqual(
      new Set(['sea', 'abroad', 'egypt', 'river', 'name']),
    );
    expect(properties).toContainEqual(
      expect.objectContaining({ en: 'Maadi', ar: 'المعادي' }),
    );
    expect(await user.ok.get('/geo/sources')).toEqual({
      credits: ['geonames', 'naturalEarth'],
    });
    expect(await tileSize(TILE)).toBe(0);
  });

  it.each([
    ['/geo/search', { q: ' ' }, 'q', 'required'],
    ['/geo/search', { q: 'a'.repeat(101) }, 'q', 'too_long'],
    ['/geo/search', { q: 'a', lat: 'x', lng: 31 }, 'lat', 'not_a_number'],
    ['/geo/reverse', { lat: 48.8, lng: 31 }, 'lat', 'outside_egypt'],
    ['/geo/route', { ...COMMUTE, toLng: undefined }, 'toLng', 'required'],
    ['/geo/tiles/30/1/1', {}, 'z', 'out_of_range'],
  ])('refuses %s with %j', async (path, query, field, code) => {
    const { body } = await user.get(path, query).expect(400);
    expect(body.fields[field].code).toBe(code);
  });

  it.each(['/geo/search?q=a', '/geo/basemap', TILE])(
    'needs a token for %s',
    (path) => client(server).get(path).expect(401),
  );
});

describe('once an extract is imported into the running server', () => {
  const extract = toPbf(tinyTown());
  let result;
  beforeAll(async () => {
    result = await importAndWait([scratch.write('town.osm.pbf', extract)]);
  });

  it('has reported its progress, and credits OpenStreetMap', async () => {
    expect(result.progress).toContainEqual([expect.stringMatching(/town/), 1]);
    expect((await user.ok.get('/geo/sources')).credits).toContain('osm');
  });

  it('finds a street once, in either language, with its district', async () => {
    for (const text of ['jasmin st', 'شارع الفل', 'الفل المعادى']) {
      const found = await search(text, MAADI);
      expect(found[0].address).toBe('Jasmine Street, Maadi');
      expect(found.filter(({ id }) => /^way\/5/.test(id))).toHaveLength(1);
    }
    expect((await search('شارع ٩ المعادي'))[0].name).toBe('Street 9');
  });

  it('finds an area by its outline, and an Arabic name from Latin letters', async () => {
    const [campus] = await search('papyrus');
    expect(distanceM(campus, corner(1, 7))).toBeLessThan(1);
    expect((await search('saydaleyet el shefa'))[0].id).toBe('node/202');
    expect(await search('Heron Canal')).not.toContainEqual(
      expect.objectContaining({ id: 'way/61' }),
    );
  });

  it('merges a district with the built-in one, which outranks a café next door', async () => {
    const ids = (await search('المعادي', corner(1.5, 1.5))).map(({ id }) => id);
    expect(ids[0]).toBe('built-in/maadi');
    expect(ids).toContain('node/200');
    expect(ids).not.toContain('node/201');
  });

  it('names a point after the nearest street, and no street when none is near', async () => {
    const street = await user.ok.get('/geo/reverse', corner(4.2, 6.5));
    expect(street.address).toBe('Jasmine Street, Maadi');
    expect(distanceM(street, corner(4, 6.5))).toBeLessThan(1);
    expect((await user.ok.get('/geo/reverse', corner(4, -3))).kind).toBe(
      'district',
    );
  });

  it('routes along a one-way street, and round it on the way back', async () => {
    const [west, east] = [corner(4, 1), corner(4, 7)];
    const [out, back] = [await route(west, east), await route(east, west)];
    expect([out.approximate, back.approximate]).toEqual([false, false]);
    expect(out.distanceM / distanceM(west, east)).toBeCloseTo(1, 1);
    expect(back.distanceM - out.distanceM).toBeGreaterThan(400);
    expect(back.durationS).toBeGreaterThan(out.durationS);
    expect((await route(west, west)).distanceM).toBe(0);
  });

  it('never snaps a point outside the roads onto them', async () => {
    const outside = corner(4, 11);
    expect(await route(corner(4, 1), outside)).toMatchObject({
      approximate: true,
      points: [corner(4, 1), outside],
    });
  });

  it('serves road tiles, with the streets’ names in both languages when close', async () => {
    const { body } = await user.get(TILE).responseType('blob');
    expect(String(body)).toMatch(/edges.*names.*Jasmine Street.*شارع الفل/s);
    const far = await user.get('/geo/tiles/12/2403/1690').responseType('blob');
    expect(String(far.body)).toContain('edges');
    expect(String(far.body)).not.toContain('Jasmine');
    expect(await tileSize(TILE)).toBeGreaterThan(1000);
    expect(await tileSize('/geo/tiles/14/0/0')).toBeLessThan(1000);
    expect(await tileSize('/geo/tiles/2/9/9')).toBe(0);
  });

  const damaged = Buffer.from(extract).fill(0, 200, 260);
  const abroad = toPbf(tinyTown({ south: 48 }));
  it.each([
    ['cut.osm.pbf', extract.subarray(0, -20), 'cut short'],
    ['damaged.osm.pbf', damaged, 'damaged'],
    ['empty.osm.pbf', '', 'it is empty'],
    ['page.osm.pbf', '<!DOCTYPE html><p>404', 'a web page'],
    ['map.osm', '<?xml version="1.0"?><osm version="0.6">', 'OSM XML'],
    ['map.osm.gz', gzipSync(extract), 'an archive'],
    ['places.csv', 'name,lat,lng', 'neither an .osm.pbf extract nor GeoJSON'],
    ['abroad.osm.pbf', abroad, 'no named place in Egypt (14 outside Egypt)'],
  ])('refuses %s, and keeps the old data', async (name, content, cause) => {
    const { root } = new GeoFolder(server.config.dataDir);
    const before = readdirSync(root);
    const files = [
      join(scratch.dir, 'town.osm.pbf'),
      scratch.write(name, content),
    ];
    const { message } = await runImport(files, server.config.dataDir).catch(
      (error) => error,
    );
    expect(message).toContain(`Can't import ${files[1]}: `);
    expect(message).toContain(cause);
    expect(readdirSync(root)).toEqual(before);
  });

  it('names a missing file and a folder', async () => {
    const run = (file) => runImport([file], server.config.dataDir);
    await expect(run('nowhere.pbf')).rejects.toThrow(
      'nowhere.pbf: there is no',
    );
    await expect(run(scratch.dir)).rejects.toThrow('it is a folder');
  });

  it('replaces it all with the next import', async () => {
    const south = 30.5;
    await importAndWait([scratch.write('b.pbf', toPbf(tinyTown({ south })))]);
    const streets = await search('Jasmine Street');
    expect(streets.filter(({ id }) => /^way/.test(id))[0].lat).toBeCloseTo(
      30.508,
    );
    expect((await route(corner(4, 1), corner(4, 7))).approximate).toBe(true);
    const moved = await route(corner(4, 1, south), corner(4, 7, south));
    expect(moved.approximate).toBe(false);
  });

  it('falls back to straight lines, then to the built-in places, as its files are lost', async () => {
    const folder = new GeoFolder(server.config.dataDir);
    const files = folder.folderOf((await folder.readManifest()).version);
    const firstFor = async (text) =>
      (await new GeoService(server.config).search(text, 'en'))[0]?.name;

    rmSync(join(files, 'valhalla.json'));
    const ends = routeBetween(corner(4, 1, 30.5), corner(4, 7, 30.5));
    expect((await new GeoService(server.config).route(ends)).approximate).toBe(
      true,
    );
    expect(await firstFor('Jasmine Street')).toBe('Jasmine Street');

    rmSync(join(files, 'places.ndjson'));
    expect(await firstFor('Maadi')).toBe('Maadi');
  });
});
