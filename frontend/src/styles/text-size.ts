import { useWindowDimensions } from 'react-native';

/** From this font scale up, two columns of words no longer fit a small phone. */
export const LARGE_TEXT = 1.3;
/** A title is big already, and would crowd out what it names. */
export const TITLE_GROWTH = 1.5;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT;
}
