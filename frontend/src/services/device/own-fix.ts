import { useOwnFix } from '../../stores/live.store';

/** The shape that both expo-location and the browser give. */
export interface Reading {
  coords: {
    latitude: number;
    longitude: number;
    heading: number | null;
    speed: number | null;
  };
  timestamp: number;
}

/** Unknown is -1 on iOS, and null or NaN in a browser. */
function ifKnown(value: number | null): number | undefined {
  return value !== null && value >= 0 ? value : undefined;
}

export function recordOwnFix({ coords, timestamp }: Reading): void {
  useOwnFix.setState({
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      heading: ifKnown(coords.heading),
      speed: ifKnown(coords.speed),
      ts: timestamp,
    },
  });
}
