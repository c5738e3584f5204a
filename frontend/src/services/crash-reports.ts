// Crash reports, sent only by a build that was given a Sentry DSN.
import { Refusal } from '@carpool/common';
import { onlineManager } from '@tanstack/react-query';
import { type ApiCall, Unreachable } from './api-client';

let sentry: Promise<typeof import('./sentry') | undefined> | undefined;
const reportedCalls = new Set<string>();

/** From here on, Sentry captures unhandled errors by itself. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  sentry = import('./sentry')
    .then((loaded) => {
      loaded.startSentry(dsn);
      return loaded;
    })
    .catch(() => undefined);
}

/** For a failure that the app carries on after. Calls report themselves. */
export function reportError(error: unknown): void {
  if (error instanceof Refusal || error instanceof Unreachable) return;
  void sentry?.then((loaded) => loaded?.captureException(error));
}

/** A rule's refusal and a phone with no network are not faults. Each fault is sent once a run. */
export function reportFailedCall(
  { method, path }: ApiCall,
  error: unknown,
): void {
  const isRefusal = error instanceof Refusal;
  if (isRefusal ? error.status < 500 : !onlineManager.isOnline()) return;
  const route = path.replace(/[\da-f-]{36}/g, ':id');
  const fault = `${method} ${route} failed: ${isRefusal ? error.body.code : 'no answer'}`;
  if (reportedCalls.has(fault)) return;
  reportedCalls.add(fault);
  void sentry?.then((loaded) =>
    loaded?.captureException(new Error(fault), { fingerprint: [fault] }),
  );
}
