import { create } from 'zustand';

export const useSheets = create(() => ({ open: 0 }));

/** An effect: counts a sheet as open until its clean-up runs. */
export function countOpenSheet(): () => void {
  useSheets.setState(({ open }) => ({ open: open + 1 }));
  return () => useSheets.setState(({ open }) => ({ open: open - 1 }));
}
