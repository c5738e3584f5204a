import { circleOf } from '../backend/test/support/circles.ts';
import { i18n } from '../frontend/src/services/i18n.ts';
import {
  button,
  byTestId,
  expect,
  MAADI,
  sheet,
  signUpDriver,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import {
  askInTurn,
  copyTrip,
  openMyTrip,
  openRequests,
  requestCard,
  signUpRiders,
  swipe,
} from './support/requests.ts';

const statusOf = async (rider, { id }) =>
  (await rider.ok.get(`/requests/${id}`)).status;

/** The screen stays as it is, as on a phone whose socket has dropped. */
async function openStale(open, person, options) {
  const page = await open(person, options);
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.reload();
  return page;
}

test('a driver declines with a reason, undoes it, and decides by swiping', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const [mona, salma] = await signUpRiders(server, 2);
  await circleOf(driver, mona);
  const trip = await driver.publish();
  const pickup = { ...MAADI, lat: MAADI.lat + 0.0054, address: 'Road 9' };
  const [, salmas] = await askInTurn(server, [mona, salma], trip, {
    pickup,
    seats: 2,
  });
  const [driving, riding] = await Promise.all([
    open(driver, { role: 'driver' }),
    open(mona, { language: 'ar' }),
  ]);
  await openMyTrip(riding, 'ar');
  await openRequests(driving);
  const card = requestCard(driving, 'Mona');
  for (const fact of [
    'Female',
    '0 trips',
    'No rides together yet',
    'Smart Village B12',
    'Road 9 · 600 m from the start',
    '2 seats',
    'Share becomes 40 EGP',
  ]) {
    await expect(card).toContainText(fact);
  }
  await expect(byTestId(driving, 'request-group')).toContainText(
    /3 free seats.*1 h \d+ min left/,
  );

  const writes = [];
  driving.on('request', (call) => {
    if (call.method() === 'POST') writes.push(call.url());
  });
  await driving.context().setOffline(true);
  await expect(button(driving, 'Accept Mona')).toBeDisabled();
  await expect(button(driving, 'Decline Mona')).toBeDisabled();
  await swipe(card, 160);
  await driving.context().setOffline(false);
  await expect(button(driving, 'Accept Mona')).toBeEnabled();
  await expect(driving.getByRole('dialog')).toHaveCount(0);
  expect(writes).toEqual([]);

  await button(driving, 'Decline Mona').click();
  await sheet(driving)
    .getByRole('checkbox', { name: 'Pickup is out of my way' })
    .click();
  await button(sheet(driving), 'Decline').click();
  await expect(byTestId(riding, 'my-request')).toContainText(
    /مرفوض.*مكان الركوب بعيد عن طريقي/,
  );
  await button(toast(driving), 'Undo').click();
  await expect(byTestId(riding, 'my-request')).toContainText('في انتظار الرد');

  await swipe(card, -60);
  await swipe(card, 160);
  await expect(byTestId(riding, 'my-request')).toContainText('مقبول');
  await expect(requestCard(driving, 'Salma')).toContainText(
    'More seats than are free',
  );
  await expect(button(driving, 'Accept Salma')).toBeDisabled();
  await swipe(requestCard(driving, 'Salma'), -160);
  await expect(toast(driving)).toContainText('Declined Salma.');
  expect(await statusOf(salma, salmas)).toBe('declined');
});

test('in Arabic a swipe is mirrored, and a stale decision says why it failed', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const [mona, salma] = await signUpRiders(server, 2);
  const [monas, salmas] = await askInTurn(
    server,
    [mona, salma],
    await driver.publish(),
  );
  const page = await openStale(open, driver, {
    role: 'driver',
    language: 'ar',
  });
  await openRequests(page, 'ar');
  await swipe(requestCard(page, 'Mona'), -160);
  await expect(requestCard(page, 'Mona')).toHaveCount(0);
  expect(await statusOf(mona, monas)).toBe('accepted');
  await expect(byTestId(page, 'request-group')).toContainText('مقعدين فاضيين');

  await salma.ok.post(`/requests/${salmas.id}/cancel`);
  await button(requestCard(page, 'Salma'), /^قبول/).click();
  await expect(toast(page)).toContainText(
    i18n.t('problems.rider_cancelled', { lng: 'ar' }),
  );
  await expect(text(page, 'مفيش طلبات مستنية')).toBeVisible();
});

test('a rider who cancels on a stale screen is told that the driver already did', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const [mona] = await signUpRiders(server, 1);
  const trip = await driver.publish();
  await mona.ask(trip);
  const page = await openStale(open, mona);
  const loaded = page.waitForResponse(`**/trips/${trip.id}`);
  await openMyTrip(page);
  await loaded;
  await driver.ok.post(`/trips/${trip.id}/cancel`);
  await button(page, 'Cancel request').click();
  await button(sheet(page), 'Cancel request').click();
  await expect(toast(page)).toContainText('The driver cancelled this trip.');
  await expect(byTestId(page, 'my-request')).toContainText(
    'the trip was called off',
  );
});

