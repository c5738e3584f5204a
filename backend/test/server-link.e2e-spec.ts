import { expect, it } from '@jest/globals';
import { Broadcaster } from '../src/core/broadcaster.ts';
import { connect, nextEvent, signUp } from './support/people.ts';
import { startServer, useServer } from './support/use-server.ts';

const here = useServer();

it('carries a burst to another server in order, repeats and large messages too', async () => {
  const there = await startServer({ databaseUrl: here.config.databaseUrl });
  const person = await signUp(there);
  const socket = await connect(there, person);
  const send = (event, payload) =>
    here.app.get(Broadcaster).toUsers([person.id], event, payload);
  try {
    const sent = Array.from({ length: 5000 }, (_, i) => ({
      seatsTaken: i % 3,
    }));
    const heard = [];
    socket.on('status', (payload) => heard.push(payload));
    for (const payload of sent) send('status', payload);
    const large = { text: 'م'.repeat(5000) };
    send('last', large);
    expect(await nextEvent(socket, 'last')).toEqual(large);
    expect(heard).toEqual(sent);
  } finally {
    socket.disconnect();
    await there.close();
  }
});
