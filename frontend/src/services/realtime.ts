import type {
  JoinAnswer,
  Notice,
  Ping,
  TripStatusEvent,
} from '@carpool/common';

export interface RealtimeEvents {
  /** On each connection, the first and every one after a break. */
  connect: undefined;
  /** On each failed try at connecting. */
  connect_error: undefined;
  /** The server no longer takes the token. */
  unauthorized: undefined;
  notice: Notice;
  'notice:withdrawn': { id: string };
  'trip:status': TripStatusEvent;
  ping: Ping & { userId: string };
  'sharing:stopped': { tripId: string; userId: string };
}

export interface Realtime {
  /** Stays connected, through any break, until `disconnect`. */
  connect(token: string): void;
  disconnect(): void;
  /** Returns the function that stops listening. */
  on<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  /** Rejects if no answer comes. A new connection is in no room. */
  join(tripId: string): Promise<JoinAnswer>;
  leave(tripId: string): void;
  /** Dropped, never queued, while there is no connection. */
  ping(ping: Ping): void;
  /** Takes the user's marker off the others' maps. They go on seeing the others. */
  stopSharing(tripId: string): void;
}
