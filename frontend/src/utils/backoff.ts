const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export interface Backoff {
  /** Runs the attempt after a wait that grows with each call. */
  retry: () => void;
  /** Drops a waiting attempt, and makes the next wait short again. */
  reset: () => void;
}

export function createBackoff(attempt: () => void): Backoff {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitMs = FIRST_WAIT_MS;
  return {
    retry() {
      clearTimeout(timer);
      // Spread out, so that all phones don't return to a server at once.
      timer = setTimeout(attempt, waitMs * (0.5 + Math.random() / 2));
      waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
    },
    reset() {
      clearTimeout(timer);
      waitMs = FIRST_WAIT_MS;
    },
  };
}
