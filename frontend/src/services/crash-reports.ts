// Crash reports go nowhere unless the build was given a Sentry DSN: see `index.ts`.
import { Refusal } from '@carpool/common';
import { onlineManager } from '@tanstack/react-query';
import { type ApiCall, Unreachable } from './api-client';

type Reporter = (error: unknown, grouping?: { fingerprint: string[] }) => void;

let reporter: Reporter | undefined;
const reportedCalls = new Set<string>();

export function sendReportsTo(chosen: Reporter): void {
  reporter = chosen;
}

/** For a failure that the app carries on after. Calls report themselves. */
export function reportError(error: unknown): void {
  if (error instanceof Refusal || error instanceof Unreachable) return;
  reporter?.(error);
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
  if (!reporter || reportedCalls.has(fault)) return;
  reportedCalls.add(fault);
  reporter(new Error(fault), { fingerprint: [fault] });
}
