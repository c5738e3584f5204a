import './libre-map.css';
import { EGYPT } from '@carpool/common';
import {
  type FitBoundsOptions,
  LngLatBounds,
  type LngLatBoundsLike,
  Map as Libre,
  setWorkerUrl,
} from 'maplibre-gl';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { mapDataHeaders } from '../../../services/map-data-service';
import { useLanguage } from '../../../stores/settings.store';
import { useScheme } from '../../../styles/theme';
import {
  BOTTOM_MARGIN,
  type Bounds,
  FRAME_MARGIN,
  type SurfaceProps,
} from '../map-props';
import { LibreMarker } from './libre-marker';
import { watchLongPress } from './long-press';
import { mapStyle } from './map-style';
import { MapUnavailable } from './map-unavailable';
import { watchFailures } from './watch-failures';

setWorkerUrl(`${process.env.EXPO_BASE_URL ?? ''}/maplibre/worker.mjs`);

/** In degrees: how far past Egypt the map can be dragged. */
const SLACK = 5;
const MAX_PIXEL_RATIO = 2;
const CLOSEST_FIT = 15;
/** Any closer, and a lone pin on a map without roads would have nothing around it. */
const LONE_PIN_FIT = 12;

function toBounds(
  { west, south, east, north }: Bounds,
  slack = 0,
): LngLatBoundsLike {
  return [west - slack, south - slack, east + slack, north + slack];
}

/** Nothing where the browser has no WebGL. */
function createMap(container: HTMLElement, interactive: boolean): Libre | null {
  try {
    const map = new Libre({
      container,
      interactive,
      maxBounds: toBounds(EGYPT, SLACK),
      maxZoom: 18,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      renderWorldCopies: false,
      fadeDuration: 0,
      pixelRatio: Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
      transformRequest: (url) => ({ url, headers: mapDataHeaders() }),
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch {
    return null;
  }
}

function padding(
  { top, bottom }: SurfaceProps['inset'],
  height: number,
): FitBoundsOptions['padding'] {
  // A map that is mostly covered still needs some room to frame things in.
  const scale = Math.min(
    1,
    (0.8 * height) / (top + bottom + FRAME_MARGIN + BOTTOM_MARGIN),
  );
  return {
    top: (top + FRAME_MARGIN) * scale,
    bottom: (bottom + BOTTOM_MARGIN) * scale,
    left: FRAME_MARGIN,
    right: FRAME_MARGIN,
  };
}

export function LibreMap({
  markers,
  line,
  frame,
  inset,
  interactive,
  onLongPress,
  onMarkerDrag,
  roadsVersion,
  children,
}: PropsWithChildren<SurfaceProps & { roadsVersion?: string }>): ReactElement {
  const { t } = useTranslation();
  const [scheme, language] = [useScheme(), useLanguage()];
  const [map, setMap] = useState<Libre | null>();
  const [isDrawn, setIsDrawn] = useState(false);
  const wasMovedByHand = useRef(false);

  const attach = useCallback(
    (container: HTMLDivElement) => {
      const created = createMap(container, interactive);
      setMap(created);
      return () => created?.remove();
    },
    [interactive],
  );

  const fit = useEffectEvent((animate: boolean) => {
    const height = map?.getContainer().clientHeight;
    // A screen under another has no size. It is framed when it shows again.
    if (!map || !height) return;
    const bounds = LngLatBounds.convert(toBounds(frame));
    const centre = bounds.getCenter();
    // However little room there is, a lone pin gets close enough for the streets' names.
    map.fitBounds(frame.isLone ? [centre, centre] : bounds, {
      padding: padding(inset, height),
      maxZoom: roadsVersion || markers.length > 1 ? CLOSEST_FIT : LONE_PIN_FIT,
      animate: animate && isDrawn,
      duration: 400,
    });
  });
  const refit = useEffectEvent(() => {
    if (!wasMovedByHand.current) fit(false);
  });
  const onHold = useEffectEvent(onLongPress ?? (() => undefined));

  useEffect(() => {
    wasMovedByHand.current = false;
    fit(interactive);
  }, [map, frame, interactive]);
  useEffect(() => refit(), [inset.top, inset.bottom, roadsVersion]);

  useEffect(() => {
    if (!map) return undefined;
    const subscriptions = [
      map.on('resize', () => refit()),
      map.on('movestart', ({ originalEvent }) => {
        if (originalEvent) wasMovedByHand.current = true;
      }),
      map.on('dataloading', () => setIsDrawn(false)),
      map.on('idle', () => setIsDrawn(true)),
    ];
    const stopWatching = watchLongPress(map, (point) => onHold(point));
    return () => {
      subscriptions.forEach((subscription) => subscription.unsubscribe());
      stopWatching();
    };
  }, [map]);

  const { points, approximate = false } = line ?? {};
  const style = useMemo(
    () =>
      mapStyle({
        scheme,
        language,
        roadsVersion,
        line: points && { points, approximate },
      }),
    [scheme, language, roadsVersion, points, approximate],
  );
  useEffect(() => void map?.setStyle(style), [map, style]);
  const reload = useEffectEvent(() => map?.setStyle(style, { diff: false }));
  useEffect(
    () => (map ? watchFailures(map, () => reload()) : undefined),
    [map],
  );

  const name = t('map.name');
  useEffect(
    () => map?.getCanvas().setAttribute('aria-label', name),
    [map, name],
  );

  if (map === null) return <MapUnavailable />;
  return (
    <>
      <div
        ref={attach}
        data-testid="map-canvas"
        data-drawn={isDrawn}
        data-line={line && (approximate ? 'approximate' : 'roads')}
      >
        {map &&
          markers.map((marker) => (
            <LibreMarker
              key={marker.id}
              map={map}
              marker={marker}
              onDrag={onMarkerDrag}
            />
          ))}
      </div>
      {children}
    </>
  );
}
