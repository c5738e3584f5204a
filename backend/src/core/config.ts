import type { Logger } from 'pino';

export type CodeDelivery =
  | { kind: 'fixed'; code: string }
  | { kind: 'printed' }
  | { kind: 'webhook'; url: string; token?: string; timeoutMs: number };

export interface Limits {
  /** For one user, on one server. */
  callsPerMinute: number;
  codesPerAddressPerHour: number;
  /** For all numbers together, which caps the SMS bill. */
  codesPerDay: number;
}

/** A server's settings, and the token under which they are injected. */
export abstract class AppConfig {
  /** PostgreSQL. Without it, the embedded database in `dataDir` is used. */
  databaseUrl?: string;
  databasePoolSize?: number;
  abstract dataDir: string;
  abstract jwtSecret: string;
  abstract codeDelivery: CodeDelivery;
  abstract limits: Limits;
  /** Express's `trust proxy`: a number of hops, or addresses and subnets. */
  trustProxy?: boolean | number | string;
  /** The exported web app. */
  webDir?: string;
  /** Where the web app may send crash reports. */
  crashReportOrigin?: string;
  /** Without it, as in tests, errors go to the console whole. */
  log?: Logger;
  /** Off in tests, which move the clock and then run them by hand. */
  abstract runsTimedJobs: boolean;
}
