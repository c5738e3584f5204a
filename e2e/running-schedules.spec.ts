import {
  button,
  byTestId,
  CAR,
  expect,
  field,
  sheet,
  signUp,
  test,
  text,
  toast,
} from './support/app.ts';
import {
  confirm,
  datesOf,
  day,
  jan,
  noticesFrom,
  openAsDriver,
  openSchedule,
  publishCommute,
  toggle,
  topUpAt,
} from './support/commutes.ts';

const WITH_RETURN = { returnTime: '17:00' };
const lastNotice = async (person) => (await person.notices())[0];

test('from Home, tomorrow is skipped both ways in two taps, booked or not', async ({
  open,
  server,
}) => {
  const { driver, rider, tripOn, back } = await publishCommute(
    server,
    WITH_RETURN,
  );
  await driver.seat(rider, await tripOn('2027-01-11'));
  const page = await openAsDriver(open, driver);

  await button(page, 'Skip tomorrow').click();
  await expect(sheet(page).getByTestId('affected-trip')).toHaveText([
    /Tomorrow, 7:00\sAM.*Mona/,
  ]);
  await confirm(page, 'Skip and tell riders');
  expect([await tripOn('2027-01-11'), await back.tripOn('2027-01-11')]).toEqual(
    [undefined, undefined],
  );
  expect(await lastNotice(rider)).toMatchObject({ kind: 'trip_cancelled' });

  await button(page, 'Skip Tue 12 Jan').click();
  await confirm(page, 'Skip');
  expect(await tripOn('2027-01-12')).toBeUndefined();
});

test('on the calendar a day is skipped, restored, and changed alone', async ({
  open,
  server,
}) => {
  const { driver, rider, tripOn, back, path } = await publishCommute(
    server,
    WITH_RETURN,
  );
  await driver.seat(rider, await tripOn('2027-01-11'));
  const page = await openAsDriver(open, driver);
  await openSchedule(page);
  await expect(day(page, 'Mon 11 Jan')).toHaveAccessibleName(/Booked/);
  await expect(day(page, 'Thu 28 Jan')).toHaveAccessibleName(
    /Beyond 14 days, Holiday/,
  );

  await day(page, 'Tue 12 Jan').click();
  await button(sheet(page), 'Skip this day').click();
  await toggle(sheet(page), 'The return too').click();
  await confirm(page, 'Skip');
  await expect(day(page, 'Tue 12 Jan')).toHaveAccessibleName(/Skipped/);
  expect(await back.tripOn('2027-01-12')).toBeDefined();
  await day(page, 'Tue 12 Jan').click();
  await confirm(page, 'Restore this day');
  await expect(day(page, 'Tue 12 Jan')).toHaveAccessibleName(/No riders yet/);

  await day(page, 'Wed 13 Jan').click();
  await text(sheet(page), 'Change this trip only').click();
  await field(page, 'Departure time').fill('09:00');
  await button(page, 'Save changes').click();
  await expect(day(page, 'Wed 13 Jan')).toHaveAccessibleName(/Changed/);
  expect((await tripOn('2027-01-13')).localTime).toBe('09:00');
  await day(page, 'Wed 13 Jan').click();
  await confirm(page, 'Match the schedule again');
  expect((await tripOn('2027-01-13')).localTime).toBe('07:00');

  await day(page, 'Tue 26 Jan').click();
  await field(page, 'Time on this day').fill('10:00');
  await confirm(page, 'Save');
  await expect(day(page, 'Tue 26 Jan')).toHaveAccessibleName(/Changed/);
  expect((await driver.ok.get(path)).overrides).toEqual([
    { from: '2027-01-26', to: '2027-01-26', departTime: '10:00' },
  ]);
});