test('10 pending requests are cleared in 4 taps from Home, with a result for each', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const riders = await signUpRiders(server, 4);
  for (const [day, count] of [
    [10, 4],
    [11, 3],
    [12, 3],
  ]) {
    const trip = await driver.publish({ departAt: `2027-01-${day}T07:30` });
    await askInTurn(server, riders.slice(0, count), trip);
  }
  const page = await open(driver, { role: 'driver' });
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await openRequests(page);
  await expect(tab(page, 'Pending (10)')).toBeVisible();
  await button(page, 'Select all').click();
  await button(page, 'Accept 10').click();
  await expect(sheet(page)).toContainText(
    '1 waiting request will expire: Dina.',
  );
  await button(page, 'Accept anyway').click();

  await expect(sheet(page)).toContainText('9 of 10 done');
  await expect(page.getByTestId('outcome').first()).toContainText(
    /Dina.*This trip is full/,
  );
  await expect(
    page.getByTestId('outcome').filter({ hasText: 'Accepted' }),
  ).toHaveCount(9);
  expect(
    (await driver.ok.get('/requests', { status: 'pending' })).items,
  ).toEqual([]);
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(4);
});

test('with 500 requests only those in view are drawn, and one rider’s are declined together and restored', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const riders = await signUpRiders(server, 10);
  const trip = await driver.publish();
  await askInTurn(server, riders, trip);
  await copyTrip(server, trip, 49);
  const page = await openRequests(await open(driver, { role: 'driver' }));
  await expect(tab(page, 'Pending (500)')).toBeVisible();
  await byTestId(page, 'request-card').first().hover();
  await page.mouse.wheel(0, 60_000);
  await expect(text(page, /\d\d days left/).first()).toBeVisible();
  expect(await page.getByTestId('request-card').count()).toBeLessThan(30);
  await page.mouse.wheel(0, -60_000);

  await page.getByRole('radio', { name: 'By rider' }).click();
  await byTestId(page, 'request-group')
    .filter({ hasText: 'Mona' })
    .getByRole('checkbox')
    .click();
  await button(page, 'Decline 50').click();
  await button(sheet(page), 'Decline').click();
  await expect(sheet(page)).toContainText('50 of 50 done');
  const declined = (await driver.ok.get('/requests', { status: 'declined' }))
    .items;
  expect(declined.map(({ passengerId }) => passengerId)).toEqual(
    Array(50).fill(riders[0].id),
  );
  await button(page, 'Undo the declines').click();
  const restored = page.getByTestId('outcome').filter({ hasText: 'Waiting' });
  await expect(restored).toHaveCount(20);
  await button(page, 'Show more').click();
  await expect(restored).toHaveCount(40);
  await button(page, 'Done').click();
  await expect(tab(page, 'Pending (500)')).toBeVisible();

  // Two seats on each of the 50 trips are more than a page of Accepted.
  const seated = await server.sql(
    'select id from seat_request where passenger_id = any($1)',
    [[riders[0].id, riders[1].id]],
  );
  await driver.ok.post('/requests/decide', {
    accept: seated.map(({ id }) => id),
  });
  await page.getByRole('radio', { name: 'By trip' }).click();
  await tab(page, 'Accepted').click();
  await byTestId(page, 'request-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 60_000);
    expect(await text(page, /Sun.28.Feb/).count()).toBe(1);
  }).toPass();
});

test('a driver reorders pickups, calls a rider, and removes one with a reason', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const [mona, salma] = await signUpRiders(server, 2);
  await salma.ok.patch('/me', { sharePhone: true });
  const trip = await driver.publish();
  for (const rider of [mona, salma]) await driver.seat(rider, trip);
  const [driving, riding] = await Promise.all([
    open(driver, { role: 'driver' }),
    open(mona),
  ]);
  await openMyTrip(riding);
  await openRequests(driving);
  await tab(driving, 'Accepted').click();
  await byTestId(driving, 'request-group').getByRole('button').click();
  const rows = byTestId(driving, 'rider');
  await expect(rows).toHaveText([/Mona/, /Salma/]);
  await expect(text(driving, '1 free seat')).toBeVisible();

  await button(driving, 'Pick up Salma earlier').click();
  await expect(rows).toHaveText([/Salma/, /Mona/]);
  expect((await mona.ok.get(`/trips/${trip.id}`)).myRequest.pickupOrder).toBe(
    2,
  );

  await expect(button(driving, 'Call Mona')).toHaveCount(0);
  await driving.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.dialled = event.destination.url;
    }),
  );
  await button(driving, 'Call Salma').click();
  await expect
    .poll(() => driving.evaluate(() => window.dialled))
    .toBe(`tel:${salma.phone}`);

  await button(driving, 'Options for Mona').click();
  await button(driving, 'Remove from this trip').click();
  await sheet(driving).getByRole('textbox').fill('My sister is coming');
  await button(sheet(driving), 'Remove').click();
  await expect(rows).toHaveText([/Salma/]);
  await expect(byTestId(riding, 'my-request')).toContainText(
    /by the driver.*My sister is coming/,
  );
  await expect(button(riding, 'Ask again')).toHaveCount(0);
});
