import {
  button,
  byTestId,
  expect,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
} from './support/app.ts';

test('with notifications denied, My Trips and the inbox carry the news', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const [rider, other] = [await signUp(server), await signUp(server)];
  const trip = await driver.publish({ seats: 1 });
  await rider.ask(trip);
  const page = await open(rider, { permissions: [] });
  await tab(page, 'My Trips').click();
  await expect(byTestId(page, 'trip-card')).toBeVisible();
  await expect(byTestId(page, 'notices-banner')).toHaveCount(0);

  const seat = await driver.seat(other, trip);
  await other.ok.post(`/requests/${seat.id}/cancel`);
  const banner = byTestId(page, 'notices-banner');
  await expect(banner).toContainText('A seat is free again');
  await expect(button(banner, '1 more')).toBeVisible();
  await button(banner, 'Ask again').click();
  await expect(text(page, 'Trip details')).toBeVisible();
  expect((await rider.ok.get(`/trips/${trip.id}`)).myRequest.status).toBe(
    'pending',
  );

  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await button(page, 'Notifications, 1 unread').click();
  await expect(text(page, 'The car filled up.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();
  await tab(page, 'My Trips').click();
  await expect(banner).toHaveCount(0);
});

test('with notifications allowed, a notice is one and opens its screen', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const trip = await driver.publish();
  const page = await open(driver, { permissions: ['notifications'] });
  await expect(button(page, 'Notifications')).toBeVisible();

  await (await signUp(server)).ask(trip);
  await expect
    .poll(() => page.evaluate(() => window.shown?.title))
    .toBe('Mona asked for a seat');
  await page.evaluate(() => window.shown.dispatchEvent(new Event('click')));
  await expect(button(page, /^Accept/)).toBeVisible();
  await expect
    .poll(async () => (await driver.notices())[0].readAt)
    .toBeDefined();
});
