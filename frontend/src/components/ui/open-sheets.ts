import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenCount = create(() => 0);

export function useCountAsOpenSheet(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return undefined;
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, [isOpen]);
}

/** A sheet's buttons are at the bottom of the screen, where a toast would cover them. */
export function useIsSheetOpen(): boolean {
  return useOpenCount((count) => count > 0);
}
