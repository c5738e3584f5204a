import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  signUpDriver,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import {
  actionsOn,
  confirm,
  datesOf,
  day,
  jan,
  loseReply,
  openAsDriver,
  openSchedule,
  publishCommute,
  startOffer,
  toggle,
} from './support/commutes.ts';

const FUEL = 'Total fuel cost (EGP)';
const schedulesOf = async (driver) => (await driver.ok.get('/schedules')).items;

test('acceptance 7: Sun–Thu for three weeks gives trips on those days, for 14 days, and once after a lost reply', async ({
  open,
  server,
}) => {
  const driver = await signUpDriver(server);
  const page = await openAsDriver(open, driver);
  await startOffer(page);
  await toggle(page, 'Repeat').click();
  await field(page, FUEL).fill('120');

  const weekday = (name) => page.getByRole('checkbox', { name });
  for (const name of ['Sun', 'Mon', 'Tue', 'Wed', 'Thu'])
    await weekday(name).click();
  await button(page, 'Publish schedule').click();
  await expect(text(page, 'This is required.')).toBeVisible();
  await button(page, 'Sun–Thu').click();
  await field(page, 'End date').fill('2028-02-01');
  await button(page, 'Publish schedule').click();
  await expect(text(page, 'Choose a date within a year.')).toBeVisible();
  expect(await schedulesOf(driver)).toEqual([]);

  await field(page, 'End date').fill('2027-01-31');
  const preview = byTestId(page, 'publish-preview');
  await expect(preview).toContainText('Sun–Thu at 7:30 AM');
  await expect(preview).toContainText('10 trips will be published now');
  await expect(day(page, 'Thu 21 Jan')).toHaveAccessibleName(/No riders yet/);
  await expect(day(page, 'Fri 22 Jan')).toHaveAccessibleName('Fri 22 Jan');
  await expect(day(page, 'Sun 24 Jan')).toHaveAccessibleName(/Beyond 14 days/);

  await loseReply(page, '/schedules');
  await button(page, 'Publish schedule').click();
  await button(toast(page), 'Retry').click();
  await expect(byTestId(page, 'calendar')).toBeVisible();
  const [schedule, ...others] = await schedulesOf(driver);
  expect(others).toEqual([]);
  expect(datesOf(await actionsOn(driver, schedule.id).trips())).toEqual(
    jan(10, 11, 12, 13, 14, 17, 18, 19, 20, 21),
  );
});

test('a Sun–Thu commute with its return takes no more than 10 taps, and shows as one', async ({
  open,
  server,
}) => {
  const driver = await signUpDriver(server);
  const page = await openAsDriver(open, driver);
  await startOffer(page);

  // Four taps, and two time pickers that take three each on a phone: open, choose, confirm.
  await toggle(page, 'Repeat').click();
  await field(page, 'Departure time').fill('07:00');
  await toggle(page, 'Add the return trip').click();
  await field(page, 'Return time').fill('16:00');
  await field(page, FUEL).fill('120');
  await button(page, 'Publish schedule').click();
  await expect(byTestId(page, 'schedule-summary')).toContainText(
    'Sun–Thu at 7:00 AM',
  );

  await tab(page, 'Return').click();
  await expect(byTestId(page, 'schedule-summary')).toContainText(
    /4:00\sPM.*Smart Village.*Maadi/,
  );
  await button(page, 'Back').click();
  await tab(page, 'Schedules').click();
  const card = byTestId(page, 'schedule-card');
  await expect(card).toHaveCount(1);
  await expect(card).toContainText('Until Sun 11 Apr');
  await expect(card.getByTestId('leg')).toHaveText([
    /7:00\sAM.*Next: Today.*3 free seats/,
    /4:00\sPM/,
  ]);

  await startOffer(page);
  await expect(field(page, FUEL)).toHaveValue('120');
  await field(page, 'Departure time').fill('07:15');
  await button(page, 'Publish trip').click();
  await confirm(page, 'Open that schedule');
  await expect(byTestId(page, 'schedule-summary')).toBeVisible();
});

test('a duplicate gets an early Thursday, corrected Ramadan hours, a later start and a holiday off', async ({
  open,
  server,
}) => {
  const { driver, schedule } = await publishCommute(server, {
    notes: 'No smoking',
    returnTime: '17:00',
  });
  const page = await openAsDriver(open, driver);
  await openSchedule(page);
  await text(page, 'Duplicate').click();
  await field(page, 'Start date').fill('2027-01-17');

  await text(page, 'Different times').click();
  await button(page, 'Thu').click();
  await field(page, 'Thursday time').fill('06:30');
  await button(page, 'Ramadan hours').click();
  const [ramadan, other] = [0, 1].map((at) =>
    byTestId(page, 'time-change').nth(at),
  );
  await expect(field(ramadan, 'First day')).toHaveValue('2027-02-08');
  await field(ramadan, 'First day').fill('2027-02-09');
  await field(ramadan, 'Last day').fill('2027-03-09');

  await button(page, 'Choose dates').click();
  await field(other, 'First day').fill('2027-03-01');
  await button(page, 'Publish schedule').click();
  await expect(
    text(page, 'Two time changes cannot share a day.'),
  ).toBeVisible();
  await button(other, 'Delete').click();

  await button(byTestId(page, 'holiday').first(), /^Skip/).click();
  await text(page, 'Different times').click();
  await text(page, 'Different return times').click();
  await button(page, 'Ramadan hours').click();
  await button(page, 'Publish schedule').click();
  await expect(sheet(page)).toContainText(
    /You already drive then.*Sun 17\sJan, 7:00/,
  );
  expect(await schedulesOf(driver)).toHaveLength(2);
  await confirm(page, 'Publish anyway');
  await expect(toast(page)).toContainText('published');
  const copy = (await schedulesOf(driver)).find(
    ({ id, isReturn }) => id !== schedule.id && !isReturn,
  );
  expect(
    await driver.ok.get(`/schedules/${copy.pairedScheduleId}`),
  ).toMatchObject({
    departTime: '17:00',
    overrides: [{ from: '2027-02-08', to: '2027-03-08', departTime: '15:00' }],
  });
  expect(copy).toMatchObject({
    notes: 'No smoking',
    fuelCost: 120,
    startDate: '2027-01-17',
    weekdayTimes: { 4: '06:30' },
    overrides: [{ from: '2027-02-09', to: '2027-03-09', departTime: '09:00' }],
    skips: [{ from: '2027-01-28', to: '2027-01-28' }],
  });
  const trips = await actionsOn(driver, copy.id).trips();
  expect(trips.map(({ localTime }) => localTime)).toEqual([
    '07:00',
    '07:00',
    '07:00',
    '07:00',
    '06:30',
  ]);
});
