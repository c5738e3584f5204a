import type { Notice, TripStatusEvent } from '@carpool/common';

export interface Ping {
  tripId: string;
  lat: number;
  lng: number;
  heading?: number;
  speed?: number;
  ts: number;
}

export interface RealtimeEvents {
  /** On each connection, the first and every one after a break. */
  connect: undefined;
  notice: Notice;
  'notice:withdrawn': { id: string };
  'trip:status': TripStatusEvent;
  ping: Ping & { userId: string };
}

export interface Realtime {
  connect(token: string): void;
  disconnect(): void;
  /** Returns the function that stops listening. */
  on<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  join(tripId: string): Promise<{ ok: boolean; code?: string }>;
  leave(tripId: string): void;
  /** Dropped, never queued, while there is no connection. */
  ping(ping: Ping): void;
}
