import pRetry from 'p-retry';
import { reportError } from './crash-reports';

// Spread out, so that all phones don't return to a server at once.
const BACKOFF = {
  retries: Infinity,
  minTimeout: 500,
  maxTimeout: 30_000,
  randomize: true,
};

interface Retries {
  /** Takes the place of an earlier start, whose signal then aborts. */
  start: () => void;
  stop: () => void;
}

/** Runs the attempt until it succeeds, with growing waits between. */
export function createRetries(
  attempt: (signal: AbortSignal) => Promise<void>,
): Retries {
  let running: AbortController | undefined;
  const stop = (): void => running?.abort();
  return {
    stop,
    start() {
      stop();
      running = new AbortController();
      const { signal } = running;
      pRetry(() => attempt(signal), { ...BACKOFF, signal }).catch((error) => {
        if (!signal.aborted) reportError(error);
      });
    },
  };
}
