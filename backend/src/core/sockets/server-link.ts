import pg from 'pg';
import { connectionOptions } from '../database/connection.ts';

/** The adapter's name for the default namespace. */
const CHANNEL = 'socket.io#/';

const ignore = (): void => undefined;

/**
 * What the socket adapter uses of a pool. One connection listens, and one sends
 * so that messages keep their order. Either may drop: the adapter asks again.
 */
export class ServerLink {
  private readonly sender: pg.Pool;
  private listener?: pg.Client;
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

  query(text: string, values?: unknown[]): Promise<unknown> {
    const result = this.sender.query(text, values);
    this.lastSend = result.catch(ignore);
    return result;
  }

  async close(): Promise<void> {
    // A command's revocations must reach the servers before it exits.
    await this.lastSend;
    await Promise.all([this.sender.end(), this.listener?.end()]);
  }
}
