// An invented street grid in Maadi, with a little of everything that an extract holds.
import type { OsmElement } from './osm-pbf.ts';

const SIZE = 9;
const STEP = 0.002;

/** Row 0 is the southern one, and column 0 the western. */
export function corner(row: number, column: number, south = 29.952) {
  return { lat: south + row * STEP, lng: 31.249 + column * STEP };
}

const nodeId = (row: number, column: number) => 1 + row * SIZE + column;
const all = Array.from({ length: SIZE }, (_, index) => index);

/** Jasmine Street is row 4. It is one-way, eastward, and comes in two pieces. */
export function tinyTown({ south = 29.952 } = {}): OsmElement[] {
  const node = (id, row, column, tags?): OsmElement => {
    const { lat, lng } = corner(row, column, south);
    return { type: 'node', id, lat, lon: lng, tags };
  };
  const road = (id, refs, tags): OsmElement => ({
    type: 'way',
    id,
    refs,
    tags: { highway: 'residential', ...tags },
  });
  const rowOf = (row: number) => all.map((column) => nodeId(row, column));
  const jasmine = { name: 'شارع الفل', highway: 'primary', oneway: 'yes' };
  return [
    ...all.flatMap((row) =>
      all.map((column) => node(nodeId(row, column), row, column)),
    ),
    node(200, 1.5, 1.5, { amenity: 'cafe', name: 'المعادي' }),
    node(201, 7.5, 7.5, {
      place: 'suburb',
      name: 'المعادى',
      alt_name: 'Meadi',
    }),
    node(202, 6.5, 2.5, { amenity: 'pharmacy', name: 'صيدلية الشفاء' }),
    node(203, 2.5, 6.5, { amenity: 'bench' }),
    ...all
      .filter((row) => row !== 4)
      .map((row) =>
        road(10 + row, rowOf(row), {
          name: `شارع ${row + 1}`,
          'name:en': `Street ${row + 1}`,
        }),
      ),
    ...all.map((column) =>
      road(
        30 + column,
        all.map((row) => nodeId(row, column)),
        {},
      ),
    ),
    road(50, rowOf(4).slice(0, 5), jasmine),
    road(51, rowOf(4).slice(4), { ...jasmine, 'name:en': 'Jasmine Street' }),
    {
      type: 'way',
      id: 60,
      refs: [
        nodeId(0, 6),
        nodeId(0, 8),
        nodeId(2, 8),
        nodeId(2, 6),
        nodeId(0, 6),
      ],
    },
    {
      type: 'way',
      id: 61,
      refs: [nodeId(0, 0), nodeId(8, 8)],
      tags: { waterway: 'canal', name: 'Heron Canal' },
    },
    {
      type: 'relation',
      id: 70,
      members: [{ type: 'way', ref: 60 }],
      tags: {
        type: 'multipolygon',
        amenity: 'university',
        name: 'جامعة البردي',
        'name:en': 'Papyrus University',
      },
    },
  ];
}
