import { io } from 'socket.io-client';
import { Unreachable } from './api-client';
import type { Learn } from './http-client';
import type { Realtime } from './realtime';
import { createRetries } from './retries';

const JOIN_TIMEOUT_MS = 10_000;

function isBadToken(error: Error): boolean {
  return error.message === 'unauthorized';
}

export function createSocketRealtime(url: string, learn: Learn): Realtime {
  const socket = io(url, { autoConnect: false, transports: ['websocket'] });
  // Socket.IO mends a broken link by itself, but gives up once a server turns it away.
  let turnedAway: (error: Error) => void;
  const link = createRetries(
    () =>
      new Promise((_, reject) => {
        turnedAway = reject;
        socket.connect();
      }),
  );
  // Makes the next wait short again.
  socket.on('connect', link.start);
  socket.on('connect_error', (error) => {
    if (!socket.active && !isBadToken(error)) turnedAway(error);
  });
  socket.on('disconnect', (reason) => {
    socket.sendBuffer = [];
    // The next handshake tells a revoked session from a server that is going down.
    if (reason === 'io server disconnect') turnedAway(new Unreachable());
  });
  // Added first, so it runs before any listener that words the notice.
  socket.on('notice', (_, translations) => learn(translations));

  // Not `volatile`, which also drops the second of two events sent together.
  const sendNow = (event: string, payload: object): void => {
    if (socket.connected) socket.emit(event, payload);
  };

  return {
    connect(token) {
      socket.auth = { token };
      link.start();
    },
    disconnect() {
      link.stop();
      socket.disconnect();
    },
    on(name, listener) {
      const [event, handler] =
        name === 'unauthorized'
          ? [
              'connect_error',
              (error: Error) => isBadToken(error) && (listener as () => void)(),
            ]
          : [name as string, listener];
      socket.on(event, handler);
      return () => void socket.off(event, handler);
    },
    join: (tripId) =>
      socket.connected
        ? socket.timeout(JOIN_TIMEOUT_MS).emitWithAck('trip:join', { tripId })
        : Promise.reject(new Unreachable()),
    leave: (tripId) => sendNow('trip:leave', { tripId }),
    ping: (ping) => sendNow('ping', ping),
    stopSharing: (tripId) => sendNow('sharing:stop', { tripId }),
  };
}
