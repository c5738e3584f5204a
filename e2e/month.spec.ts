// One commute lived from 31 January to 14 March 2027, with the server's clock moving a day at a time.
import { meetEveryone, newsOf, watchCommute } from './month/people.ts';
import {
  ar,
  en,
  expectOnlyArabic,
  fillWeekly,
  openInbox,
  openStandingSeat,
  picture,
  reopen,
  standingDay,
} from './month/phones.ts';
import { workingDays } from './month/working-days.ts';
import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import {
  actionsOn,
  confirm,
  day,
  fillCar,
  loseReply,
  openAsDriver,
  openSchedule,
  startOffer,
  toggle,
} from './support/commutes.ts';
import { openRequests } from './support/requests.ts';

const FIRST_DAY = '2027-01-31';

test('a month of one commute: regulars, Ramadan hours, leave, a new car and Eid', async ({
  open,
  server,
}) => {
  test.setTimeout(300_000);
  server.clock.set(`${FIRST_DAY}T07:05`);
  const { karim, stranger, hoda, mona, omar, circle } =
    await meetEveryone(server);
  await stranger.publish({ departAt: `${FIRST_DAY}T07:30` });
  await watchCommute(mona);
  const hodasNews = newsOf(hoda);
  const [driving, arabic, riding] = await Promise.all([
    openAsDriver(open, karim),
    open(hoda, { language: 'ar', width: 360 }),
    open(mona),
  ]);
  const { liveUntil, logbook } = workingDays(server, karim, FIRST_DAY);

  await test.step('Karim offers his commute to his circle', async () => {
    await startOffer(driving);
    await toggle(driving, 'Repeat').click();
    await field(driving, 'Departure time').fill('07:30');
    await field(driving, 'End date').fill('2027-03-18');
    await toggle(driving, 'Add the return trip').click();
    await field(driving, 'Return time').fill('17:00');
    await field(driving, 'Total fuel cost (EGP)').fill('125');
    await button(driving, /^Notes and who can join/).click();
    await driving.getByRole('checkbox', { name: circle.name }).click();
    await button(driving, 'Publish schedule').click();
    // On the last day of a month, the calendar runs on into the next.
    await expect(byTestId(driving, 'calendar')).toContainText('Jan – Feb 2027');
    await expect(day(driving, 'Thu 11 Feb')).toHaveAccessibleName(/No riders/);
    await picture(driving, 'published');
  });

  await test.step('Hoda joins the circle, keeps to it, and asks once, though the reply is lost', async () => {
    expect(await hoda.search({ date: `${FIRST_DAY}T07:30` })).toMatchObject([
      { driver: { id: stranger.id } },
    ]);
    await tab(arabic, ar('common.tabs.Settings')).click();
    await button(arabic, ar('trust.circles.title')).click();
    await button(arabic, ar('trust.join.open')).click();
    await field(arabic, ar('trust.invite.code')).fill(
      circle.inviteCode.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
    );
    await button(arabic, ar('trust.join.find')).click();
    await button(arabic, ar('trust.join.action')).click();
    await expect(byTestId(arabic, 'member')).toHaveCount(4);
    await expectOnlyArabic(arabic, 'circle');
    await button(arabic, ar('common.back')).click();
    await expect(byTestId(arabic, 'member')).toHaveCount(0);
    await button(arabic, ar('common.back')).click();
    await toggle(arabic, ar('settings.circlesOnly.label')).click();
    await expect
      .poll(() => hoda.ok.get('/me'))
      .toMatchObject({ circlesOnly: true });
    await watchCommute(hoda);
    await reopen(arabic, server);

    await byTestId(arabic, 'route-tile').click();
    await expect(byTestId(arabic, 'trip-card')).toHaveText([
      /المعادي.*القرية الذكية.*كريم/,
    ]);
    await expectOnlyArabic(arabic, 'found');
    await byTestId(arabic, 'trip-card').click();
    await fillWeekly(arabic, ar);
    await expectOnlyArabic(arabic, 'asking');
    await loseReply(arabic, '/standing-seats');
    await button(arabic, ar('tripDetail.sheet.send')).click();
    await expect(toast(arabic)).toContainText(ar('common.unreachable'));
    const { y, height } = await toast(arabic).boundingBox();
    expect(y + height, 'the toast is clear of the form').toBeLessThan(200);
    await picture(arabic, 'lost-reply');
    await button(toast(arabic), ar('common.retry')).click();
    await expect(toast(arabic)).toContainText(ar('tripDetail.sent'));
  });

  await test.step('Mona and Omar ask too, and Karim accepts all three', async () => {
    await byTestId(riding, 'route-tile').click();
    const rides = byTestId(riding, 'trip-card');
    await expect(rides).toHaveCount(2);
    await rides.filter({ hasText: 'كريم' }).click();
    await fillWeekly(riding, en, ['Thu']);
    await button(riding, 'Send request').click();
    await expect(toast(riding)).toContainText('Request sent');
    const found = await omar.search({ date: `${FIRST_DAY}T07:30` });
    const { scheduleId } = found.find((trip) => trip.driver.id === karim.id);
    await actionsOn(karim, scheduleId).askWeekly(omar, { weekdays: [0, 2, 4] });
    await button(driving, 'Back').click();
    await openRequests(driving);
    await expect(byTestId(driving, 'regular-card')).toHaveText([
      /هدى/,
      /منى/,
      /عمر/,
    ]);
    await picture(driving, 'requests');
    for (const { user } of [hoda, mona, omar])
      await button(
        driving,
        en('requests.acceptNamed', { name: user.displayName }),
      ).click();
    await expect(byTestId(driving, 'regular-card')).toHaveCount(0);
    expect(await hodasNews()).toEqual(['standing_seat_accepted']);
  });

  await test.step('Thursday 4 February: Home offers Ramadan hours, both ways in three taps', async () => {
    await liveUntil('2027-02-04');
    await reopen(driving, server);
    const offer = button(driving, 'Set Ramadan hours');
    await expect(offer).toBeVisible();
    await picture(driving, 'ramadan-ahead');
    await offer.click();
    await button(sheet(driving), 'Review changes').click();
    await expect(sheet(driving)).toContainText(/9:00\sAM.*3:00\sPM/);
    await picture(driving, 'ramadan-booked');
    await confirm(driving, 'Save and tell riders');
    await expect(offer).toHaveCount(0);
    expect(await hodasNews()).toEqual(['schedule_changed']);
  });

  await test.step('Tuesday 9 February: Hoda reads her days with no connection, and skips one once it is back', async () => {
    await liveUntil('2027-02-09');
    await reopen(arabic, server);
    // 125 EGP among four, rounded up.
    await expect(byTestId(arabic, 'trip-card')).toHaveText([
      /النهارده،\s٩:٠٠.*٣٢\sج\.م.*المعادي.*كريم/,
    ]);
    await expectOnlyArabic(arabic, 'home');
    await openStandingSeat(arabic, ar);
    await expect(byTestId(arabic, 'standing-day').first()).toBeVisible();
    await arabic.context().setOffline(true);
    const tomorrow = standingDay(arabic, ar('common.tomorrow'));
    await expect(tomorrow).toContainText(/٩:٠٠.*٣:٠٠/);
    const skip = button(tomorrow, /^اعتذار/);
    await expect(skip).toBeDisabled();
    await expectOnlyArabic(arabic, 'seat-offline');
    await arabic.context().setOffline(false);
    await skip.click();
    await confirm(arabic, ar('standingSeats.skipDay'));
    await expect(tomorrow).not.toContainText(ar('standingSeats.day.booked'));
  });

  await test.step('Sunday 14 February: Karim books a week of leave', async () => {
    await liveUntil('2027-02-14');
    await reopen(driving, server);
    await openSchedule(driving);
    await button(driving, 'Take days off').click();
    await day(driving, 'Sun 21 Feb').click();
    await day(driving, 'Thu 25 Feb').click();
    const affected = sheet(driving).getByTestId('affected-trip');
    for (const [name, trips] of [
      ['هدى', 10],
      ['منى', 8],
      ['عمر', 3],
    ])
      await expect(affected.filter({ hasText: name })).toContainText(
        `${trips} trips`,
      );
    await picture(driving, 'leave');
    await confirm(driving, 'Skip and tell riders');

    // A stranger drives that week. Mona is told of it, and Hoda only of the leave.
    const { id } = await stranger.publish({ departAt: '2027-02-22T07:30' });
    await expect
      .poll(async () => (await mona.notices())[0])
      .toMatchObject({ kind: 'ride_alert', tripId: id });
    expect(await hodasNews()).toEqual(['trip_cancelled']);
    expect(await hoda.search({ date: '2027-02-22T07:30' })).toEqual([]);
    await reopen(riding, server);
    await openStandingSeat(riding, en);
    await expect(standingDay(riding, 'Mon 22 Feb')).toContainText('No trip');
  });

  await test.step('Sunday 28 February: a new car', async () => {
    await liveUntil('2027-02-28');
    await reopen(driving, server);
    await openSchedule(driving);
    await text(driving, 'Replace the car').click();
    await button(driving, 'Add a car').click();
    await fillCar(driving, 'سعد987');
    await button(driving, 'Save car').click();
    await button(driving, 'Replace on all future trips').click();
    await expect(toast(driving)).toContainText('now use Nissan Sunny');
    expect(await hodasNews()).toEqual(['trip_changed']);
    await reopen(arabic, server);
    const latest = (await openInbox(arabic, ar)).first();
    await expect(latest).toContainText(/س\sع\sد\s٩٨٧/);
    await expectOnlyArabic(arabic, 'notices-arabic');
  });

  await test.step('Sunday 7 March: Home asks about Eid', async () => {
    await liveUntil('2027-03-07');
    await reopen(driving, server);
    await expect(text(driving, /^Eid al-Fitr/)).toBeVisible();
    await picture(driving, 'eid-ahead');
    await button(driving, 'Skip the holiday').click();
    await expect(sheet(driving)).toContainText('6 booked trips');
    expect(await hodasNews()).toEqual([]);
    await picture(driving, 'eid');
    await confirm(driving, 'Skip and tell riders');
    expect(await hodasNews()).toEqual(['trip_cancelled']);

    await reopen(riding, server);
    const latest = (await openInbox(riding, en)).first();
    await expect(latest).toContainText(/called off.*9\sMar.*10\sMar/);
    // An English sentence stays left to right around an Arabic name.
    await expect(latest.getByText('كريم عادل')).toHaveCSS('direction', 'ltr');
    await picture(riding, 'notices-english');
  });

  await test.step('Sunday 14 March: the usual times are back, and Karim extends', async () => {
    await liveUntil('2027-03-14');
    await reopen(driving, server);
    await openInbox(driving, en);
    await button(driving, 'Extend to Thu 17 Jun').click();
    await expect(toast(driving)).toContainText('It now runs until');
    await liveUntil('2027-03-15');
    await reopen(arabic, server);
    await openStandingSeat(arabic, ar);
    await expect(standingDay(arabic, '٢٨ مارس')).toContainText(
      /٧:٣٠.*محجوز.*٥:٠٠.*محجوز/,
    );
  });

  expect(logbook()).toEqual([
    '01-31 1234 07:30×3 17:00×2',
    '02-01 1234 07:30×2 17:00×2',
    '02-02 1234 07:30×3 17:00×2',
    '02-03 1234 07:30×2 17:00×2',
    '02-04 1234 07:30×2 17:00×1',
    '02-07 1234 07:30×3 17:00×2',
    '02-08 1234 09:00×2 15:00×2',
    '02-09 1234 09:00×3 15:00×2',
    '02-10 1234 09:00×1 15:00×1',
    '02-11 1234 09:00×2 15:00×1',
    '02-14 1234 09:00×3 15:00×2',
    '02-15 1234 09:00×2 15:00×2',
    '02-16 1234 09:00×3 15:00×2',
    '02-17 1234 09:00×2 15:00×2',
    '02-18 1234 09:00×2 15:00×1',
    '02-28 987 09:00×3 15:00×2',
    '03-01 987 09:00×2 15:00×2',
    '03-02 987 09:00×3 15:00×2',
    '03-03 987 09:00×2 15:00×2',
    '03-04 987 09:00×2 15:00×1',
    '03-07 987 09:00×3 15:00×2',
    '03-08 987 09:00×2 15:00×2',
    '03-14 987 07:30×3 17:00×2',
  ]);
  const completed = [karim, hoda, mona, omar].map(
    async (person) => (await person.ok.get('/me')).tripsCompleted,
  );
  expect(await Promise.all(completed)).toEqual([46, 44, 38, 14]);
});
