// Stands in for the operator's SMS gateway, on loopback.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { client, newPhone } from './people.ts';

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
    /** Asks for a code and enters it. */
    async signIn(carpool, phone = newPhone()) {
      await client(carpool).ok.post('/auth/otp/request', { phone });
      const code = gateway.codeFor(phone);
      return (
        await client(carpool).ok.post('/auth/otp/verify', { phone, code })
      ).token;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return gateway;
}
