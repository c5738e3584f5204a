import { saveCommute } from '../backend/test/support/places.ts';
import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
} from './support/app.ts';
import { bookedTrip } from './support/live.ts';

const storageOf = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 10: offline, the list is readable, the bar shows and Request is disabled', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const rider = await signUp(server);
  const withdrawn = await rider.ask(await driver.publish());
  await rider.ok.post(`/requests/${withdrawn.id}/cancel`);
  const page = await open(rider);
  await tab(page, 'My Trips').click();
  await expect(byTestId(page, 'trip-card')).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(byTestId(page, 'trip-card')).toContainText('Smart Village');
  await byTestId(page, 'trip-card').click();
  const request = button(page, /Request seat|Ask again/);
  await expect(request).toBeDisabled();

  await page.context().setOffline(false);
  await expect(request).toBeEnabled();
  await expect(text(page, "You're offline")).toHaveCount(0);
});

test('lists that were never opened are readable after a cold start with no network', async ({
  server,
  open,
}) => {
  const { driver, trip, start } = await bookedTrip(server);
  await start();
  await driver.ok.post(`/trips/${trip.id}/end`);
  await driver.publish({ departAt: '2027-01-11T07:30', toAddress: 'Dokki' });
  await saveCommute(driver, { label: 'Morning run' }, ['Flat', 'Office']);
  const page = await open(driver);
  for (const word of [
    'Dokki',
    'completed',
    'Morning run',
    '["places"',
    '["vehicles"',
  ]) {
    await expect
      .poll(async () => (await storageOf(page)).replaceAll('\\', ''))
      .toContain(word);
  }

  // A phone has the app's own files installed; only they are let through.
  await page.route('**/app/**', async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
  await page.reload();
  await tab(page, 'My Trips').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(byTestId(page, 'trip-card')).toContainText('Dokki');
  await tab(page, 'Past').click();
  await expect(byTestId(page, 'trip-card')).toContainText('Completed');
  await tab(page, 'Active').click();
  await expect(text(page, 'No trip under way')).toBeVisible();
  await tab(page, 'Saved').click();
  await expect(text(page, /Office/).first()).toBeVisible();
  await tab(page, 'Settings').click();
  await button(page, 'Vehicles').click();
  await expect(text(page, /Elantra/)).toBeVisible();

  await driver.publish({ departAt: '2027-01-12T07:30', toAddress: 'Zamalek' });
  await page.context().setOffline(false);
  await button(page, 'Back').click();
  await tab(page, 'My Trips').click();
  await tab(page, 'Upcoming').click();
  await expect(text(page, 'Zamalek')).toBeVisible();
});

test('nothing of one account shows to the next on the same phone', async ({
  server,
  open,
}) => {
  const { rider, start } = await bookedTrip(server);
  await start();
  const next = await signUp(server, { displayName: 'Nour' });
  const page = await open(rider);
  await expect.poll(() => storageOf(page)).toContain('trip_started');

  await tab(page, 'Settings').click();
  await button(page, /^Sign out/).click();
  await button(sheet(page), 'Sign out').click();
  await field(page, 'Mobile number').fill(next.phone);
  await expect.poll(() => storageOf(page)).not.toMatch(/Karim|Mona|Maadi/);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');

  await button(page, 'Notifications').click();
  await expect(text(page, 'Nothing new')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'My Trips').click();
  await tab(page, 'Active').click();
  await expect(text(page, 'No trip under way')).toBeVisible();
  expect(await storageOf(page)).not.toMatch(/Karim|Mona|Maadi/);
});
