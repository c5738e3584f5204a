import { liveRefusal } from '@carpool/common';
import type { Realtime, RealtimeEvents } from '../realtime';
import type { Memory } from './memory';

type Listener = (payload: never) => void;

export class LocalEvents {
  private readonly listeners = new Map<string, Set<Listener>>();

  readonly on: Realtime['on'] = (name, listener) => {
    const listeners = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, listeners.add(listener));
    return () => void listeners.delete(listener);
  };

  /** Later, as a socket would, so that a write answers before its events arrive. */
  readonly emit = <Name extends keyof RealtimeEvents>(
    name: Name,
    payload: RealtimeEvents[Name],
  ): void => {
    setTimeout(() =>
      this.listeners
        .get(name)
        ?.forEach((listener) => listener(payload as never)),
    );
  };
}

export function createLocalRealtime(
  memory: Memory,
  events: LocalEvents,
): Realtime {
  // Only one person is ever signed in, so a room holds no one else to relay to.
  const tellTheOthers = (): void => undefined;
  return {
    on: events.on,
    connect: () => events.emit('connect', undefined),
    disconnect: tellTheOthers,
    leave: tellTheOthers,
    ping: tellTheOthers,
    stopSharing: tellTheOthers,
    async join(tripId) {
      const trip = memory.trips.get(tripId);
      const seats = memory.open().ledger.requestsOn(tripId);
      const userId = memory.signedInUser()?.id ?? '';
      const code = trip
        ? liveRefusal(trip, seats, userId, memory.now())
        : 'not_found';
      return code ? { ok: false, code } : { ok: true };
    },
  };
}
