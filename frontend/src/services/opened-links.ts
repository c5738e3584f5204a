import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** Hands over the link that opened the app, and each later one, once. */
export function watchLinks(take: (url: string) => Promise<void>): () => void {
  // The system would otherwise give the same link again after a reload.
  const takeOnce = (url: string): void => void take(url).then(clearInitialURL);
  const first = getLinkingURL();
  if (first) takeOnce(first);
  const later = addEventListener('url', ({ url }) => takeOnce(url));
  return () => later.remove();
}
