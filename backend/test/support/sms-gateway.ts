// Stands in for the operator's SMS gateway, on loopback.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export async function startGateway() {
  const messages = [];
  const server = createServer(async (request, response) => {
    const { authorization } = request.headers;
    messages.push({ ...(await json(request)), authorization });
    response.writeHead(await gateway.answer()).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gateway = {
    url: `http://127.0.0.1:${server.address().port}/send`,
    messages,
    /** Tests replace it, to fail or to stall. */
    answer: async () => 200,
    sentTo: (phone: string) => messages.filter(({ to }) => to === phone),
    codeFor: (phone: string) =>
      /\d{6}/.exec(gateway.sentTo(phone).at(-1).text)[0],
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return gateway;
}
