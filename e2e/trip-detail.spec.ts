import {
  button,
  byTestId,
  expect,
  field,
  MAADI,
  sheet,
  signUp,
  signUpDriver,
  test,
  text,
  toast,
} from './support/app.ts';
import { pickPlace } from './support/places.ts';
import {
  askInTurn,
  JUST_BEFORE,
  openFoundTrip,
  openMyTrip,
  openRequests,
  requestCard,
  signUpRiders,
} from './support/requests.ts';

const myRequest = (page) => byTestId(page, 'my-request');

test('acceptance 5: a request is accepted, and the share drops to 60 EGP with no refresh', async ({
  server,
  open,
}) => {
  server.clock.set(JUST_BEFORE);
  const driver = await signUpDriver(server, { sharePhone: true });
  const trip = await driver.publish({ notes: 'No smoking' });
  await server.sql('update app_user set trips_completed = 12 where id = $1', [
    driver.id,
  ]);
  const [driving, riding] = await Promise.all([
    open(driver, { role: 'driver' }),
    open(await signUp(server)),
  ]);
  await openRequests(driving);
  await expect(text(driving, 'No requests waiting')).toBeVisible();

  await openFoundTrip(riding);
  await expect(byTestId(riding, 'trip-overview')).toContainText(
    /7:30.*Maadi.*Smart Village.*3 free seats.*No smoking/,
  );
  await expect(byTestId(riding, 'driver-card')).toContainText(
    /Karim.*12Trips.*Male.*Hyundai Elantra.*Silver.*ب ط ص.*1234/,
  );
  await expect(button(riding, 'Call Karim')).toHaveCount(0);
  await button(riding, 'Request seat').click();
  await expect(sheet(riding).getByRole('radio')).toHaveCount(3);
  await field(riding, 'Note for the driver (optional)').fill(
    'By the metro gate',
  );
  // The reply alone must show it, however long the trip takes to reload.
  await riding.route(`**/trips/${trip.id}`, () => undefined);
  await button(riding, 'Send request').click();
  await expect(myRequest(riding)).toContainText(
    /Waiting.*You: .?By the metro gate/,
  );
  await riding.unroute(`**/trips/${trip.id}`);

  await expect(driving.getByRole('tab', { name: 'Requests' })).toContainText(
    '1',
  );
  await expect(requestCard(driving, 'Mona')).toContainText(
    /Female.*1 seat.*Share becomes 60\sEGP.*By the metro gate/,
  );
  await button(driving, 'Accept Mona').click();

  await expect(myRequest(riding)).toContainText('Accepted');
  await expect(byTestId(riding, 'share')).toHaveText('60 EGP');
  await expect(byTestId(riding, 'trip-overview')).toContainText(
    '1 of 3 seats taken',
  );
  await expect(button(riding, 'Call Karim')).toBeVisible();
  await expect(text(driving, 'No requests waiting')).toBeVisible();
  await openMyTrip(driving);
  await expect(byTestId(driving, 'share')).toHaveText('60 EGP');
  expect(await driver.ok.get(`/trips/${trip.id}`)).toMatchObject({
    seatsTaken: 1,
    costShare: 60,
  });
});

test('acceptance 6: the last seat fills the trip and the other request expires, until a seat frees up', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const [mona, salma, nour] = await signUpRiders(server, 3);
  const trip = await driver.publish();
  const booked = await driver.seat(nour, trip, { seats: 2 });
  const asked = {
    note: 'One bag',
    pickup: { ...MAADI, lat: 29.965, address: 'Road 9' },
  };
  await askInTurn(server, [mona, salma], trip, asked);
  const [driving, riding] = await Promise.all([
    open(driver, { role: 'driver' }),
    open(salma),
  ]);
  await openMyTrip(riding);
  await openRequests(driving);

  await button(driving, 'Accept Mona').click();
  await expect(sheet(driving)).toContainText(
    '1 waiting request will expire: Salma.',
  );
  await button(driving, 'Accept anyway').click();
  await expect(myRequest(riding)).toContainText('Expired · the trip filled up');
  await expect(byTestId(riding, 'trip-overview')).toContainText('Full');
  await driving.getByRole('tab', { name: 'History' }).click();
  await expect(requestCard(driving, 'Salma')).toContainText('Expired');
  await expect(byTestId(driving, 'request-group')).toContainText('Full');

  server.clock.advance(1);
  await nour.ok.post(`/requests/${booked.id}/cancel`);
  await expect(myRequest(riding)).toContainText('A seat is free again.');
  await button(riding, 'Ask again').click();
  await expect(myRequest(riding)).toContainText('Waiting');
  expect((await salma.ok.get(`/trips/${trip.id}`)).myRequest).toMatchObject(
    asked,
  );
});

