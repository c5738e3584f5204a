import { io } from 'socket.io-client';
import type { Realtime } from './realtime';

const JOIN_TIMEOUT_MS = 10_000;

export function createSocketRealtime(url: string): Realtime {
  const socket = io(url, { autoConnect: false, transports: ['websocket'] });
  return {
    connect(token) {
      socket.auth = { token };
      socket.connect();
    },
    disconnect: () => void socket.disconnect(),
    on(name, listener) {
      socket.on(name as string, listener);
      return () => void socket.off(name as string, listener);
    },
    join: (tripId) =>
      socket.timeout(JOIN_TIMEOUT_MS).emitWithAck('trip:join', { tripId }),
    leave: (tripId) => void socket.volatile.emit('trip:leave', { tripId }),
    ping: (ping) => void socket.volatile.emit('ping', ping),
  };
}
