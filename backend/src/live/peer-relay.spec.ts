import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { parsePing } from '@carpool/common';
import { expect, it } from '@jest/globals';
import { PeerRelay } from './peer-relay.ts';

it('keeps the longest pings, however many, below the size that the adapter stores', async () => {
  const batches = [];
  const relay = new PeerRelay({
    on() {},
    sockets: { adapter: { serverCount: async () => 2 } },
    serverSideEmit: (...packet) => batches.push(packet),
  });
  const longest = 0.0000012345678901234567;
  const tripId = randomUUID();
  const ping = parsePing({
    tripId,
    lat: -longest,
    lng: -longest,
    heading: longest,
    speed: longest,
    ts: longest,
  });
  for (let count = 0; count < 100; count++) {
    relay.send('ping', { ...ping, userId: randomUUID() });
  }
  await setImmediate();
  expect(batches.flatMap(([, batch]) => batch)).toHaveLength(100);
  // The adapter's envelope adds about 100 bytes.
  expect(
    Math.max(...batches.map((packet) => JSON.stringify(packet).length)),
  ).toBeLessThan(7800);
});
