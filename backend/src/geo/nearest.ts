// What lies closest to a point.
import type { GeoKind, LatLng } from '@carpool/common';
import Flatbush from 'flatbush';
import type { Entry } from './entry.ts';
import {
  closestOnLine,
  closestTo,
  flatDistanceM,
  pointsOf,
  toPlane,
} from './plane.ts';

type Box = [number, number, number, number];

class BoxIndex<Item> {
  private readonly tree?: Flatbush;

  constructor(
    private readonly items: Item[],
    boxOf: (item: Item) => Box,
  ) {
    if (!items.length) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) this.tree.add(...boxOf(item));
    this.tree.finish();
  }

  around(point: LatLng, withinM: number, count = Infinity): Item[] {
    const found = this.tree?.neighbors(...toPlane(point), count, withinM) ?? [];
    return found.map((index) => this.items[index] as Item);
  }

  within(box: Box): Item[] {
    const found = this.tree?.search(...box) ?? [];
    return found.map((index) => this.items[index] as Item);
  }
}

/** How far from its middle a place still gives a point its name. */
const EXTENT_M: Partial<Record<GeoKind, number>> = {
  landmark: 250,
  village: 1000,
  district: 4000,
  town: 4000,
  city: 9000,
};

export class NearestPlaces {
  private readonly byKind: Map<GeoKind, BoxIndex<Entry>>;

  constructor(entries: Entry[]) {
    this.byKind = new Map(
      (Object.keys(EXTENT_M) as GeoKind[]).map((kind) => [
        kind,
        new BoxIndex(
          entries.filter((entry) => entry.kind === kind),
          (entry) => [...toPlane(entry), ...toPlane(entry)],
        ),
      ]),
    );
  }

  /** The closest of these kinds, within `withinM` or else within its own extent. */
  find(point: LatLng, kinds: GeoKind[], withinM?: number): Entry | undefined {
    const closest = kinds.flatMap(
      (kind) =>
        this.byKind
          .get(kind)
          ?.around(point, withinM ?? EXTENT_M[kind] ?? 0, 1) ?? [],
    );
    return closestTo(point, closest);
  }

  /** The district or town that a point lies in. Sources list many a city block as a village, so those come last. */
  areaOf(point: LatLng): Entry | undefined {
    return (
      this.find(point, ['district'], 1500) ??
      this.find(point, ['district', 'town', 'city']) ??
      this.find(point, ['village'])
    );
  }
}

interface Piece {
  street: Entry;
  line: number[];
}

export class NearestStreets {
  private readonly pieces: BoxIndex<Piece>;

  constructor(entries: Entry[]) {
    this.pieces = new BoxIndex(
      entries.flatMap(
        (street) => street.lines?.map((line) => ({ street, line })) ?? [],
      ),
      ({ line }) => {
        const corners = pointsOf(line).map(toPlane);
        const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
        return [
          Math.min(...xs),
          Math.min(...ys),
          Math.max(...xs),
          Math.max(...ys),
        ];
      },
    );
  }

  within(southWest: LatLng, northEast: LatLng): Piece[] {
    return this.pieces.within([...toPlane(southWest), ...toPlane(northEast)]);
  }

  /** The closest street, placed at its closest point. */
  find(point: LatLng, withinM: number): Entry | undefined {
    const kerbs = this.pieces
      .around(point, withinM)
      .map(({ street, line }) => ({ ...closestOnLine(point, line), street }));
    const kerb = closestTo(point, kerbs);
    return kerb && flatDistanceM(point, kerb) <= withinM
      ? { ...kerb.street, lat: kerb.lat, lng: kerb.lng }
      : undefined;
  }
}
