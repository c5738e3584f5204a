import { publishCommute } from '../backend/test/support/commutes.ts';
import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  signUp,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import {
  JUST_BEFORE,
  openFoundTrip,
  openRequests,
  signUpRiders,
} from './support/requests.ts';

const day = (page, when) =>
  byTestId(page, 'standing-day').filter({ hasText: when });

const bookedLegs = (page) =>
  byTestId(page, 'standing-leg').filter({ hasText: /Booked/ });

async function openStandingSeat(page) {
  await tab(page, 'My Trips').click();
  await button(page, /^Standing seats/).click();
}

test('one request and one accept book both legs every week; the rider skips a day and ends it', async ({
  server,
  open,
}) => {
  server.clock.set(JUST_BEFORE);
  const {
    driver,
    rider: mona,
    tripOn,
  } = await publishCommute(server, {
    departTime: '07:30',
    returnTime: '17:00',
    seats: 1,
  });
  const salma = await signUp(server, { displayName: 'Salma' });
  const [tuesday, wednesday] = [
    await tripOn('2027-01-12'),
    await tripOn('2027-01-13'),
  ];
  for (const trip of [tuesday, wednesday]) await salma.ask(trip);
  const [driving, riding] = await Promise.all([
    open(driver, { role: 'driver' }),
    open(mona),
  ]);
  await openRequests(driving);
  await openFoundTrip(riding);
  await button(riding, 'Request seat').click();
  await riding.getByRole('radio', { name: 'Every week' }).click();
  for (const name of ['Wed', 'Thu'])
    await riding.getByRole('checkbox', { name }).click();
  await riding.getByRole('switch', { name: 'Ride back too' }).click();
  await button(riding, 'Send request').click();

  await expect(tab(driving, 'Pending (3)')).toBeVisible();
  await expect(byTestId(driving, 'regular-card')).toContainText(
    /Mona.*Sun–Tue at 7:30.*Back Sun–Tue at 5:00/,
  );
  await button(driving, 'Accept Mona').click();
  await expect(sheet(driving)).toContainText(
    '1 waiting request will expire: Salma.',
  );
  await button(driving, 'Accept anyway').click();
  await expect(tab(driving, 'Pending (1)')).toBeVisible();
  await expect(byTestId(riding, 'my-request')).toContainText('Accepted');
  expect((await mona.notices()).map(({ kind }) => kind)).toEqual([
    'standing_seat_accepted',
  ]);

  await button(riding, /^Standing seat/).click();
  await expect(bookedLegs(riding)).toHaveCount(12);
  await button(riding, 'Skip Tomorrow').click();
  await button(sheet(riding), 'Skip this day').click();
  await expect(day(riding, 'Tomorrow')).toContainText(/Skipped.*Skipped/);
  await expect(bookedLegs(riding)).toHaveCount(10);
  await bookedLegs(riding).nth(2).click();
  await button(riding, 'Skip this trip').click();
  await button(sheet(riding), 'Skip this trip').click();
  await expect(byTestId(riding, 'my-request')).toContainText(
    'You skipped this trip',
  );
  await button(riding, 'Back').click();
  await expect(day(riding, 'Tue 12 Jan')).toContainText(/Skipped.*Booked/);
  await button(day(riding, 'Tomorrow'), /^Rebook/).click();
  await expect(day(riding, 'Tomorrow')).toContainText(/Booked.*Booked/);
  await button(riding, 'Take days off').click();
  await field(riding, 'First day').fill('2027-01-18');
  await field(riding, 'Last day').fill('2027-02-04');
  await button(sheet(riding), 'Skip these days').click();
  await expect(byTestId(riding, 'days-off')).toContainText(
    'Mon 18 Jan – Thu 4 Feb',
  );
  await expect(bookedLegs(riding)).toHaveCount(7);

  await button(riding, 'End standing seat').click();
  await button(sheet(riding), 'End standing seat').click();
  await expect(text(riding, 'Ended · by the rider')).toBeVisible();
  expect((await driver.ok.get('/requests', { tab: 'accepted' })).items).toEqual(
    [],
  );
});

test('a rider sees an unbooked day and confirms a new cost; the driver undoes a decline and ends a seat', async ({
  server,
  open,
}) => {
  const { driver, ...commute } = await publishCommute(server, { seats: 2 });
  const [mona, salma, nour] = await signUpRiders(server, 3);
  const inTheWay = await driver.seat(nour, await commute.tripOn('2027-01-11'), {
    seats: 2,
  });
  await commute.seatWeekly(mona, { weekdays: [0, 1] });
  const declined = await commute.askWeekly(salma);
  const [driving, riding] = await Promise.all([
    open(driver, { role: 'driver' }),
    open(mona),
  ]);

  await openStandingSeat(riding);
  await expect(day(riding, 'Tomorrow')).toContainText(/Not booked.*full/);
  await expect(button(riding, /^Ask for/)).toHaveCount(0);
  await button(riding, /^Find a ride for Tomorrow/).click();
  await expect(button(riding, /^Tomorrow, 7:00/)).toBeVisible();
  await button(riding, 'Back').click();
  await nour.ok.post(`/requests/${inTheWay.id}/cancel`);
  await commute.edit({ fuelCost: 150 });
  await expect(
    text(riding, 'Fuel cost: 120 EGP before, 150 EGP now'),
  ).toBeVisible();
  await button(riding, 'Confirm the changes').click();
  await expect(day(riding, 'Not booked')).toHaveCount(0);

  await tab(driving, 'Schedules').click();
  await byTestId(driving, 'schedule-card').click();
  await expect(byTestId(driving, 'regulars-day')).toHaveText([
    /Sun.*Mon.*1 of 2.*Mona/,
    /Tue–Thu.*Nobody/,
  ]);
  await button(driving, 'Decline Salma').click();
  await button(sheet(driving), 'Decline').click();
  await expect(byTestId(driving, 'regular-card')).toHaveCount(0);
  expect((await salma.ok.get(`/standing-seats/${declined.id}`)).status).toBe(
    'declined',
  );
  await button(toast(driving), 'Undo').click();
  await expect(byTestId(driving, 'regular-card')).toContainText('Salma');
  expect((await salma.notices()).map(({ kind }) => kind)).toEqual([
    'standing_seat_needs_confirming',
  ]);

  await byTestId(driving, 'regular').click();
  await button(driving, 'End standing seat for Mona').click();
  await sheet(driving)
    .getByRole('checkbox', { name: 'I need the seat' })
    .click();
  await button(sheet(driving), 'End standing seat').click();
  await expect(text(riding, 'Ended · by the driver')).toBeVisible();
  await expect(text(riding, 'I need the seat')).toBeVisible();
});