test('leave names its riders, even one who books meanwhile, and a holiday is one tap', async ({
  open,
  server,
}) => {
  const { driver, rider, trips, tripOn, back } = await publishCommute(
    server,
    WITH_RETURN,
  );
  await driver.seat(rider, await tripOn('2027-01-11'));
  await driver.seat(rider, await tripOn('2027-01-18'));
  const page = await openAsDriver(open, driver);
  await openSchedule(page);

  await button(byTestId(page, 'holiday').first(), /^Skip/).click();
  await expect(day(page, 'Thu 28 Jan')).toHaveAccessibleName(
    /Skipped, Holiday/,
  );
  expect((await driver.ok.get(back.path)).skips).toEqual([
    { from: '2027-01-28', to: '2027-01-28' },
  ]);

  await button(page, 'Take days off').click();
  await day(page, 'Sun 17 Jan').click();
  await button(page, 'Next month').click();
  await day(page, 'Thu 4 Feb').click();
  const affected = sheet(page).getByTestId('affected-trip');
  await expect(affected).toHaveText([/Mon 18\sJan.*Mona/]);

  const late = await signUp(server, { displayName: 'Salma' });
  await page.route(
    '**/skips',
    async (route) => {
      await driver.seat(late, await back.tripOn('2027-01-19'));
      await route.continue();
    },
    { times: 1 },
  );
  await button(sheet(page), 'Skip and tell riders').click();
  await expect(affected).toHaveText([/Tue 19\sJan.*Salma/]);
  expect(await back.tripOn('2027-01-19')).toMatchObject({ seatsTaken: 1 });
  await confirm(page, 'Skip and tell riders');
  for (const left of [await trips(), await back.trips()])
    expect(datesOf(left)).toEqual(jan(10, 11, 12, 13, 14));
  for (const person of [rider, late])
    expect(await lastNotice(person)).toMatchObject({ kind: 'trip_cancelled' });

  await day(page, 'Mon 1 Feb').click();
  await confirm(page, 'Restore Sun 17 Jan – Thu 4 Feb');
  expect(await trips()).toHaveLength(10);
});

test('an edit shows what will happen, and moves or cancels only the booked trips that are ticked', async ({
  open,
  server,
}) => {
  const { driver, rider, trips, tripOn } = await publishCommute(server);
  for (const date of jan(11, 12, 14))
    await driver.seat(rider, await tripOn(date));
  const page = await openAsDriver(open, driver);
  await openSchedule(page);
  await button(page, 'Edit schedule').click();
  await field(page, 'Departure time').fill('08:00');
  for (const name of ['Thu', 'Sat'])
    await page.getByRole('checkbox', { name }).click();

  await field(page, 'Seats to offer').fill('5');
  await button(page, 'Review changes').click();
  await expect(toast(page)).toContainText('Check the marked fields.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(text(page, 'This car’s seats number only 4.')).toBeVisible();
  await field(page, 'Seats to offer').fill('3');
  await button(page, 'Review changes').click();
  await expect(sheet(page)).toContainText(
    /6 trips will change.*2 trips will be added.*1 trip will be cancelled/,
  );
  expect((await tripOn('2027-01-13')).localTime).toBe('07:00');

  const kept = sheet(page).getByRole('checkbox');
  await expect(kept).toHaveText([
    /Mona.*Move to 8:00/,
    /Move to 8:00/,
    /Cancel the trip/,
  ]);
  const times = async () =>
    Object.fromEntries(
      (await trips()).map((trip) => [trip.localDate.slice(8), trip.localTime]),
    );
  await kept.nth(1).click();
  await confirm(page, 'Save and tell riders');
  expect(await times()).toMatchObject({
    11: '08:00',
    12: '07:00',
    13: '08:00',
  });
  expect(await tripOn('2027-01-14')).toBeUndefined();
  expect((await rider.notices()).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['trip_changed', 'trip_cancelled']),
  );

  await text(page, 'Different times').click();
  await button(page, 'Choose dates').click();
  await field(page, 'First day').fill('2027-01-18');
  await field(page, 'Last day').fill('2027-01-19');
  await field(page, 'Time on these dates').fill('10:00');
  await button(page, 'Review changes').click();
  await expect(kept).not.toBeChecked();
  await confirm(page, 'Save changes');
  expect(await times()).toMatchObject({
    12: '07:00',
    17: '08:00',
    18: '10:00',
    19: '10:00',
    20: '08:00',
  });

  await expect(text(page, '1 booked trip doesn’t match')).toBeVisible();
  await button(page, 'Review').click();
  await confirm(page, 'Change and tell riders');
  expect(await times()).toMatchObject({ 12: '08:00' });
});

