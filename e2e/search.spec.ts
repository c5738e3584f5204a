import { routeBetween } from '@carpool/common';
import { northOf } from '../backend/test/support/places.ts';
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
  await button(page, /^Today/).click();
  await field(page, 'Date').fill('2027-01-11');
  await field(page, 'Time').fill('07:30');
  await button(page, 'Done').click();
  await expect(byTestId(page, 'trip-card')).toHaveText([
    /Tomorrow, 7:30.AM.*60 EGP.*Karim.*Male.*3 free seats/,
  ]);

  await button(page, '± 30 min').click();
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
  await button(page, 'From → To').click();
  await longPress(page, { x: 200, y: 400 });
  await expect(placeField(page, 'From')).not.toContainText('Where from?');
  const from = { ...(await positionOf(marker(page, 'from'))), address: 'Here' };
  await longPress(page, { x: 280, y: 150 });
  await expect(text(page, 'No rides on this route yet')).toBeVisible();
  const to = { ...(await positionOf(marker(page, 'to'))), address: 'There' };

  await driver.publish({
    ...routeBetween(from, to),
    departAt: '2027-01-10T07:30',
  });
  await button(page, 'Look 2 hours either side').click();
  await expect(byTestId(page, 'trip-card')).toHaveCount(1);
  await drawnMap(page);
  await dragBy(marker(page, 'to'), 80, 0);
  await expect(text(page, 'No rides on this route yet')).toBeVisible();
});
