import { onlineManager } from '@tanstack/react-query';
import { getGlobalDispatcher, type Map as Libre } from 'maplibre-gl';
import { createRetries } from '../../../services/retries';

/**
 * MapLibre never asks again for a worker, a source or a tile that failed, so
 * `reload` is called until all have come. Returns the function that stops watching.
 */
export function watchFailures(map: Libre, reload: () => void): () => void {
  let hasFailed = false;
  const watch = createRetries(async (signal) => {
    if (hasFailed) {
      await getGlobalDispatcher().ensureWorkers();
      if (signal.aborted) return;
      hasFailed = false;
      reload();
    }
    await map.once('error');
    hasFailed = true;
    throw new Error('Part of the map did not load');
  });
  watch.start();
  const stopListening = onlineManager.subscribe((isOnline) => {
    if (isOnline) watch.start();
  });
  return () => {
    stopListening();
    watch.stop();
  };
}
