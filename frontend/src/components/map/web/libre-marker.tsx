import { type Map as Libre, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker, SurfaceProps } from '../map-props';
import { RingMarker } from '../ring-marker';

interface Props {
  map: Libre;
  marker: MapMarker;
  onDrag: SurfaceProps['onMarkerDrag'];
}

export function LibreMarker({
  map,
  marker: { id, label, lat, lng, draggable = false, ...look },
  onDrag,
}: Props): ReactElement {
  const [pin] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat([
      lng,
      lat,
    ]),
  );
  const onDragEnd = useEffectEvent(() => {
    const dropped = pin.getLngLat();
    onDrag?.(id, { lat: dropped.lat, lng: dropped.lng });
  });

  useEffect(() => {
    pin.addTo(map);
    const dragging = pin.on('dragend', () => onDragEnd());
    return () => {
      dragging.unsubscribe();
      pin.remove();
    };
  }, [map, pin]);
  useEffect(() => void pin.setLngLat([lng, lat]), [pin, lat, lng]);
  useEffect(() => {
    pin.setDraggable(draggable);
    // A press on a fixed marker is a press on the map under it.
    const { style } = pin.getElement();
    style.setProperty('pointer-events', draggable ? 'auto' : 'none');
    style.setProperty('z-index', draggable ? '1' : '0');
  }, [pin, draggable]);

  return createPortal(
    <div
      role="img"
      aria-label={label}
      data-testid={`marker-${id}`}
      data-lat={lat}
      data-lng={lng}
      data-stale={Boolean(look.stale)}
    >
      <RingMarker {...look} />
    </div>,
    pin.getElement(),
  );
}
