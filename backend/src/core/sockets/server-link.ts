import { Logger } from '@nestjs/common';
import pg from 'pg';
import { connectionOptions } from '../database/connection.ts';

/** The adapter's name for the default namespace. */
const CHANNEL = 'socket.io#/';

/** NOTIFY takes under 8,000, and each message gains a number. */
export const MAX_PAYLOAD_BYTES = 7900;

const ignore = (): void => undefined;

/**
 * What the socket adapter uses of a pool. One connection listens, and one sends
 * so that messages keep their order. Either may drop: the adapter asks again.
 */
export class ServerLink {
  private readonly sender: pg.Pool;
  private listener?: pg.Client;
  private readonly waiting: string[] = [];
  private nextBatch: Promise<unknown> = Promise.resolve();
  private lastSend: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly databaseUrl: string,
    private readonly onListening: () => void,
  ) {
    this.sender = new pg.Pool({ ...connectionOptions(databaseUrl), max: 1 });
    this.sender.on('error', ignore);
  }

  async connect(): Promise<pg.Client & { release: () => void }> {
    // A refusal would only make the adapter try again.
    if (this.sender.ending) return new Promise(ignore);
    const listener = new pg.Client(connectionOptions(this.databaseUrl));
    this.listener = listener.on('error', ignore);
    await listener.connect();
    await listener.query(`LISTEN "${CHANNEL}"`);
    this.onListening();
    return Object.assign(listener, { release: ignore });
  }

  query(text: string, values: string[] = []): Promise<unknown> {
    return text.startsWith('SELECT pg_notify')
      ? this.notify(values[1] as string)
      : this.inTurn(() => this.sender.query(text, values));
  }

  async close(): Promise<void> {
    // A command's revocations must reach the servers before it exits.
    await this.lastSend;
    await Promise.all([this.sender.end(), this.listener?.end()]);
  }

  /** Messages that gather while one batch is sent go together in the next. */
  private notify(json: string): Promise<unknown> {
    // PostgreSQL would fold equal messages of one batch into the first, so each gets a number.
    this.waiting.push(`{"n":${this.waiting.length},${json.slice(1)}`);
    if (this.waiting.length > 1) return this.nextBatch;
    this.nextBatch = this.inTurn(() =>
      this.sender.query(
        'select count(pg_notify($1, message)) from unnest($2::text[]) message',
        [CHANNEL, this.waiting.splice(0)],
      ),
    ).catch((error) => new Logger(ServerLink.name).warn(error));
    return this.nextBatch;
  }

  private inTurn(send: () => Promise<unknown>): Promise<unknown> {
    const result = this.lastSend.then(send);
    this.lastSend = result.catch(ignore);
    return result;
  }
}
