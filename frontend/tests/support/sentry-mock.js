// A mock of Sentry's server on loopback, for the real SDK to report to.
const { createServer, request } = require('node:http');
const { text } = require('node:stream/consumers');

async function startSentryMock() {
  const envelopes = [];
  const server = createServer(async (call, reply) => {
    envelopes.push(await text(call));
    reply.end('{}');
  });
  await new Promise((done) => server.listen(0, '127.0.0.1', done));
  // With no native module the SDK sends by `fetch`, which is a dummy under Jest.
  globalThis.fetch = (url, { method, body }) =>
    new Promise((resolve, reject) => {
      request(url, { method, agent: false }, (reply) =>
        resolve({ status: reply.resume().statusCode, headers: new Map() }),
      )
        .on('error', reject)
        .end(body);
    });
  return {
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    envelopes,
    messages: () =>
      envelopes
        .map((envelope) => JSON.parse(envelope.split('\n')[2]))
        .map(({ exception }) => exception.values[0].value)
        .sort(),
    close: () => new Promise((done) => server.close(done)),
  };
}

module.exports = { startSentryMock };
