import { Broadcaster } from '../backend/dist/core/broadcaster.js';
import { createApp } from '../backend/dist/create-app.js';
import {
  button,
  byTestId,
  connect,
  expect,
  sheet,
  signUp,
  test,
  text,
} from './support/app.ts';
import { bookedTrip, locatedAt, north, openTripIn } from './support/live.ts';
import { marker, positionOf } from './support/map.ts';

async function expectMarkerAt(page, person, metres: number) {
  await expect
    .poll(async () => (await positionOf(marker(page, person.id))).lat, {
      timeout: 15_000,
    })
    .toBeCloseTo(north(metres).latitude, 5);
}

/** Counts the page's running location watches. */
async function watchCounter(page) {
  await page.evaluate(() => {
    const { geolocation } = navigator;
    const [watch, clear] = [geolocation.watchPosition, geolocation.clearWatch];
    window.watches = 0;
    geolocation.watchPosition = (...args) => (
      window.watches++,
      watch.apply(geolocation, args)
    );
    geolocation.clearWatch = (id) => (
      window.watches--,
      clear.call(geolocation, id)
    );
  });
  return () => page.evaluate(() => window.watches);
}

test('acceptance 9: the passenger sees the driver move, and nobody else does', async ({
  server,
  open,
}) => {
  const { driver, rider, trip } = await bookedTrip(server);
  const outsider = await signUp(server);
  await outsider.ask(trip);
  const spy = await connect(server, outsider);
  const overheard = [];
  spy.on('ping', (ping) => overheard.push(ping));

  const car = await open(driver, { role: 'driver', ...locatedAt(3000) });
  const waiting = await open(rider, locatedAt(-400));
  await openTripIn(car, 'Upcoming');
  await button(car, 'Start trip').click();
  await expect(text(car, 'Pick up Mona at Maadi')).toBeVisible();
  expect(await spy.emitWithAck('trip:join', { tripId: trip.id })).toEqual({
    ok: false,
    code: 'not_found',
  });

  await openTripIn(waiting, 'Active');
  await car.context().setGeolocation(north(2900));
  await expectMarkerAt(waiting, driver, 2900);
  await car.context().setGeolocation(north(2800));
  await expectMarkerAt(waiting, driver, 2800);
  await expect(text(waiting, 'In about 9 min')).toBeVisible();

  await waiting.context().setGeolocation(north(-300));
  await expectMarkerAt(car, rider, -300);
  await waiting.getByRole('switch', { name: 'Share my location' }).click();
  await expect(marker(car, rider.id)).toHaveCount(0);

  await expect(button(waiting, 'Cancel')).toBeVisible();
  await button(car, 'Picked up Mona').click();
  await expect(text(waiting, 'Heading to Smart Village')).toBeVisible();
  await expect(button(waiting, 'Cancel')).toHaveCount(0);

  await button(car, 'End trip').click();
  await button(sheet(car), 'End trip').click();
  await expect(text(car, 'This trip has ended')).toBeVisible();
  await expect(text(waiting, 'This trip has ended')).toBeVisible();
  await expect(byTestId(waiting, 'payment')).toContainText('60 EGP');
  expect((await rider.ok.get('/me')).tripsCompleted).toBe(1);
  expect(overheard).toEqual([]);
  spy.disconnect();
});

test('pings are dropped in a break, and resume unaided after a restart and a failed handshake, until the rider cancels', async ({
  server,
  open,
}) => {
  const { driver, rider, start } = await bookedTrip(server);
  await start();
  const car = await open(driver, { role: 'driver', ...locatedAt(3000) });
  const waiting = await open(rider);
  await openTripIn(waiting, 'Active');
  await expect(text(waiting, 'Your pickup at Maadi')).toBeVisible();

  await openTripIn(car, 'Active');

  await server.close();
  await expect(text(car, 'Reconnecting…')).toBeVisible();
  for (const metres of [5000, 3000]) {
    await car.context().setGeolocation(north(metres));
    await expectMarkerAt(car, driver, metres);
  }
  const restarted = await createApp(server.config, server.clock);
  await restarted.init();
  const latitudes = [];
  restarted.get(Broadcaster).server.on('connection', (socket) => {
    socket.on('ping', ({ lat }) => latitudes.push(lat));
  });
  const turnedAway = new Set();
  restarted.get(Broadcaster).server.use(({ data }, next) => {
    next(
      turnedAway.has(data.userId)
        ? undefined
        : new Error('service_unavailable'),
    );
    turnedAway.add(data.userId);
  });
  await restarted.listen(new URL(server.url).port, '127.0.0.1');
  server.close = () => restarted.close();

  let metres = 3000;
  await expect(async () => {
    await car.context().setGeolocation(north((metres -= 100)));
    await expect(marker(waiting, driver.id)).toHaveAttribute(
      'data-lat',
      String(north(metres).latitude),
      { timeout: 1500 },
    );
  }).toPass();
  expect(turnedAway.size).toBe(2);
  expect(Math.max(...latitudes)).toBeLessThan(north(3001).latitude);
  await expect(text(car, 'Reconnecting…')).toHaveCount(0);

  await button(waiting, 'Cancel').click();
  await button(sheet(waiting), 'Cancel seat').click();
  await expect(text(waiting, 'You have no seat on this trip')).toBeVisible();
});

test('a rider who was offline when the trip ended sees it end and stops sharing', async ({
  server,
  open,
}) => {
  const { driver, rider, trip, start } = await bookedTrip(server);
  const page = await open(rider, locatedAt(0));
  const watches = await watchCounter(page);
  await start();
  await openTripIn(page, 'Active');
  await expect.poll(watches).toBe(1);

  await page.context().setOffline(true);
  // An open websocket outlives the browser's offline mode.
  for (const socket of server.app
    .get(Broadcaster)
    .server.sockets.sockets.values()) {
    socket.conn.close();
  }
  await expect(button(page, 'Cancel')).toBeDisabled();
  await driver.ok.post(`/trips/${trip.id}/end`);
  await expect(byTestId(page, 'pickup-row')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, 'This trip has ended')).toBeVisible();
  await expect.poll(watches).toBe(0);
});

test('Start is blocked without location, and a revoked session leads to Welcome', async ({
  server,
  open,
}) => {
  const { driver, trip } = await bookedTrip(server);
  const page = await open(driver, { role: 'driver', permissions: [] });
  await openTripIn(page, 'Upcoming');
  await button(page, 'Start trip').click();
  await expect(text(sheet(page), /browser’s settings/)).toBeVisible();
  expect((await driver.ok.get(`/trips/${trip.id}`)).status).toBe('scheduled');

  await driver.ok.post('/auth/sign-out');
  await expect(button(page, 'Send code')).toBeVisible();
});
