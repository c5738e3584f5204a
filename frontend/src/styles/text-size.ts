import { useWindowDimensions } from 'react-native';

/** From this font scale up, two columns of words no longer fit a small phone. */
const LARGE = 1.3;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE;
}
