import { type LatLng, type Point, pointFields } from '@carpool/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLocation } from '../services/current-location';
import { describeProblem } from '../services/i18n';
import { useAddressLookup } from './use-geo';

export interface Pin {
  /** Where a pin was just dropped, while its address is looked up. */
  pending?: LatLng;
  /** Why the last try placed nothing. */
  error?: string;
  isLocating: boolean;
  drop: (spot: LatLng) => void;
  locate: () => void;
  /** Abandons a try that is under way, as a choice made since then wins. */
  reset: () => void;
}

type State = Pick<Pin, 'pending' | 'error'> & { isLocating?: boolean };

/** Turns a spot on the map, or the phone's position, into a point in Egypt with an address. */
export function usePin(onPlaced: (point: Point) => void): Pin {
  const { t } = useTranslation();
  const lookUp = useAddressLookup();
  const [state, setState] = useState<State>({});
  const latestTry = useRef(0);
  const deliver = useRef(onPlaced);
  useEffect(() => {
    deliver.current = onPlaced;
  });
  useEffect(() => () => void latestTry.current++, []);

  function begin(next: State): () => boolean {
    const thisTry = ++latestTry.current;
    setState(next);
    return () => thisTry === latestTry.current;
  }

  async function drop(spot: LatLng): Promise<void> {
    const fault =
      pointFields.lat.parse(spot.lat).fault ??
      pointFields.lng.parse(spot.lng).fault;
    if (fault) return void begin({ error: describeProblem(fault) });
    const isLatest = begin({ pending: spot });
    const point = await lookUp(spot);
    if (!isLatest()) return;
    setState({});
    deliver.current(point);
  }

  async function locate(): Promise<void> {
    const isLatest = begin({ isLocating: true });
    const fix = await currentLocation();
    if (!isLatest()) return;
    if (typeof fix === 'string')
      setState({ error: t(`places.location.${fix}`) });
    else await drop(fix);
  }

  return {
    ...state,
    isLocating: state.isLocating ?? false,
    drop: (spot) => void drop(spot),
    locate: () => void locate(),
    reset: () => void begin({}),
  };
}
