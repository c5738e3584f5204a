import { distanceM, routeBetween, wordsOf } from '@carpool/common';
import { beforeAll, describe, expect, it } from '@jest/globals';
import { BEYOND_CAIRO } from '../../src/geo/built-in/beyond-cairo.ts';
import { GREATER_CAIRO } from '../../src/geo/built-in/greater-cairo.ts';
import { entriesOf } from '../../src/geo/built-in/place-list.ts';
import { GeoFolder } from '../../src/geo/geo-folder.ts';
import { GeoService } from '../../src/geo/geo.service.ts';
import { readSource } from '../../src/geo/import/read-source.ts';
import { runImport, useScratch } from './import-files.ts';
import { misspell, pick, seededRandom } from './misspell.ts';
import { readElements, sampleFiles } from './samples.ts';

const files = sampleFiles();
const say = (text) => process.stderr.write(`${text}\n`);
if (!process.env.CARPOOL_GEO_SAMPLES) {
  say(
    '\nNOT RUN: the tests on real map data. Set CARPOOL_GEO_SAMPLES to a folder of extracts (docs/operator/map-data.md).\n',
  );
}

const { dir: dataDir } = useScratch();

(process.env.CARPOOL_GEO_SAMPLES ? describe : describe.skip)(
  'real map data',
  () => {
    const geo = new GeoService({ dataDir });
    const first = async (text, near?) =>
      (await geo.search(text, 'en', near))[0];

    beforeAll(() => runImport(files, dataDir), 180_000);

    it('finds 95% of 500 misspelled bilingual names in the top 3, from nearby', async () => {
      const folder = new GeoFolder(dataDir);
      const entries = await folder.readEntries(
        (await folder.readManifest()).version,
      );
      const bilingual = entries.filter(
        ({ id, names }) =>
          names.en !== names.ar && !/^(built-in|geonames)/.test(id),
      );
      const random = seededRandom(Number(process.env.SEED ?? 2027));
      const missed = [];
      for (let count = 0; count < 500; count++) {
        const place = pick(bilingual, random);
        const typed = misspell(place.names[count % 2 ? 'en' : 'ar'], random);
        // Up to 2 km away in each direction.
        const near = {
          lat: place.lat + (random() - 0.5) * 0.036,
          lng: place.lng + (random() - 0.5) * 0.042,
        };
        const top = (await geo.search(typed, 'en', near)).slice(0, 3);
        if (!top.some(({ id }) => id === place.id)) missed.push(typed);
      }
      say(`Misspelled names found in the top 3: ${500 - missed.length} of 500`);
      expect(missed.slice(25)).toEqual([]);
    });

    it.each([
      ['ma3adi', 'Maadi'],
      ['المعادى', 'Maadi'],
      ['مصر الجديده', 'Heliopolis'],
      ['Masr El Gedida', 'Heliopolis'],
      ['tagamo3', 'Fifth Settlement'],
      ['smart vill', 'Smart Village'],
      ['6 اكتوبر', '6th of October'],
      ['السادس من أكتوبر', '6th of October'],
      ['Madinet Nasr', 'Nasr City'],
      ['مدينتي', 'Madinaty'],
    ])('still puts the district first for %s', async (text, name) => {
      for (const near of [undefined, { lat: 30.044, lng: 31.236 }]) {
        expect((await first(text, near)).name).toBe(name);
      }
    });

    it('routes from Smouha to Montaza and back on roads, never against a one-way street', async () => {
      const elements = await readElements(
        files.find((f) => /alexandria/.test(f)),
      );
      const key = (lat, lng) => `${lat.toFixed(5)},${lng.toFixed(5)}`;
      const nodes = new Map(
        elements
          .filter(({ type }) => type === 'node')
          .map(({ id, lat, lon }) => [id, key(lat, lon)]),
      );
      const stepsOf = (keys) =>
        keys.slice(1).map((to, at) => `${keys[at]} ${to}`);
      const oneWays = elements
        .filter(({ tags }) => tags?.oneway === 'yes' && tags.highway)
        .map(({ refs }) => refs.map((ref) => nodes.get(ref)));
      const along = new Set(oneWays.flatMap(stepsOf));
      const against = new Set(
        oneWays.flatMap((way) => stepsOf(way.toReversed())),
      );

      const ends = [await first('سموحه'), await first('Montaza')];
      for (const [from, to] of [ends, ends.toReversed()]) {
        const route = await geo.route(routeBetween(from, to));
        const steps = stepsOf(
          route.points.map(({ lat, lng }) => key(lat, lng)),
        );
        expect(route.approximate).toBe(false);
        expect(route.distanceM / distanceM(from, to)).toBeGreaterThan(1.05);
        expect(route.distanceM / distanceM(from, to)).toBeLessThan(2);
        expect(steps.filter((step) => along.has(step)).length).toBeGreaterThan(
          100,
        );
        expect(steps.filter((step) => against.has(step))).toEqual([]);
      }
    });

    it('routes within each extract, and marks as approximate what leaves them', async () => {
      const isApproximate = async (from, to) =>
        (await geo.route(routeBetween(await first(from), await first(to))))
          .approximate;
      expect(await isApproximate('Tahrir Square', 'Zamalek')).toBe(false);
      expect(await isApproximate('Tahrir Square', 'Maadi')).toBe(true);
      expect(await isApproximate('Tahrir Square', 'Smouha')).toBe(true);
    });

    it('has the built-in places where the sources have them', async () => {
      const keyOf = (name) => wordsOf(name).join('');
      const sources = await Promise.all(
        files.map((file) => readSource(file, () => undefined)),
      );
      const namesakes = Map.groupBy(
        sources
          .flatMap(({ entries }) => entries)
          .filter(({ kind }) => kind !== 'street' && kind !== 'spot')
          .flatMap((entry) =>
            Object.values(entry.names).map((name) => ({ name, entry })),
          ),
        ({ name }) => keyOf(name),
      );
      const gaps = [...GREATER_CAIRO, ...BEYOND_CAIRO]
        .flatMap(entriesOf)
        .map((place) => ({
          name: place.names.en,
          km:
            Math.min(
              ...Object.values(place.names)
                .flatMap((name) => namesakes.get(keyOf(name)) ?? [])
                .map(({ entry }) => distanceM(place, entry)),
            ) / 1000,
        }))
        // Farther than this, it is another place of the same name.
        .filter(({ km }) => km < 25)
        .sort((a, b) => a.km - b.km);
      const median = gaps[Math.floor(gaps.length / 2)].km;
      say(
        `Built-in places checked: ${gaps.length}; median gap ${median.toFixed(2)} km; within 2 km: ${gaps.filter(({ km }) => km <= 2).length}`,
      );
      expect(gaps.length).toBeGreaterThan(80);
      expect(median).toBeLessThan(0.6);
      expect(gaps[Math.floor(gaps.length * 0.85)].km).toBeLessThan(2);
    });
  },
);
