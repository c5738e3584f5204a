import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOffline } from '../../hooks/use-is-offline';
import type * as Parts from './parts';

const useLoaded = create<{ parts?: typeof Parts }>(() => ({}));

export function useParts(): typeof Parts | undefined {
  const { parts } = useLoaded();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (parts || isOffline) return;
    // A failed load is tried again by the next part to appear, or on coming back online.
    import('./parts').then(
      (loaded) => useLoaded.setState({ parts: loaded }),
      () => undefined,
    );
  }, [parts, isOffline]);
  return parts;
}
