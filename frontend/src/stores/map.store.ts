import { create } from 'zustand';

/** How many maps failed to draw. While any has, nothing should speak of a map. */
export const useFailedMaps = create(() => ({ count: 0 }));
