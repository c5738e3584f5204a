import { distanceM, type LatLng } from '@carpool/common';
import { useState } from 'react';
import {
  BOTTOM_MARGIN,
  type Frame,
  FRAME_MARGIN,
  type MapLine,
  type MapMarker,
  MARKER_SIZE,
} from './map-props';

const GREATER_CAIRO = { south: 29.9, west: 31.1, north: 30.17, east: 31.45 };
/** In degrees: a lone point is shown with its neighbourhood. */
const LONE_SPAN = 0.007;
const MIN_SPAN = 0.003;

function span(values: number[]): [number, number] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const growth =
    Math.max(0, (values.length > 1 ? MIN_SPAN : LONE_SPAN) - (high - low)) / 2;
  return [low - growth, high + growth];
}

function boundsOf(points: LatLng[]): Frame {
  if (!points.length) return GREATER_CAIRO;
  const [south, north] = span(points.map(({ lat }) => lat));
  const [west, east] = span(points.map(({ lng }) => lng));
  return { south, west, north, east, isLone: points.length === 1 };
}

/** How much ground a marker covers, on a map of this size that frames these points. */
export function markerSpanM(
  points: LatLng[],
  size: { width: number; height: number },
): number {
  const { south, west, north, east } = boundsOf(points);
  const corner = { lat: south, lng: west };
  const metresPerPoint = Math.max(
    distanceM(corner, { lat: south, lng: east }) /
      (size.width - 2 * FRAME_MARGIN),
    distanceM(corner, { lat: north, lng: west }) /
      (size.height - FRAME_MARGIN - BOTTOM_MARGIN),
  );
  return MARKER_SIZE * metresPerPoint;
}

/** What the camera should show. It stays the same object while markers only move. */
export function useFrame(
  markers: MapMarker[],
  line: MapLine | undefined,
  focus: LatLng[] | undefined,
): Frame {
  const bounds = boundsOf(focus ?? [...markers, ...(line?.points ?? [])]);
  const key = JSON.stringify(
    focus
      ? bounds
      : [markers.map(({ id }) => id).sort(), line && boundsOf(line.points)],
  );
  const [frame, setFrame] = useState({ key, bounds });
  if (key !== frame.key) setFrame({ key, bounds });
  return frame.bounds;
}
