// Reads an .osm.pbf in passes, keeping only what has a name and the nodes that place it.
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { LatLng } from '@carpool/common';
import { type OSMOptions, OSMTransform } from 'osm-pbf-parser-node';
import { meanOf } from '../plane.ts';
import { ImportError } from './import-error.ts';
import { emptySource, type Read, skip, type Source } from './source.ts';
import { describe, type Description, type Tags } from './tags.ts';

type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number }[] }
);

/** A named way or relation, waiting for its nodes' positions. */
interface Shape extends Description {
  id: string;
  nodes: number[];
}

/** The parser throws where a stream should fail, which would end the process. */
class Parser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(
        new ImportError(`its data is damaged (${(error as Error).message})`),
      );
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch {
      done(new ImportError('it is cut short; download it again'));
    }
  }
}

async function visit(
  bytes: AsyncIterable<Buffer>,
  withTags: OSMOptions['withTags'],
  onElement: (element: Element) => void,
): Promise<void> {
  await pipeline(
    bytes,
    // A block holds thousands of elements, so one in hand is enough.
    new Parser({ withTags }, { readableHighWaterMark: 1 }),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) block.forEach(onElement);
    },
  );
}

function toPoint({ lat, lon }: { lat: number; lon: number }): LatLng {
  return { lat, lng: lon };
}

async function readPositions(
  read: Read,
  shapes: Shape[],
): Promise<Map<number, LatLng | undefined>> {
  const positions = new Map<number, LatLng | undefined>();
  for (const { nodes } of shapes) {
    for (const node of nodes) positions.set(node, undefined);
  }
  await visit(read('positions'), false, (element) => {
    if (element.type === 'node' && positions.has(element.id)) {
      positions.set(element.id, toPoint(element));
    }
  });
  return positions;
}

export async function readOsm(read: Read): Promise<Source> {
  const source: Source = { ...emptySource(), credits: ['osm'] };
  const shapes: Shape[] = [];
  const outlines = new Map<number, Shape[]>();

  await visit(read('names'), true, (element) => {
    if (!element.tags) return;
    source.hasRoads ||= element.type === 'way' && 'highway' in element.tags;
    const described = describe(element.tags);
    if (!described) return;
    const place = { ...described, id: `${element.type}/${element.id}` };
    if (element.type === 'node') {
      source.entries.push({ ...place, ...toPoint(element) });
    } else if (element.type === 'way') {
      shapes.push({ ...place, nodes: element.refs });
    } else if (place.kind !== 'street') {
      const shape = { ...place, nodes: [] };
      shapes.push(shape);
      for (const { type, ref } of element.members) {
        if (type !== 'way') continue;
        outlines.set(ref, [...(outlines.get(ref) ?? []), shape]);
      }
    }
  });

  if (outlines.size) {
    await visit(read('outlines'), false, (element) => {
      if (element.type !== 'way') return;
      for (const shape of outlines.get(element.id) ?? []) {
        shape.nodes.push(...element.refs);
      }
    });
  }

  const positions = await readPositions(read, shapes);
  for (const { nodes, ...place } of shapes) {
    const points = nodes.flatMap((node) => positions.get(node) ?? []);
    const middle = points[Math.floor(points.length / 2)];
    if (!middle) {
      skip(source, 'whose nodes are not in the file');
    } else if (place.kind === 'street') {
      const line = points.flatMap(({ lat, lng }) => [lng, lat]);
      source.entries.push({ ...place, ...middle, lines: [line] });
    } else {
      source.entries.push({ ...place, ...meanOf([...new Set(points)]) });
    }
  }
  return source;
}