test('with a regular every trip is booked, and an edit moves them all in one piece of news', async ({
  open,
  server,
}) => {
  const { driver, rider, trips, seatWeekly } = await publishCommute(server);
  await seatWeekly(rider);
  const page = await openAsDriver(open, driver);
  await openSchedule(page);
  await button(page, 'Edit schedule').click();
  await field(page, 'Departure time').fill('07:15');
  await field(page, 'Total fuel cost (EGP)').fill('150');
  await button(page, 'Review changes').click();
  await expect(sheet(page)).toContainText(
    /until they agree to the change: Mona.*10 trips will change.*Mona.*Sun 10\sJan – Thu 21\sJan/,
  );
  await expect(sheet(page)).not.toContainText('Update the cost');
  expect(
    await noticesFrom(rider, () => confirm(page, 'Save and tell riders')),
  ).toMatchObject([
    {
      kind: 'standing_seat_needs_confirming',
      changes: ['time'],
      localTime: '07:15',
    },
  ]);
  expect(await trips()).toMatchObject(
    Array(10).fill({ localTime: '07:15', fuelCost: 120, seatsTaken: 1 }),
  );
});

test('a schedule gains a return and a new car, is paused and resumed, and is deleted', async ({
  open,
  server,
}) => {
  const { driver, rider, trips, tripOn } = await publishCommute(server);
  await driver.seat(rider, await tripOn('2027-01-12'));
  await driver.ok.post('/vehicles', {
    ...CAR,
    model: 'Tucson',
    plateDigits: '987',
  });
  const upcoming = async () =>
    (
      await driver.ok.get('/trips', { scope: 'upcoming', limit: 100 })
    ).items.filter(({ status }) => status === 'scheduled');
  const page = await openAsDriver(open, driver);
  await openSchedule(page);

  await text(page, 'Add the return trip').click();
  await confirm(page, 'Publish schedule');
  await text(page, 'Replace the car').click();
  await page.getByRole('radio', { name: 'Tucson' }).click();
  await button(page, 'Replace on all future trips').click();
  await expect(toast(page)).toContainText('now use Hyundai Tucson');
  expect((await upcoming()).map(({ vehicle }) => vehicle.model)).toEqual(
    Array(20).fill('Tucson'),
  );
  expect(await lastNotice(rider)).toMatchObject({
    plate: { plateDigits: '987' },
  });

  await text(page, /^Pause$/).click();
  await expect(sheet(page)).toContainText(
    /19 trips with no riders.*Tue 12\sJan.*Mona/,
  );
  await confirm(page, 'Pause and tell riders');
  expect(await upcoming()).toEqual([]);
  expect(await lastNotice(rider)).toMatchObject({ kind: 'trip_cancelled' });
  await expect(day(page, 'Tue 12 Jan')).toHaveAccessibleName(/Paused/);
  await button(page, 'Resume both ways').click();
  await expect(day(page, 'Tue 12 Jan')).toHaveAccessibleName(/No riders yet/);
  expect(await upcoming()).toHaveLength(20);

  await driver.seat(rider, (await trips())[3]);
  await text(page, /^Pause$/).click();
  await confirm(page, 'Still drive the booked trips');
  expect(datesOf(await upcoming())).toEqual(jan(13));

  await text(page, 'Delete schedule').click();
  await confirm(page, 'Delete and tell riders');
  await expect(text(page, 'No schedules yet')).toBeVisible();
  expect(await upcoming()).toEqual([]);
});

test('the reminder extends both legs in one tap', async ({ open, server }) => {
  const { driver } = await publishCommute(server, {
    ...WITH_RETURN,
    endDate: '2027-01-21',
  });
  await topUpAt(server, '2027-01-14T06:00');
  const page = await openAsDriver(open, driver);
  await button(page, /^(Inbox|Notifications)/).click();
  await button(page, 'Extend to Thu 22 Apr').first().click();
  await expect(toast(page)).toContainText('until Thu 22 Apr');
  const { items } = await driver.ok.get('/schedules');
  expect(items.map(({ endDate }) => endDate)).toEqual([
    '2027-04-22',
    '2027-04-22',
  ]);
  await expect(button(page, /^Extend/)).toHaveCount(0);
});
