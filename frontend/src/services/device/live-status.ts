/** What the lock screen shows, already in the user's language. */
export interface LiveStatus {
  status: string;
  /** The next pickup, or the arrival. */
  next: string;
  /** Empty until the car's position is known. */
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
