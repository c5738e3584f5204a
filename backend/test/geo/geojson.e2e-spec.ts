import { describe, expect, it } from '@jest/globals';
import { readSource } from '../../src/geo/import/read-source.ts';
import { useScratch } from './import-files.ts';

const scratch = useScratch();
const read = (content) =>
  readSource(scratch.write('places.geojson', content), () => undefined);

const point = (coordinates) => ({ type: 'Point', coordinates });
const GATE = {
  type: 'Feature',
  properties: { name: 'بوابة ٢', 'name:en': 'Gate 2' },
  geometry: point([31.25, 30.5]),
};
const collection = (features, more = {}) =>
  JSON.stringify({ type: 'FeatureCollection', ...more, features }, null, 2);
const gateWith = (change) => collection([{ ...GATE, ...change }]);
const crs = (name) => ({ crs: { type: 'name', properties: { name } } });
const CLEAN = collection([GATE]);

describe('GeoJSON as editors save it', () => {
  it.each(
    Object.entries({
      clean: CLEAN,
      'a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`,
      'escaped letters': CLEAN.replace(
        /[^\n -~]/g,
        (letter) => `\\u0${letter.charCodeAt(0).toString(16)}`,
      ),
      'QGIS’s header': collection([GATE], {
        name: 'gates',
        bbox: [31, 30, 32, 31],
        ...crs('urn:ogc:def:crs:OGC:1.3:CRS84'),
      }),
      'one feature': JSON.stringify(GATE),
      'a bare list': JSON.stringify([GATE]),
      'a feature a line': `${JSON.stringify(GATE)}\n\n`,
      'a text sequence': `\x1e${JSON.stringify(GATE)}\n`,
      'a height': gateWith({ geometry: point([31.25, 30.5, 0]) }),
      'numbers as text': gateWith({ geometry: point([' 31,25', '٣٠٫٥']) }),
      'a multipoint': gateWith({
        geometry: { type: 'MultiPoint', coordinates: [[31.25, 30.5]] },
      }),
      'a shapefile’s columns': gateWith({
        id: 0,
        properties: { NAME_AR: 'بوابة ٢', Name_EN: 'Gate 2', name: null },
      }),
      'nested tags': gateWith({ properties: { tags: GATE.properties } }),
      'pasted marks and spaces': gateWith({
        properties: { name: '\u200fبوابة  ٢ ', 'name:en': 'Gate\u00a02\n' },
      }),
      'names under the wrong language': gateWith({
        properties: { 'name:en': 'بوابة ٢', 'name:ar': 'Gate 2' },
      }),
    }),
  )('reads %s', async (_, content) => {
    expect((await read(content)).entries).toEqual([
      {
        id: (await read(CLEAN)).entries[0].id,
        kind: 'spot',
        names: { en: 'Gate 2', ar: 'بوابة ٢' },
        aliases: [],
        lat: 30.5,
        lng: 31.25,
      },
    ]);
  });

  it('counts what it leaves out', async () => {
    const { entries, skipped } = await read(
      collection([
        GATE,
        null,
        { ...GATE, geometry: null },
        { ...GATE, geometry: point([]) },
        { ...GATE, geometry: point(['', null]) },
        { ...GATE, geometry: point([2.3, 48.8]) },
        { ...GATE, properties: null },
      ]),
    );
    expect(entries).toHaveLength(1);
    expect(Object.fromEntries(skipped)).toEqual({
      'that are not features': 1,
      'without a position': 3,
      'outside Egypt': 1,
      'without a name, or as large as a region': 1,
    });
  });

  it('credits the sources that a file names', async () => {
    const credits = async (content) => (await read(content)).credits;
    expect(await credits(CLEAN)).toEqual([]);
    expect(await credits(gateWith({ id: 'node/1' }))).toEqual(['osm']);
    expect(
      await credits(collection([GATE], { licence: "Who's On First" })),
    ).toEqual(['wof']);
  });

  it.each([
    [CLEAN.slice(0, -10), 'cut short or is not valid JSON'],
    [collection([]), 'no named place in Egypt'],
    ['{"type": "Topology"}', 'holds no GeoJSON features'],
    [collection([GATE], crs('EPSG:3857')), 'save it in WGS 84'],
    [Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'save it as UTF-8'],
    [
      Buffer.from(CLEAN.replace('بوابة', '\xc8\xe6'), 'latin1'),
      'save it as UTF-8',
    ],
  ])('refuses bad file %#, naming the cause', async (content, cause) => {
    await expect(read(content)).rejects.toThrow(
      new RegExp(`places.geojson: .*${cause}`),
    );
  });
});
