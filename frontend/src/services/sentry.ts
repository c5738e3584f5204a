import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import { scrub } from '../utils/scrub';
import { sendReportsTo } from './crash-reports';

function scrubbed(event: ErrorEvent): ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= scrub(exception.value);
    // On the web, a frame may name the page, and an invite link has its code there.
    for (const frame of exception.stacktrace?.frames ?? []) {
      frame.filename &&= frame.filename.replace(/\?.*/, '');
    }
  }
  return {
    ...event,
    message: event.message && scrub(event.message),
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

/** From here on, Sentry captures unhandled errors by itself. */
export function startSentry(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // They hold URLs with coordinates, and a native crash doesn't pass through `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: scrubbed,
    // After catching an error in a browser, this one mutes rejections too until the next timer.
    integrations: (defaults) =>
      defaults.filter(({ name }) => name !== 'BrowserApiErrors'),
  });
  sendReportsTo(captureException);
}
