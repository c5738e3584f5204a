// Listens until told to stop, then finishes the requests in flight.
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Logger } from 'pino';
import { describeError } from '../core/logs.ts';
import { CommandError } from './command-error.ts';

const STOP_DEADLINE_MS = 25_000;
// Longer than a proxy keeps its idle connections, or it would reuse a closing one.
const KEEP_ALIVE_MS = 125_000;

/** Gives a function that resolves once no request is in flight. */
function watchRequests(server: Server): () => Promise<void> {
  let inFlight = 0;
  const finish = (): void => void inFlight--;
  server.on('request', (_, response) => {
    inFlight++;
    response.on('close', finish);
  });
  return async () => {
    do await setTimeout(50);
    while (inFlight > 0);
  };
}

/** Resolves with the port, once it listens. */
export async function runServer(
  app: NestExpressApplication,
  { port, host, log }: { port: number; host: string; log: Logger },
): Promise<number> {
  process.on('uncaughtException', (error) => {
    log.fatal({ error: describeError(error) });
    process.exit(1);
  });
  await app.init();
  const server: Server = app.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const drained = watchRequests(server);
  await app
    .listen(port, host)
    .catch(async ({ code }: NodeJS.ErrnoException) => {
      await app.close();
      throw new CommandError(
        code === 'EADDRINUSE'
          ? `Port ${port} is in use. Set PORT to another.`
          : `Can't listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
      );
    });

  let isStopping = false;
  const stop = async (): Promise<void> => {
    // npm passes Ctrl-C on, so it arrives twice.
    if (isStopping) return;
    isStopping = true;
    log.info('Stopping');
    void setTimeout(STOP_DEADLINE_MS).then(() => process.exit(1));
    // Nest would stop the job queue first, which requests in flight still use.
    void app.getHttpAdapter().close();
    await drained();
    await app.close();
    process.exit(0);
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
  return (server.address() as AddressInfo).port;
}
