// JSON logs that hold no personal data.
import type { LoggerService } from '@nestjs/common';
import type { RequestHandler } from 'express';
import {
  destination,
  type Level,
  type Logger,
  pino,
  stdTimeFunctions,
} from 'pino';

export function createLog(level: Level, file?: string): Logger {
  return pino(
    {
      level,
      base: undefined,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    // A write for each line would cost a search 7% of its time.
    destination({
      dest: file,
      sync: false,
      minLength: 4096,
      periodicFlush: 200,
    }),
  );
}

/** Libraries quote their input in messages, so quotations and numbers go. */
function masked(message: string): string {
  return message.replace(/["'`][^]*["'`]/, '…').replace(/\d+/g, '#');
}

/** What is safe to keep of an error. A database's message can hold a whole row. */
export function describeError(error: unknown): object {
  const { name, message, stack, code, table, constraint, severity } = Object(
    error,
  ) as Record<string, string | undefined>;
  const isFromDatabase = Boolean(severity) || /Exception$/.test(name ?? '');
  const text = String(message ?? error);
  return {
    type: name,
    code,
    table,
    constraint,
    message: isFromDatabase ? undefined : masked(text),
    frames: stack
      ?.replace(text, '')
      .match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm)
      ?.slice(0, 12),
  };
}

/** Sends Nest's `Logger` to the JSON log. Its start-up chatter is dropped. */
export function nestLogger(log: Logger): LoggerService {
  const at =
    (level: Level) =>
    (entry: unknown, ...rest: unknown[]): void => {
      const context = rest.findLast((part) => typeof part === 'string');
      if (typeof entry === 'string') log[level]({ context }, masked(entry));
      else log[level]({ context, error: describeError(entry) });
    };
  return { log: at('debug'), warn: at('warn'), error: at('error') };
}

/** Logs the route's pattern, never the URL: paths hold ids, and queries coordinates. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const path: unknown = request.route?.path;
      log.info({
        method: request.method,
        route: typeof path === 'string' ? path : undefined,
        status: response.statusCode,
        ms: Math.round(performance.now() - start),
      });
    });
    next();
  };
}
