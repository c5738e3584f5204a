export type CodeDelivery =
  | { kind: 'fixed'; code: string }
  | { kind: 'printed' }
  | { kind: 'webhook'; url: string; token?: string };

/** A server's settings, and the token under which they are injected. */
export abstract class AppConfig {
  /** PostgreSQL. Without it, the embedded database in `dataDir` is used. */
  databaseUrl?: string;
  abstract dataDir: string;
  abstract jwtSecret: string;
  abstract codeDelivery: CodeDelivery;
  /** The exported web app. */
  webDir?: string;
  /** Off in tests, which move the clock and then run them by hand. */
  abstract runsTimedJobs: boolean;
}
