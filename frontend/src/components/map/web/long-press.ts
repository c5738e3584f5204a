import type { LatLng } from '@carpool/common';
import type { Map as Libre } from 'maplibre-gl';

const HOLD_MS = 500;
const TREMBLE_PX = 8;

/** For mouse and touch alike. Returns the function that stops watching. */
export function watchLongPress(
  map: Libre,
  onLongPress: (point: LatLng) => void,
): () => void {
  const canvas = map.getCanvas();
  const watching = new AbortController();
  const { signal } = watching;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let start = { x: 0, y: 0 };
  const cancel = (): void => clearTimeout(timer);

  const onDown = (event: PointerEvent): void => {
    cancel();
    // A second finger is a pinch.
    if (!event.isPrimary || event.button !== 0) return;
    start = { x: event.clientX, y: event.clientY };
    const { lat, lng } = map.unproject([event.offsetX, event.offsetY]);
    timer = setTimeout(() => onLongPress({ lat, lng }), HOLD_MS);
  };
  const onMove = ({ clientX, clientY }: PointerEvent): void => {
    if (Math.hypot(clientX - start.x, clientY - start.y) > TREMBLE_PX) cancel();
  };

  canvas.addEventListener('pointerdown', onDown, { signal });
  canvas.addEventListener('pointermove', onMove, { signal });
  for (const end of ['pointerup', 'pointercancel', 'pointerleave']) {
    canvas.addEventListener(end, cancel, { signal });
  }
  canvas.addEventListener('contextmenu', (event) => event.preventDefault(), {
    signal,
  });
  return () => {
    cancel();
    watching.abort();
  };
}
