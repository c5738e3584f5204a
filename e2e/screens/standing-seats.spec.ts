import {
  button,
  byTestId,
  CAR,
  expect,
  field,
  sheet,
  tab,
  text,
} from '../support/app.ts';
import {
  actionsOn,
  confirm,
  onDay,
  openAsDriver,
  openSchedule,
  scheduleInput,
} from '../support/commutes.ts';
import { tour } from '../support/tour.ts';
import { meet } from './commuters.ts';

tour('standing seats', async ({ server, open, t, stop, language }) => {
  const { driver, riders, route, asked } = await meet(server, language);
  const [mona, abdo, salma] = riders;
  const { id } = await driver.ok.post(
    '/schedules',
    scheduleInput(driver, {
      ...route,
      returnTime: '17:00',
      weekdayTimes: { 4: '06:30' },
      skips: [onDay('2027-01-13')],
    }),
  );
  const commute = actionsOn(driver, id);
  await driver.seat(salma, await commute.tripOn('2027-01-11'), { seats: 3 });
  const declined = await commute.askWeekly(mona, { weekdays: [0] });
  await driver.ok.post(`/standing-seats/${declined.id}/decline`, {
    message: t('requests.quickReasons.seatsHeld'),
  });
  server.clock.set('2027-01-10T06:05');
  const seat = await commute.seatWeekly(mona, {
    ...asked,
    withReturn: true,
  });
  await commute.askWeekly(salma, { weekdays: [0, 1] });
  await commute.seatWeekly(abdo, { seats: 2, weekdays: [0, 2] });
  const tuesday = seat.days.find(({ localDate }) => localDate === '2027-01-12');
  await mona.ok.post(`/requests/${tuesday.requestId}/cancel`);
  await mona.ok.post(`/standing-seats/${seat.id}/skips`, {
    from: '2027-01-19',
    to: '2027-01-28',
  });
  const show = async (locator, name) => {
    await locator.evaluate((element) => element.scrollIntoView());
    await stop(locator.page(), name);
  };

  const driving = await openAsDriver(open, driver);
  await openSchedule(driving, t);
  await expect(byTestId(driving, 'regular')).toHaveCount(2);
  await show(byTestId(driving, 'regulars'), 'regulars');
  await byTestId(driving, 'regular').first().click();
  await button(
    driving,
    t('standingSeats.endNamed', { name: mona.user.displayName }),
  ).hover();
  await stop(driving, 'regular');
  await button(
    driving,
    t('standingSeats.endNamed', { name: mona.user.displayName }),
  ).click();
  await expect(button(sheet(driving), t('standingSeats.end'))).toBeInViewport({
    ratio: 1,
  });
  await stop(driving, 'regular-end');
  await confirm(driving, t('common.close'));
  await button(driving, t('common.back')).click();
  await button(driving, t('schedules.edit')).click();
  await field(driving, t('offer.time')).fill('07:15');
  await driving.getByRole('checkbox', { checked: true }).last().click();
  await field(driving, t('offer.fuelCost')).fill('150');
  await button(driving, t('schedules.review')).click();
  await expect(button(driving, t('schedules.kept.chooseEach'))).toBeAttached();
  await sheet(driving).hover();
  await stop(driving, 'regulars-review');
  await confirm(driving, t('schedules.saveAndTell'));

  const { id: vehicleId } = await driver.ok.post('/vehicles', {
    ...CAR,
    make: 'Kia',
    model: 'Cerato',
    plateDigits: '582',
  });
  await driver.ok.post(`/vehicles/${driver.vehicle.id}/replace`, { vehicleId });

  const riding = await open(mona);
  await button(riding, new RegExp(`^${t('notices.inbox')}`)).click();
  const newCar = byTestId(riding, 'notice').filter({ hasText: 'Kia Cerato' });
  await expect(newCar).toContainText(t('notices.fromDay', { day: '' }));
  await stop(riding, 'inbox-new-car');
  await button(riding, t('common.back')).click();
  await tab(riding, t('common.tabs.MyTrips')).click();
  await button(riding, new RegExp(`^${t('standingSeats.title')}`)).click();
  await expect(byTestId(riding, 'standing-seat-card')).toHaveCount(2);
  await stop(riding, 'standing-seats');
  await byTestId(riding, 'standing-seat-card').last().click();
  await button(riding, t('trips.findRide')).hover();
  await stop(riding, 'standing-seat-declined');
  await button(riding, t('common.back')).click();
  await byTestId(riding, 'standing-seat-card').first().click();
  await button(riding, t('standingSeats.confirm')).hover();
  await stop(riding, 'standing-seat');
  await show(text(riding, t('standingSeats.comingDays')), 'standing-seat-days');
  await button(riding, t('schedules.takeLeave')).click();
  await expect(button(riding, t('standingSeats.skipDays'))).toBeInViewport({
    ratio: 1,
  });
  await stop(riding, 'standing-seat-leave');
});
