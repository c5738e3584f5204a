/** What the lock screen shows, already in the user's language. */
export interface LiveStatus {
  status: string;
  /** The next pickup, or the arrival. */
  next: string;
  /**
   * A time of day, which stays true while the app sleeps, as minutes would not.
   * Empty while the car's position is unknown.
   */
  time: string;
  /** The same, named as an estimate. */
  eta: string;
  seats: string;
  isRtl: boolean;
}

/** A phone shows one live status at a time. */
export interface LockScreen {
  show(status: LiveStatus): Promise<void>;
  /** Also clears one that an earlier run of the app left behind. */
  clear(): Promise<void>;
}

/** Tapping the live status opens the app with this address. */
export const LIVE_STATUS_URL = 'sharedride://live';
