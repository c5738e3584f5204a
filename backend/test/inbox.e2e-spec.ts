import { expect, it } from '@jest/globals';
import { connect, nextEvent, signUp, signUpDriver } from './support/people.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

async function driverWithRequests(count: number) {
  const driver = await signUpDriver(server);
  const trip = await driver.publish();
  for (let number = 1; number <= count; number++) {
    server.clock.advance(1000);
    await (await signUp(server, { displayName: `Rider ${number}` })).ask(trip);
  }
  return { driver, trip };
}

it('pages notices newest first, each with its trip and who caused it', async () => {
  const { driver, trip } = await driverWithRequests(3);
  const first = await driver.ok.get('/inbox', { limit: 2 });
  const rest = await driver.ok.get('/inbox', { cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject(
    [3, 2, 1].map((number) => ({
      kind: 'request_received',
      tripId: trip.id,
      localTime: '07:30',
      actor: { displayName: `Rider ${number}` },
    })),
  );
  expect(rest.nextCursor).toBeUndefined();
  expect(JSON.stringify(first)).not.toContain('+20');
});

it('marks some or all as read, once, and never another user’s', async () => {
  const { driver } = await driverWithRequests(3);
  const stranger = await signUp(server);
  const ids = [(await driver.notices())[0].id];
  const mark = async (person, body) =>
    (await person.ok.post('/inbox/read', body)).marked;

  expect([await mark(stranger, { ids }), await mark(stranger, {})]).toEqual([
    0, 0,
  ]);
  expect(await stranger.notices()).toEqual([]);
  expect(await mark(driver, { ids: [] })).toBe(0);
  expect([await mark(driver, { ids }), await mark(driver, { ids })]).toEqual([
    1, 0,
  ]);
  expect((await driver.notices()).map(({ readAt }) => Boolean(readAt))).toEqual(
    [true, false, false],
  );
  expect(await mark(driver, {})).toBe(2);
  expect((await driver.post('/inbox/read', { ids: ['one'] })).status).toBe(400);
});

it('sends a notice to all of its user’s devices, and withdraws an undone decline', async () => {
  const { driver, trip } = await driverWithRequests(0);
  const rider = await signUp(server);
  const request = await rider.ask(trip);
  const devices = [await connect(server, rider), await connect(server, rider)];
  const onAll = (event) =>
    Promise.all(devices.map((device) => nextEvent(device, event)));

  const heard = onAll('notice');
  await driver.ok.post(`/requests/${request.id}/decline`, { message: 'Sorry' });
  const [notice] = await rider.notices();
  expect(notice).toMatchObject({ kind: 'request_declined', message: 'Sorry' });
  expect(await heard).toEqual([notice, notice]);

  const withdrawn = onAll('notice:withdrawn');
  await driver.ok.post(`/requests/${request.id}/reopen`);
  expect(await withdrawn).toEqual([{ id: notice.id }, { id: notice.id }]);
  expect(await rider.notices()).toEqual([]);
  for (const device of devices) device.disconnect();
});
