import type { GeoRoute, LatLng } from '@carpool/common';
import type { ColourName } from '../../styles/tokens';
import type { IconName } from '../ui/icon';

export interface MapMarker extends LatLng {
  id: string;
  /** Its name for screen readers. */
  label: string;
  /** In the ring: one or two characters, or else an icon. */
  character?: string;
  icon?: IconName;
  /** Of the ring. `route` unless given. */
  colour?: ColourName;
  /** A few words shown under the ring. */
  caption?: string;
  /** On the ring's edge, for a point too close to have a ring of its own. */
  badge?: IconName;
  /** Greyed out. */
  stale?: boolean;
  draggable?: boolean;
}

export type MapLine = Pick<GeoRoute, 'points' | 'approximate'>;

/** Heights that the screen covers with bars or sheets of its own. */
export interface MapInset {
  top?: number;
  bottom?: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Frame extends Bounds {
  /** It is the neighbourhood of one point. */
  isLone?: boolean;
}

/** What each platform's map is given. */
export interface SurfaceProps {
  /** Later ones lie on top. */
  markers: MapMarker[];
  line?: MapLine;
  /** The camera moves when, and only when, this is a new object. */
  frame: Frame;
  inset: Required<MapInset>;
  interactive: boolean;
  onLongPress?: (point: LatLng) => void;
  /** Called once, where the marker is let go. */
  onMarkerDrag?: (id: string, point: LatLng) => void;
}

export const MARKER_SIZE = 40;
/** Keeps a marker at the edge of the frame whole. */
export const FRAME_MARGIN = 36;
/** Below, it must also clear the credit line. */
export const BOTTOM_MARGIN = FRAME_MARGIN + 10;
export const LINE_WIDTH = 4;
