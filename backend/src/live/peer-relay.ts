import type { Server } from 'socket.io';

/** A member's event, with its sender as the server knows them. */
export interface Signed {
  tripId: string;
  userId: string;
}

export type RoomEvent = 'ping' | 'sharing:stopped';

export type Delivery =
  | [event: RoomEvent, payload: Signed]
  | [event: 'block', pair: [string, string]];

const BATCH_EVENT = 'live:batch';
/** Keeps a batch under the 8 kB past which the adapter would store it in a table. */
const BATCH_SIZE = 22;

/**
 * Carries room events and new blocks to the other servers, in order. The adapter's own broadcast sends
 * one NOTIFY for each, and waits for it even when this server is the only one.
 */
export class PeerRelay {
  private waiting: Delivery[] = [];

  constructor(
    private readonly server: Server,
    deliver: (delivery: Delivery) => void,
  ) {
    server.on(BATCH_EVENT, (batch: Delivery[]) => {
      for (const delivery of batch) deliver(delivery);
    });
  }

  /** All that comes in one turn of the event loop leaves together. */
  send(...delivery: Delivery): void {
    if (this.waiting.push(delivery) === 1) setImmediate(() => this.flush());
  }

  private async flush(): Promise<void> {
    const deliveries = this.waiting;
    this.waiting = [];
    if ((await this.server.sockets.adapter.serverCount()) === 1) return;
    for (let from = 0; from < deliveries.length; from += BATCH_SIZE) {
      this.server.serverSideEmit(
        BATCH_EVENT,
        deliveries.slice(from, from + BATCH_SIZE),
      );
    }
  }
}
