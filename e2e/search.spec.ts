import { routeBetween } from '@carpool/common';
import { northOf, saveCommute } from '../backend/test/support/places.ts';
import {
  button,
  byTestId,
  expect,
  field,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
} from './support/app.ts';
import {
  dragBy,
  drawnMap,
  longPress,
  marker,
  positionOf,
} from './support/map.ts';
import { pickPlace, placeField } from './support/places.ts';

test('acceptance 4: a search within 2 km of both ends finds the trip, with the driver’s gender', async ({
  server,
  open,
}) => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const [from, to] = await Promise.all(
    ['المعادي', 'القرية الذكية'].map(
      async (q) => (await driver.ok.get('/geo/search', { q })).items[0],
    ),
  );
  const departAt = '2027-01-11T07:30';
  await driver.publish({
    ...routeBetween(northOf(from, 1900), northOf(to, -1900)),
    departAt,
  });
  await driver.publish({ ...routeBetween(northOf(from, 2100), to), departAt });
  const page = await open(rider);

  await tab(page, 'Find a ride').click();
  await pickPlace(page, 'From', 'المعادي', 'Maadi');
  await pickPlace(page, 'To', 'القرية الذكية', 'Smart Village');
  await expect(text(page, 'No rides on this route yet')).toBeVisible();
  await button(page, /^First ride: Tomorrow, 7:30/).click();
  await expect(byTestId(page, 'trip-card')).toHaveText([
    /Tomorrow, 7:30.AM.*60.EGP.*Karim.*Male.*3 free seats/,
  ]);

  await button(page, '± 30 min').click();
  await field(page, 'Date').fill('2027-01-11');
  await field(page, 'Time').fill('07:50');
  await page.getByRole('radio', { name: '± 15 min' }).click();
  await button(page, 'Done').click();
  await button(page, 'Look 2 hours either side').click();
  await expect(byTestId(page, 'trip-card')).toHaveCount(1);
  await button(page, 'Swap start and destination').click();
  await expect(placeField(page, 'From')).toContainText('Smart Village');
  await expect(text(page, 'No rides on this route yet')).toBeVisible();
});

test('long presses set both ends, and a pin can be dragged', async ({
  server,
  open,
}) => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const page = await open(rider);
  // The device's clock is days off until the server's answer comes.
  const clockAsked = Promise.withResolvers();
  await page.route('**/clock', clockAsked.resolve, { times: 1 });
  await page.evaluate(() => localStorage.removeItem('clock'));
  await page.reload();
  await button(page, 'From → To').click();
  await (await clockAsked.promise).continue();
  await expect(button(page, /^Today, 6:30/)).toBeVisible();
  // On a slow connection the second press comes before the first has its address.
  const lookUpAsked = Promise.withResolvers();
  await page.route('**/geo/reverse*', lookUpAsked.resolve, { times: 1 });
  await longPress(page, { x: 200, y: 400 });
  const from = { ...(await positionOf(marker(page, 'from'))), address: 'Here' };
  await longPress(page, { x: 280, y: 150 });
  await expect(placeField(page, 'To')).not.toContainText('Where to?');
  await (await lookUpAsked.promise).continue();
  await expect(text(page, 'No rides on this route yet')).toBeVisible();
  const to = { ...(await positionOf(marker(page, 'to'))), address: 'There' };

  await driver.publish({
    ...routeBetween(from, to),
    departAt: '2027-01-10T07:30',
  });
  await button(page, '± 30 min').click();
  await page.getByRole('radio', { name: '± 2 h' }).click();
  await button(page, 'Done').click();
  await expect(byTestId(page, 'trip-card')).toHaveCount(1);
  await drawnMap(page);
  await dragBy(marker(page, 'to'), 80, 0);
  await expect(text(page, 'No rides on this route yet')).toBeVisible();
});

test('a rider keeps to her circles, and can widen one search', async ({
  server,
  open,
}) => {
  const me = await signUp(server);
  const colleague = await signUpDriver(server, { displayName: 'Dina' });
  const stranger = await signUpDriver(server, { displayName: 'Omar' });
  await saveCommute(me);
  await stranger.publish();
  const page = await open(me);
  const [tile, cards] = ['route-tile', 'trip-card'].map((id) =>
    byTestId(page, id),
  );
  const setting = page.getByRole('switch', {
    name: 'Only rides from my circles',
  });
  const chip = page.getByRole('checkbox', { name: 'My circles only' });
  await expect(tile).toContainText('1 ride');
  await tab(page, 'Settings').click();
  await expect(text(page, 'Share my phone number')).toBeVisible();
  await expect(setting).toHaveCount(0);

  const { inviteCode } = await colleague.ok.post('/circles', {
    name: 'Office',
  });
  await me.ok.post('/circles/join', { inviteCode });
  await page.reload();
  await tab(page, 'Settings').click();
  await setting.click();
  await expect(setting).toBeChecked();
  await tab(page, 'Home').click();
  await expect(tile).toContainText('No rides yet');

  await tile.click();
  await expect(text(page, 'No rides from your circles yet')).toBeVisible();
  await button(page, 'Alert me to new rides').click();
  await expect(text(page, 'You will get a notice')).toBeVisible();
  await button(page, 'Show all drivers this time').click();
  await expect(cards).toHaveText([/Omar/]);
  await expect(chip).not.toBeChecked();
  await button(page, 'Back').click();

  await colleague.publish();
  await expect(tile).toContainText('1 ride');
  await tile.click();
  await expect(cards).toHaveText([/Dina/]);
  await chip.click();
  await expect(cards).toHaveCount(2);
});
