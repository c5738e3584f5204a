// A steady frame for the live map.
import { distanceM, type LatLng } from '@carpool/common';

/** About 500 m. */
const CELL_DEGREES = 0.005;
/** Leaves room for a marker's caption. */
const MARGIN_SHARE = 0.15;
/** About how many markers fit along the frame's diagonal. */
const MARKERS_ACROSS = 16;

type Frame = [southWest: LatLng, northEast: LatLng];

function span(values: number[]): [number, number] {
  const low = Math.floor(Math.min(...values) / CELL_DEGREES) * CELL_DEGREES;
  const high = Math.ceil(Math.max(...values) / CELL_DEGREES) * CELL_DEGREES;
  const margin = (high - low) * MARGIN_SHARE;
  return [low - margin, high + margin];
}

/** Whole grid cells with a margin, so that the camera moves now and then and not with every ping. */
export function frameAround(points: LatLng[]): Frame {
  const [south, north] = span(points.map(({ lat }) => lat));
  const [west, east] = span(points.map(({ lng }) => lng));
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** About how much ground a marker covers in this frame. */
export function markerReachM(frame: Frame): number {
  return distanceM(...frame) / MARKERS_ACROSS;
}
