import {
  GEO_QUERY_LENGTH,
  type GeoPlace,
  geoQueryField,
  type GeoRoute,
  type GeoSources,
  HOUR,
  type LatLng,
  type Point,
  type RouteEnds,
  straightRoute,
} from '@carpool/common';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { geo, HAS_SERVER } from '../services/backend';
import { fetchGeoSources } from '../services/map-data-service';
import { untilLoaded } from '../services/query-cache';
import { useLanguage } from '../stores/settings.store';

const TYPING_PAUSE_MS = 150;

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export interface GeoSearch {
  /** The last results stay until the next come. Empty for empty text. */
  places: GeoPlace[];
  /** `places` is not yet the answer to this text. */
  isSearching: boolean;
  error: Error | null;
  /** Offline. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Autocomplete: give it every keystroke. */
export function useGeoSearch(text: string, near?: LatLng | null): GeoSearch {
  const typed =
    geoQueryField.parse([...text].slice(0, GEO_QUERY_LENGTH).join('')).value ??
    '';
  const settled = useSettled(typed);
  // To about 100 m, so that a drifting fix doesn't search again.
  const around = near
    ? { lat: Number(near.lat.toFixed(3)), lng: Number(near.lng.toFixed(3)) }
    : undefined;
  const { data, error, isPaused, isPending, isPlaceholderData, refetch } =
    useQuery({
      queryKey: ['geo', 'search', useLanguage(), settled, around],
      queryFn: () => (settled ? geo.search(settled, around) : []),
      placeholderData: keepPreviousData,
      staleTime: HOUR,
      gcTime: HOUR,
    });
  if (!typed) {
    return { places: [], isSearching: false, error: null, isPaused, refetch };
  }
  return {
    places: isPaused && isPlaceholderData ? [] : (data ?? []),
    isSearching:
      !isPaused && (typed !== settled || isPending || isPlaceholderData),
    error,
    isPaused,
    refetch,
  };
}

/**
 * The way between two points, if they are given. Until the server answers,
 * and offline, it is the straight line, marked approximate.
 */
export function useGeoRoute(
  route: RouteEnds | null | undefined,
): GeoRoute | undefined {
  const { fromLat, fromLng, toLat, toLng } = route ?? {};
  const straight = useMemo(
    () =>
      fromLat && fromLng && toLat && toLng
        ? straightRoute({ fromLat, fromLng, toLat, toLng })
        : undefined,
    [fromLat, fromLng, toLat, toLng],
  );
  const { data } = useQuery({
    queryKey: ['geo', 'route', fromLat, fromLng, toLat, toLng],
    queryFn: () => geo.route(route as RouteEnds),
    enabled: straight !== undefined,
    staleTime: HOUR,
  });
  return data ?? straight;
}

/**
 * Reverse look-up: gives a dropped pin or a fix its address. The point stays
 * where it is, and without an answer it is called "Dropped pin".
 */
export function useAddressLookup(): (point: LatLng) => Promise<Point> {
  const { t } = useTranslation();
  return useCallback(
    async ({ lat, lng }) => {
      const place = await geo.reverse({ lat, lng }).catch(() => undefined);
      return { lat, lng, address: place?.address ?? t('map.droppedPin') };
    },
    [t],
  );
}

export function useGeoSources(): UseQueryResult<GeoSources> {
  return useQuery({
    queryKey: ['geo', 'sources'],
    queryFn: fetchGeoSources,
    enabled: HAS_SERVER,
    refetchInterval: untilLoaded,
    staleTime: HOUR,
  });
}
