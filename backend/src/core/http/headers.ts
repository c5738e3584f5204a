import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function securityHeaders(crashReportOrigin = ''): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // A picked photo is a blob or data URL, and the map runs in a worker.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', crashReportOrigin].filter(
          Boolean,
        ),
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        // Local mode is plain http. Behind TLS, HSTS does this job.
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other subdomains are not ours to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  });
}

/** Replies are personal. A route that may be cached sets its own header. */
export const noStore: RequestHandler = (_, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
