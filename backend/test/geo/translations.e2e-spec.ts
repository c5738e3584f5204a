import { routeBetween } from '@carpool/common';
import { expect, it } from '@jest/globals';
import {
  connect,
  MAADI,
  signUp,
  signUpDriver,
  SMART_VILLAGE,
} from '../support/people.ts';
import { useServer } from '../support/use-server.ts';

const server = useServer();

/** Picked from the suggestions, one end in each language. */
const PICKED = routeBetween(
  { ...MAADI, address: 'Maadi, Cairo' },
  { ...SMART_VILLAGE, address: 'القرية الذكية، الجيزة' },
);
const TRANSLATED = {
  'Maadi, Cairo': { ar: 'المعادي، القاهرة' },
  'القرية الذكية، الجيزة': { en: 'Smart Village, Giza' },
};
const asApp = async (request) =>
  (await request.set('Prefer', 'translations')).body;

it('adds translations beside a reply that is otherwise the same, and only if asked', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const trip = await driver.publish(PICKED);
  await rider.ask(trip);
  expect(trip).toMatchObject(PICKED);
  for (const [person, path, query] of [
    [rider, `/trips/${trip.id}`],
    [rider, '/trips/search', { ...PICKED, date: '2027-01-10T07:30' }],
    [driver, '/trips', { scope: 'upcoming' }],
    [driver, '/requests'],
    [driver, '/inbox'],
  ]) {
    const plain = await person.ok.get(path, query);
    expect(plain).not.toHaveProperty('translations');
    expect(await asApp(person.get(path, query))).toEqual({
      ...plain,
      translations: TRANSLATED,
    });
  }
  expect(await asApp(rider.get('/me'))).toEqual(await rider.ok.get('/me'));
});

it('translates a write, its replay and a pickup, but nothing in a note', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const trip = await driver.publish();
  const ask = () =>
    asApp(
      rider
        .post(`/trips/${trip.id}/requests`, {
          seats: 1,
          note: 'Dokki, Giza',
          pickup: { ...MAADI, lng: 31.262, address: 'Degla, Cairo' },
        })
        .set('Idempotency-Key', 'once'),
    );
  const first = await ask();
  expect(first.pickup.address).toBe('Degla, Cairo');
  expect(first.translations).toEqual({
    'Degla, Cairo': { ar: 'دجلة، القاهرة' },
  });
  expect(await ask()).toEqual(first);
});

it('sends a notice’s translations after it on the socket', async () => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const trip = await driver.publish(PICKED);
  const socket = await connect(server, driver);
  const heard = new Promise((resolve) =>
    socket.once('notice', (...all) => resolve(all)),
  );
  await rider.ask(trip);
  expect(await heard).toEqual([(await driver.notices())[0], TRANSLATED]);
  socket.disconnect();
});
