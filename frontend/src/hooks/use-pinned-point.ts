import type { LatLng, Point } from '@carpool/common';
import { useRef, useState } from 'react';
import { type Pin, usePin } from './use-pin';

interface PinnedPoint {
  pin: Pin;
  /** Moves to a point that was searched for or located, but not to one placed by hand. */
  focus?: LatLng | null;
  jumpTo: (point: Point) => void;
  lookAt: (point: LatLng) => void;
}

/** One pin on a map, and where that map should look. */
export function usePinnedPoint(
  start: LatLng | null | undefined,
  onPlaced: (point: Point) => void,
): PinnedPoint {
  const [jumpedTo, setJumpedTo] = useState<LatLng>();
  const isByHand = useRef(false);
  const pin = usePin((point) => {
    if (!isByHand.current) setJumpedTo(point);
    onPlaced(point);
  });
  return {
    focus: jumpedTo ?? start,
    lookAt: setJumpedTo,
    jumpTo: (point) => {
      pin.reset();
      setJumpedTo(point);
      onPlaced(point);
    },
    pin: {
      ...pin,
      drop: (spot) => {
        isByHand.current = true;
        pin.drop(spot);
      },
      locate: () => {
        isByHand.current = false;
        pin.locate();
      },
    },
  };
}
