// The phone's own map. It draws the view only: places and routes come from our server.
import type { LatLng } from '@carpool/common';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng as Coordinate,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';
import { usePalette, useScheme } from '../../styles/theme';
import { CreditLine } from './credit-line';
import {
  BOTTOM_MARGIN,
  type Bounds,
  FRAME_MARGIN,
  LINE_WIDTH,
  type MapMarker,
  type SurfaceProps,
} from './map-props';
import { RingMarker } from './ring-marker';

const CENTRE = { x: 0.5, y: 0.5 };
const DASHES = [LINE_WIDTH * 2, LINE_WIDTH * 2];
const DRAWING_MS = 500;

function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

function toPoint({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function PhoneMarker({
  marker: { id, label, lat, lng, draggable, ...look },
  zIndex,
  onDrag,
}: {
  marker: MapMarker;
  zIndex: number;
  onDrag: SurfaceProps['onMarkerDrag'];
}): ReactElement {
  const { character, icon, colour, caption, badge, stale } = look;
  const lookKey = String([
    character,
    icon,
    colour,
    caption,
    badge,
    stale,
    useScheme(),
  ]);
  // Android redraws a tracked marker without pause, so it is tracked only just after it changes.
  const [drawnKey, setDrawnKey] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(lookKey), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [lookKey]);
  return (
    <Marker
      testID={`marker-${id}`}
      accessibilityLabel={label}
      coordinate={toCoordinate({ lat, lng })}
      anchor={CENTRE}
      zIndex={zIndex}
      draggable={draggable}
      tracksViewChanges={drawnKey !== lookKey}
      onDragEnd={({ nativeEvent }) =>
        onDrag?.(id, toPoint(nativeEvent.coordinate))
      }
    >
      <RingMarker {...look} />
    </Marker>
  );
}

export function MapSurface({
  markers,
  line,
  frame,
  inset: { top, bottom },
  interactive,
  onLongPress,
  onMarkerDrag,
}: SurfaceProps): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  const scheme = useScheme();
  const map = useRef<MapView>(null);
  // Android reads `userInterfaceStyle` only when a map is made, so each scheme gets its own.
  const [readyFor, setReadyFor] = useState<string>();
  // Android throws if asked to frame a map that has no size.
  const [hasSize, setHasSize] = useState(false);
  const path = useMemo(() => line?.points.map(toCoordinate), [line?.points]);

  useEffect(() => {
    if (readyFor !== scheme || !hasSize) return;
    const side = FRAME_MARGIN;
    map.current?.fitToCoordinates(
      [
        { latitude: frame.south, longitude: frame.west },
        { latitude: frame.north, longitude: frame.east },
      ],
      {
        edgePadding: {
          top: side,
          bottom: BOTTOM_MARGIN,
          left: side,
          right: side,
        },
        animated: interactive,
      },
    );
  }, [frame, readyFor, scheme, hasSize, interactive]);

  return (
    <View
      testID="map-surface"
      // Android's map ignores `pointerEvents` of its own, and would keep the page from scrolling.
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: interactive ? 'auto' : 'none' },
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasSize(layout.width > 0 && layout.height > 0)
      }
    >
      <MapView
        key={scheme}
        ref={map}
        accessibilityLabel={t('map.name')}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(frame)}
        mapPadding={{ top, bottom, left: 0, right: 0 }}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReadyFor(scheme)}
        onLongPress={({ nativeEvent }) =>
          onLongPress?.(toPoint(nativeEvent.coordinate))
        }
      >
        {path ? (
          <Polyline
            // Android never takes a line's dashes away again.
            key={String(line?.approximate)}
            coordinates={path}
            strokeColor={colours.route}
            strokeWidth={LINE_WIDTH}
            lineDashPattern={line?.approximate ? DASHES : undefined}
          />
        ) : null}
        {markers.map((marker, index) => (
          <PhoneMarker
            key={marker.id}
            marker={marker}
            zIndex={index}
            onDrag={onMarkerDrag}
          />
        ))}
      </MapView>
      {line && !line.approximate ? <CreditLine credits={['osm']} /> : null}
    </View>
  );
}
