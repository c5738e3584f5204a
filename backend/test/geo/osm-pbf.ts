// Writes OpenStreetMap's PBF format: https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';

type Tags = Record<string, string>;
export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

const BLOCK = 8000;
const TYPES = ['node', 'way', 'relation'];

function varint(value: number): number[] {
  return value < 128
    ? [value]
    : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}

const number = (field: number, value: number) =>
  Buffer.from([field * 8, ...varint(value)]);

function bytes(field: number, ...parts: Buffer[]) {
  const body = Buffer.concat(parts);
  return Buffer.concat([
    Buffer.from([field * 8 + 2, ...varint(body.length)]),
    body,
  ]);
}

const packed = (field: number, values: number[]) =>
  bytes(field, Buffer.from(values.flatMap(varint)));

const deltas = (field: number, values: number[]) =>
  packed(
    field,
    values
      .map((value, index) => value - (values[index - 1] ?? 0))
      .map((delta) => (delta < 0 ? -2 * delta - 1 : 2 * delta)),
  );

function fileBlock(type: string, data: Buffer) {
  const blob = Buffer.concat([
    number(2, data.length),
    bytes(3, deflateSync(data)),
  ]);
  const header = Buffer.concat([
    bytes(1, Buffer.from(type)),
    number(3, blob.length),
  ]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** `elements` are all of one type. */
function dataBlock(elements: OsmElement[]) {
  const strings = new Map([['', 0]]);
  const indexOf = (text: string) => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text) as number;
  };
  const common = ({ id, tags = {} }: OsmElement) => [
    number(1, id),
    packed(2, Object.keys(tags).map(indexOf)),
    packed(3, Object.values(tags).map(indexOf)),
  ];
  const nodes = elements.filter((element) => element.type === 'node');
  const dense = bytes(
    2,
    deltas(
      1,
      nodes.map(({ id }) => id),
    ),
    deltas(
      8,
      nodes.map(({ lat }) => Math.round(lat * 1e7)),
    ),
    deltas(
      9,
      nodes.map(({ lon }) => Math.round(lon * 1e7)),
    ),
    packed(
      10,
      nodes.flatMap(({ tags = {} }) => [
        ...Object.entries(tags).flat().map(indexOf),
        0,
      ]),
    ),
  );
  const others = elements.flatMap((element) => {
    if (element.type === 'node') return [];
    if (element.type === 'way') {
      return bytes(3, ...common(element), deltas(8, element.refs));
    }
    const { members } = element;
    return bytes(
      4,
      ...common(element),
      packed(
        8,
        members.map(() => indexOf('outer')),
      ),
      deltas(
        9,
        members.map(({ ref }) => ref),
      ),
      packed(
        10,
        members.map(({ type }) => TYPES.indexOf(type)),
      ),
    );
  });
  const table = [...strings.keys()].map((text) => bytes(1, Buffer.from(text)));
  return fileBlock(
    'OSMData',
    Buffer.concat([
      bytes(1, Buffer.concat(table)),
      bytes(2, nodes.length ? dense : Buffer.concat(others)),
    ]),
  );
}

export function toPbf(elements: OsmElement[]): Buffer {
  const features = ['OsmSchema-V0.6', 'DenseNodes'].map((name) =>
    bytes(4, Buffer.from(name)),
  );
  const blocks = [fileBlock('OSMHeader', Buffer.concat(features))];
  for (const type of TYPES) {
    const all = elements
      .filter((element) => element.type === type)
      .sort((a, b) => a.id - b.id);
    for (let at = 0; at < all.length; at += BLOCK) {
      blocks.push(dataBlock(all.slice(at, at + BLOCK)));
    }
  }
  return Buffer.concat(blocks);
}
