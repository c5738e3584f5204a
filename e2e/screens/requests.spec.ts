import { circleOf } from '../../backend/test/support/circles.ts';
import {
  actionsOn,
  scheduleInput,
} from '../../backend/test/support/commutes.ts';
import {
  button,
  byTestId,
  expect,
  MAADI,
  sheet,
  signUp,
  signUpDriver,
  tab,
  text,
} from '../support/app.ts';
import { drawnMap } from '../support/map.ts';
import {
  askInTurn,
  JUST_BEFORE,
  openFoundTrip,
  openMyTrip,
  openRequests,
} from '../support/requests.ts';
import { tour } from '../support/tour.ts';

const WORDS = {
  en: {
    names: [
      'Karim Mansour',
      'Mona Adel',
      'Abdelrahman Mohamed El-Shennawy',
      'Salma Nabil',
      'Nour Hassan',
    ],
    route: { fromAddress: 'Maadi, Cairo', toAddress: 'Smart Village, Giza' },
    gate: 'Road 9, by the metro',
    note: 'I have one small bag',
  },
  ar: {
    names: [
      'كريم منصور',
      'منى عادل',
      'عبد الرحمن محمد عبد العزيز الشناوي',
      'سلمى نبيل',
      'Nour Hassan',
    ],
    route: {
      fromAddress: 'المعادي، القاهرة',
      toAddress: 'القرية الذكية، الجيزة',
    },
    gate: 'شارع ٩، جنب المترو',
    note: 'معايا شنطة صغيرة',
  },
};

async function meet(server, language) {
  const { names, route, gate, note } = WORDS[language];
  const driver = await signUpDriver(server, {
    displayName: names[0],
    sharePhone: true,
  });
  const riders = await Promise.all(
    names.slice(1).map((displayName, index) =>
      signUp(server, {
        displayName,
        gender: index === 1 ? 'male' : 'female',
        sharePhone: true,
      }),
    ),
  );
  await circleOf(driver, riders[0]);
  return {
    driver,
    riders,
    route,
    asked: { note, pickup: { ...MAADI, lat: 29.966, address: gate } },
  };
}

tour('a driver’s requests', async ({ server, open, t, stop, language }) => {
  const { driver, riders, route, asked } = await meet(server, language);
  const page = await open(driver, { role: 'driver' });
  await openRequests(page, language);
  await expect(text(page, t('requests.none.pending'))).toBeVisible();
  await stop(page, 'requests-empty');

  const trip = await driver.publish(route);
  await askInTurn(server, riders.slice(0, 1), trip, asked);
  await askInTurn(server, riders.slice(1), trip);
  await expect(
    tab(
      page,
      t('requests.tabWithCount', {
        tab: t('requests.tabs.pending'),
        number: 4,
      }),
    ),
  ).toBeVisible();
  await stop(page, 'requests');
  await button(
    page,
    t('requests.declineNamed', { name: riders[0].user.displayName }),
  ).click();
  await sheet(page).getByRole('checkbox').first().click();
  await stop(page, 'requests-decline');
  await button(sheet(page), t('common.close')).click();

  await page.getByRole('radio', { name: t('requests.grouping.rider') }).click();
  await button(page, t('requests.selectAll')).click();
  await stop(page, 'requests-by-rider');
  await button(page, t('requests.acceptMany', { number: 4 })).click();
  await button(page, t('requests.acceptAnyway')).hover();
  await stop(page, 'requests-fills');
  await button(page, t('requests.acceptAnyway')).click();
  await button(page, t('common.done')).hover();
  await stop(page, 'requests-results');
  await button(page, t('common.done')).click();
  await tab(page, t('requests.tabs.accepted')).click();
  await expect(byTestId(page, 'request-card')).toHaveCount(3);
  await stop(page, 'requests-accepted');
  await tab(page, t('requests.tabs.history')).click();
  await expect(byTestId(page, 'request-card')).toHaveCount(1);
  await stop(page, 'requests-history');

  await openMyTrip(page, language);
  await expect(byTestId(page, 'riders-card')).toContainText(
    riders[0].user.displayName,
  );
  await drawnMap(page);
  await stop(page, 'trip-detail-driver');
  await button(page, t('requests.manageRiders')).click();
  await expect(byTestId(page, 'rider')).toHaveCount(3);
  await stop(page, 'trip-riders');
  await button(
    page,
    t('requests.removeNamed', { name: riders[0].user.displayName }),
  ).click();
  await sheet(page).hover();
  await stop(page, 'remove-rider');
});

tour('asking for a seat', async ({ server, open, t, stop, language }) => {
  server.clock.set(JUST_BEFORE);
  const { driver, riders, route, asked } = await meet(server, language);
  const [rider, other] = riders;
  const schedule = await driver.ok.post(
    '/schedules',
    scheduleInput(driver, {
      ...route,
      notes: asked.note,
      weekdayTimes: { 4: '07:00' },
      departTime: '07:30',
      returnTime: '17:00',
    }),
  );
  const commute = actionsOn(driver, schedule.id);
  const page = await open(rider);
  await openFoundTrip(page, language);
  await button(page, t('tripDetail.requestSeat')).hover();
  await drawnMap(page);
  await stop(page, 'trip-detail');
  await button(page, t('tripDetail.requestSeat')).click();
  await page.getByRole('radio', { name: t('standingSeats.everyWeek') }).click();
  await page.getByRole('switch').click();
  await stop(page, 'request-sheet');
  await button(sheet(page), t('common.close')).click();

  await driver.seat(other, await commute.tripOn('2027-01-11'), { seats: 3 });
  const seat = await commute.askWeekly(rider, { ...asked, withReturn: true });
  const driving = await openRequests(
    await open(driver, { role: 'driver' }),
    language,
  );
  await expect(byTestId(driving, 'regular-card')).toBeVisible();
  await stop(driving, 'requests-weekly');

  await driver.ok.post(`/standing-seats/${seat.id}/accept`);
  await tab(driving, t('common.tabs.Schedules')).click();
  await byTestId(driving, 'leg').first().click();
  await byTestId(driving, 'regular-card').hover();
  await stop(driving, 'regulars');
  await expect(byTestId(page, 'my-request')).toBeVisible();
  await stop(page, 'trip-detail-rider');
  await commute.edit({ fuelCost: 150 });
  await button(page, new RegExp(`^${t('standingSeats.one')}`)).click();
  await button(page, t('standingSeats.confirm')).hover();
  await stop(page, 'standing-seat');
  await byTestId(page, 'standing-day').nth(4).hover();
  await stop(page, 'standing-seat-days');

  await page.reload();
  await tab(page, t('common.tabs.MyTrips')).click();
  await button(page, new RegExp(`^${t('standingSeats.title')}`)).click();
  await expect(byTestId(page, 'standing-seat-card')).toBeVisible();
  await stop(page, 'standing-seats');
});
