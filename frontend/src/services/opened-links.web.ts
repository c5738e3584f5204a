/** In a browser each link loads the page anew, so there is only the first. */
export function watchLinks(take: (url: string) => Promise<void>): () => void {
  void take(window.location.href).then(() =>
    window.history.replaceState(null, '', '/app/'),
  );
  return () => undefined;
}