test('a request that comes too late shows why and refreshes the trip, and keeps what was typed', async ({
  server,
  open,
}) => {
  server.clock.set(JUST_BEFORE);
  const driver = await signUpDriver(server);
  const [mona, salma] = await signUpRiders(server, 2);
  const trip = await driver.publish({ fromLat: MAADI.lat + 0.012 });
  const page = await open(mona);
  await openFoundTrip(page);
  await button(page, 'Request seat').click();
  await sheet(page).getByRole('radio', { name: '3' }).click();
  await expect(sheet(page)).toContainText('You would pay 90 EGP');
  await field(page, 'Note for the driver (optional)').fill('Two children');

  await pickPlace(page, 'Pickup point', 'Heliopolis');
  await button(page, 'Send request').click();
  await expect(text(page, 'Choose a pickup within 2 km')).toBeVisible();
  await pickPlace(page, 'Pickup point', 'Maadi');
  await driver.seat(salma, trip, { seats: 2 });
  await button(page, 'Send request').click();
  await expect(toast(page)).toContainText(
    'Not enough seats are free. Left: 1.',
  );
  await expect(byTestId(page, 'trip-overview')).toContainText('1 free seat');

  await button(page, 'Request seat').click();
  await button(page, 'Send request').click();
  await expect(myRequest(page)).toContainText(
    /Waiting.*1 seat.*Maadi.*km from the start/,
  );
  expect((await mona.ok.get(`/trips/${trip.id}`)).myRequest.note).toBe(
    'Two children',
  );
});

test('a rider gives up a seat, then the driver edits the trip and calls it off', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const [mona, salma] = await signUpRiders(server, 2);
  const trip = await driver.publish();
  for (const rider of [mona, salma]) await driver.seat(rider, trip);
  const [driving, riding] = await Promise.all([
    open(driver, { role: 'driver' }),
    open(mona),
  ]);
  await openMyTrip(driving);
  await openMyTrip(riding);
  await expect(byTestId(riding, 'riders-card')).toContainText('Salma');
  await expect(byTestId(driving, 'riders-card')).toContainText('Mona');

  await button(riding, 'Cancel my seat').click();
  await button(sheet(riding), 'Cancel my seat').click();
  await expect(myRequest(riding)).toContainText('Request cancelled · by you');
  await expect(byTestId(driving, 'riders-card')).not.toContainText('Mona');
  await expect(byTestId(driving, 'share')).toHaveText('60 EGP');

  server.clock.advance(1);
  await button(riding, 'Ask again').click();
  await expect(text(driving, '1 request waiting')).toBeVisible();
  await button(driving, 'Edit trip').click();
  await text(driving, 'Notes and who can join').click();
  await field(driving, 'Notes for riders').fill('Meet at gate 2');
  await button(driving, 'Save changes').click();
  await expect(text(riding, 'Meet at gate 2')).toBeVisible();

  await button(driving, 'Cancel trip').click();
  await expect(sheet(driving)).toContainText('Its riders lose their seats');
  await button(sheet(driving), 'Cancel trip').click();
  await expect(text(riding, 'The driver cancelled this trip.')).toBeVisible();
  await expect(button(riding, 'Ask again')).toHaveCount(0);

  await (await signUpDriver(server, { displayName: 'Hany' })).publish();
  await button(riding, 'Find another ride').click();
  await expect(byTestId(riding, 'trip-card')).toHaveText([/Hany/]);
});
