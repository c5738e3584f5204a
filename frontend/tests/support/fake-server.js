// Takes the place of `services/backend`: tests set `server.replies` and send socket events.
const { EventEmitter } = require('node:events');
const { Unreachable } = require('../../src/services/api-client');

const events = new EventEmitter();
const server = {
  reset: () =>
    Object.assign(server, {
      /** By path, with `?scope` for My Trips. Any other call gets no answer. */
      replies: {},
      joinAnswer: { ok: true },
      isConnected: false,
      sent: [],
    }),
  emit: (name, payload) => events.emit(name, payload),
  sentOf: (kind) =>
    server.sent.filter(([name]) => name === kind).map(([, payload]) => payload),
};
server.reset();

const record = (name) => (payload) => void server.sent.push([name, payload]);

module.exports = {
  server,
  HAS_SERVER: true,
  geo: { route: () => Promise.reject(new Unreachable()) },
  async client({ path, query }) {
    const reply =
      server.replies[query?.scope ? `${path}?${query.scope}` : path];
    if (reply === undefined) throw new Unreachable();
    return reply;
  },
  realtime: {
    connect: () => void (server.isConnected = true),
    disconnect: () => void (server.isConnected = false),
    on(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
    async join(tripId) {
      record('join')(tripId);
      return server.joinAnswer;
    },
    leave: record('leave'),
    ping: record('ping'),
    stopSharing: record('stopSharing'),
  },
};
