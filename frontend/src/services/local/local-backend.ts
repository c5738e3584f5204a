import type { Credentials, Learn } from '../http-client';
import type { Backend } from '../seams';
import { createLocalClient } from './local-client';
import { createLocalGeo } from './local-geo';
import { createLocalRealtime, LocalEvents } from './local-realtime';
import { Memory } from './memory';

/** Everything in this process, and gone when the app closes. */
export function createLocalBackend(
  credentials: Credentials,
  learn: Learn,
  now = Date.now,
): Backend {
  const events = new LocalEvents();
  const memory = new Memory(now, events.emit);
  return {
    client: createLocalClient(memory, credentials),
    realtime: createLocalRealtime(memory, events),
    geo: createLocalGeo(credentials, learn),
  };
}
