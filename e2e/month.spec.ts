// One commute lived from 31 January to 14 March 2027, with the server's clock moving a day at a time.
import { circleOf } from '../backend/test/support/circles.ts';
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
  signUp,
  signUpDriver,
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
import { openFoundTrip, openRequests } from './support/requests.ts';

const FIRST_DAY = '2027-01-31';

test('a month of one commute: regulars, Ramadan hours, leave, a new car and Eid', async ({
  open,
  server,
}) => {
  test.setTimeout(300_000);
  server.clock.set(`${FIRST_DAY}T07:05`);
  const karim = await signUpDriver(
    server,
    { displayName: 'كريم عادل' },
    { make: 'هيونداي', model: 'إلنترا', colour: 'فضي' },
  );
  const hoda = await signUp(server, { displayName: 'هدى', language: 'ar' });
  const mona = await signUp(server, { displayName: 'منى' });
  const omar = await signUp(server, { displayName: 'عمر', gender: 'male' });
  const circle = await circleOf(karim, mona, omar);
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
    await field(driving, 'Total fuel cost (EGP)').fill('120');
    await button(driving, /^Notes and who can join/).click();
    await driving.getByRole('checkbox', { name: circle.name }).click();
    await button(driving, 'Publish schedule').click();
    // On the last day of a month, the calendar runs on into the next.
    await expect(byTestId(driving, 'calendar')).toContainText('Jan – Feb 2027');
    await expect(day(driving, 'Thu 11 Feb')).toHaveAccessibleName(/No riders/);
    await picture(driving, 'published');
  });

  await test.step('Hoda joins the circle and asks once, though the reply is lost', async () => {
    expect(await hoda.search({ date: `${FIRST_DAY}T07:30` })).toEqual([]);
    await tab(arabic, ar('common.tabs.Settings')).click();
    await button(arabic, ar('trust.circles.title')).click();
    await button(arabic, ar('trust.join.open')).click();
    await field(arabic, ar('trust.invite.code')).fill(
      circle.inviteCode.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
    );
    await button(arabic, ar('trust.join.find')).click();
    await button(arabic, ar('trust.join.action')).click();
    await expect(byTestId(arabic, 'member')).toHaveCount(4);
    await reopen(arabic, server);

    await openFoundTrip(arabic, 'ar');
    await fillWeekly(arabic, ar);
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
    await openFoundTrip(riding);
    await fillWeekly(riding, en, ['Thu']);
    await button(riding, 'Send request').click();
    await expect(toast(riding)).toContainText('Request sent');
    const [{ scheduleId }] = await omar.search({ date: `${FIRST_DAY}T07:30` });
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
    await expect(text(driving, en('requests.none.pending'))).toBeVisible();
  });

  await test.step('Thursday 4 February: the schedule offers Ramadan hours, both ways', async () => {
    await liveUntil('2027-02-04');
    await reopen(driving, server);
    await openSchedule(driving);
    for (const [leg, time] of [
      ['Set the way there', /Move to 9:00\sAM/],
      ['Set the return', /Move to 3:00\sPM/],
    ]) {
      await expect(button(driving, leg)).toBeVisible();
      await picture(driving, 'ramadan-ahead');
      await button(driving, leg).click();
      await button(driving, 'Ramadan hours').click();
      await picture(driving, 'ramadan-hours');
      await button(driving, 'Review changes').click();
      await button(sheet(driving), 'Save changes').click();
      await expect(sheet(driving)).toContainText(time);
      await picture(driving, 'ramadan-booked');
      await confirm(driving, 'Change and tell riders');
    }
    await expect(text(driving, 'Ramadan starts')).toHaveCount(0);
  });

  await test.step('Tuesday 9 February: Hoda reads her days with no connection, and skips one once it is back', async () => {
    await liveUntil('2027-02-09');
    await reopen(arabic, server);
    await tab(arabic, ar('common.tabs.MyTrips')).click();
    await button(arabic, new RegExp(`^${ar('standingSeats.title')}`)).click();
    const seat = byTestId(arabic, 'standing-seat-card');
    await expect(seat).toContainText(/٨ مارس الساعة ٩:٠٠.*٨ مارس الساعة ٣:٠٠/);
    await expectOnlyArabic(seat);
    await arabic.context().setOffline(true);
    await seat.click();
    const tomorrow = standingDay(arabic, ar('common.tomorrow'));
    await expect(tomorrow).toContainText(/٩:٠٠.*٣:٠٠/);
    await expectOnlyArabic(byTestId(arabic, 'standing-day'));
    const skip = button(tomorrow, /^اعتذار/);
    await expect(skip).toBeDisabled();
    await picture(arabic, 'seat-offline');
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
    await reopen(riding, server);
    await openStandingSeat(riding, en);
    await expect(standingDay(riding, 'Mon 22 Feb')).toContainText('No trip');
  });

  await test.step('Sunday 28 February: a new car, and Eid off', async () => {
    await liveUntil('2027-02-28');
    await reopen(driving, server);
    await openSchedule(driving);
    await text(driving, 'Replace the car').click();
    await button(driving, 'Add a car').click();
    await fillCar(driving, 'سعد987');
    await button(driving, 'Save car').click();
    await button(driving, 'Replace on all future trips').click();
    await expect(toast(driving)).toContainText('now use Nissan Sunny');

    const heard = await hoda.notices();
    await button(driving, 'Skip Eid al-Fitr').click();
    await expect(sheet(driving)).toContainText('6 booked trips');
    expect(await hoda.notices()).toEqual(heard);
    await picture(driving, 'eid');
    await confirm(driving, 'Skip and tell riders');
    await expect(day(driving, 'Wed 10 Mar')).toHaveAccessibleName(/Skipped/);
    await day(driving, 'Wed 10 Mar').scrollIntoViewIfNeeded();
    await picture(driving, 'eid-skipped');

    await reopen(arabic, server);
    const notices = await openInbox(arabic, ar);
    await expect(notices.nth(0)).toContainText(/٩ مارس.*١١ مارس/);
    await expect(notices.nth(1)).toContainText(/س\sع\sد\s٩٨٧/);
    await expectOnlyArabic(notices);
    await picture(arabic, 'notices-arabic');
    await reopen(riding, server);
    // An English sentence stays left to right, though it starts with an Arabic name.
    const latest = (await openInbox(riding, en)).first();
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
