import { distanceM, startOf } from '@carpool/common';
import {
  northOf,
  saveCommute,
  savePlace,
} from '../backend/test/support/places.ts';
import {
  button,
  byTestId,
  expect,
  field,
  MAADI,
  sheet,
  signUp,
  signUpDriver,
  SMART_VILLAGE,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import { marker } from './support/map.ts';
import { picker, pickPlace, placeField } from './support/places.ts';

const routesOf = async (person) => (await person.ok.get('/routes')).items;

test('a route is saved from two places, shown, reversed and deleted', async ({
  server,
  open,
}) => {
  const me = await signUp(server);
  const home = await savePlace(me, { ...MAADI, label: 'Home', kind: 'home' });
  const work = await savePlace(me, {
    ...SMART_VILLAGE,
    label: 'Work',
    kind: 'work',
  });
  const page = await open(me);

  await button(page, 'Add a route').click();
  await field(page, 'Usual time').fill('08:15');
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await pickPlace(page, 'To', 'Home');
  await button(page, 'Save route').click();
  await expect(
    text(page, 'Choose a destination away from the start.'),
  ).toBeVisible();
  await pickPlace(page, 'To', 'Work');
  await button(page, 'Save route').click();
  await expect(byTestId(page, 'route-tile')).toContainText(
    /Home → Work.*Today.*8:15.*No rides yet/,
  );
  expect(await routesOf(me)).toMatchObject([
    { from: home, to: work, weekdays: [0, 1, 2, 3], alert: true },
  ]);

  await button(page, 'Manage').click();
  await byTestId(page, 'route-card').click();
  await expect(marker(page, 'to')).toBeVisible();
  await expect(text(page, /^2\d(\.\d)? km in a straight line$/)).toBeVisible();
  await expect(text(page, /^About \d/)).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();

  await button(page, 'Reverse').click();
  await button(page, 'Save route').click();
  await expect(
    page.getByRole('heading', { name: 'Work → Home' }),
  ).toBeVisible();
  await button(page, 'Save the way back').click();
  await button(page, 'Save route').click();
  await expect(toast(page)).toContainText('Home → Work saved');
  expect(await routesOf(me)).toMatchObject([
    { from: work, to: home, alert: false },
    { from: home, to: work, usualTime: '17:00' },
  ]);

  await button(page, /^The way back/).click();
  await button(page, /^To Work/).click();
  await field(page, 'Name').fill('Office');
  await button(page, 'Save place').click();
  await expect(
    page.getByRole('heading', { name: 'Home → Office' }),
  ).toBeVisible();
  await button(page, 'Delete route').click();
  await button(sheet(page), 'Delete').click();
  await expect(byTestId(page, 'route-card')).toHaveText([/Office → Home/]);
});

test('an empty search is saved with an alert, whose notice opens the ride', async ({
  server,
  open,
}) => {
  const [me, driver] = [await signUp(server), await signUpDriver(server)];
  await savePlace(me, { ...MAADI, label: 'Home', kind: 'home' });
  await savePlace(me, { ...SMART_VILLAGE, label: 'Work', kind: 'work' });
  const page = await open(me);

  await button(page, 'Work').click();
  await expect(text(page, 'No rides on this route yet')).toBeVisible();
  await button(page, 'Save this route').click();
  await expect(page.getByRole('switch', { name: /Alert me/ })).toBeChecked();
  await field(page, 'Usual time').fill('07:30');
  await button(page, 'Save route').click();
  await expect(button(page, 'Saved as Home → Work')).toBeVisible();
  await button(page, 'Back').click();

  await driver.publish({ notes: 'No smoking' });
  await expect(byTestId(page, 'route-tile')).toContainText('1 ride');
  await button(page, /^Notifications/).click();
  await page.getByRole('button', { name: /Maadi/ }).click();
  await expect(text(page, 'No smoking')).toBeVisible();
});

test('from Home, a saved route’s rides are 1 tap away and a seat request 4', async ({
  server,
  open,
}) => {
  const [me, driver] = [await signUp(server), await signUpDriver(server)];
  await saveCommute(me, { weekdays: [1] });
  const trip = await driver.publish({ departAt: '2027-01-11T07:30' });
  await driver.publish({ departAt: '2027-01-11T07:50' });
  const page = await open(me);
  await expect(byTestId(page, 'route-tile')).toContainText(
    /Tomorrow.*7:30.*2 rides/,
  );

  await byTestId(page, 'route-tile').click();
  await expect(byTestId(page, 'trip-card')).toHaveCount(2);
  await expect(byTestId(page, 'trip-card').first()).toBeInViewport({
    ratio: 1,
  });
  await byTestId(page, 'trip-card').first().click();
  await button(page, 'Request seat').click();
  await button(sheet(page), 'Send request').click();
  await expect
    .poll(async () => (await driver.ok.get('/requests')).items)
    .toMatchObject([
      { tripId: trip.id, passengerId: me.id, status: 'pending' },
    ]);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(byTestId(page, 'route-tile')).toContainText('Requested');
  const [request] = (await driver.ok.get('/requests')).items;
  await driver.ok.post(`/requests/${request.id}/accept`);
  await expect(byTestId(page, 'route-tile')).toContainText('Booked');
});

test('a route is saved from a trip', async ({ server, open }) => {
  const [me, driver] = [await signUp(server), await signUpDriver(server)];
  await me.ask(await driver.publish({ departAt: '2027-01-10T09:10' }));
  const page = await open(me);
  await byTestId(page, 'trip-card').click();
  await button(page, 'Save this route').click();
  await button(page, 'Save route').click();
  await expect(button(page, 'Saved as Maadi → Smart Village')).toBeVisible();
  expect(await routesOf(me)).toMatchObject([
    { from: MAADI, to: SMART_VILLAGE, usualTime: '09:10' },
  ]);

  // Her own door need not be the driver's start.
  const [{ fromPlaceId }] = await routesOf(me);
  await me.ok.patch(`/places/${fromPlaceId}`, northOf(MAADI, 500));
  await page.reload();
  await byTestId(page, 'trip-card').click();
  await expect(button(page, /^Saved as/)).toBeVisible();
});

test('a driver’s tile fills a schedule, and the start is moved away from Home', async ({
  server,
  open,
}) => {
  const me = await signUpDriver(server);
  const { home } = await saveCommute(me, {
    usualTime: '08:15',
    weekdays: [0, 2],
  });
  await me.ok.patch(`/places/${home.id}`, { address: 'Villa 12, Road 9' });
  const page = await open(me, { role: 'driver' });

  await byTestId(page, 'route-tile').click();
  await expect(placeField(page, 'From')).toContainText('Home');
  await expect(text(page, 'This trip starts at your home')).toBeVisible();
  await button(page, 'Adjust').click();
  await expect(marker(page, 'pin')).toBeVisible();
  await button(picker(page), 'Back').click();
  await button(page, 'Start from there').click();
  await expect(text(page, 'This trip starts at your home')).toHaveCount(0);
  await field(page, 'Total fuel cost (EGP)').fill('120');
  await button(page, /^Publish/).click();

  const schedules = async () => (await me.ok.get('/schedules')).items;
  await expect
    .poll(schedules)
    .toMatchObject([
      { departTime: '08:15', weekdays: [0, 2], toAddress: 'Smart Village' },
    ]);
  const start = startOf((await schedules())[0]);
  expect(distanceM(start, home)).toBeGreaterThan(150);
  expect(distanceM(start, home)).toBeLessThan(700);
  expect(start.address).not.toContain('Villa');

  await page.reload();
  await byTestId(page, 'route-tile').filter({ hasText: 'Published' }).click();
  await expect(text(page, 'January 2027')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Start trip')).toHaveCount(0);
  server.clock.set('2027-01-10T07:46');
  await page.reload();
  await expect(button(page, 'Start trip')).toBeEnabled();
});

test('a second ride on a route is offered the meeting point of the first', async ({
  server,
  open,
}) => {
  const me = await signUpDriver(server);
  const { home } = await saveCommute(me, { usualTime: '08:15', weekdays: [0] });
  await me.publish({
    fromLat: northOf(home, 900).lat,
    fromAddress: 'The kiosk',
    departAt: '2027-01-12T11:00',
  });
  const page = await open(me, { role: 'driver' });
  await byTestId(page, 'route-tile').click();
  await button(page, 'Start from there').click();
  await expect(placeField(page, 'From')).toContainText('The kiosk');
});

test('the role switch changes the tabs, and a driver reaches Saved and Settings from Home', async ({
  server,
  open,
}) => {
  const page = await open(await signUp(server));
  const tabs = page.getByRole('tab');
  await expect(tabs).toContainText(['Home', 'My Trips', 'Saved', 'Settings']);
  await expect(tab(page, 'Find a ride')).toBeVisible();
  await page.getByRole('radio', { name: 'Driver' }).click();
  await expect(tabs).toContainText([
    'Home',
    'My Trips',
    'Requests',
    'Schedules',
  ]);
  await expect(tab(page, 'Offer a ride')).toBeVisible();
  await expect(tabs).toHaveCount(5);
  for (const name of ['Saved', 'Settings']) {
    await button(page, name).click();
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
    await button(page, 'Back').click();
  }
});
