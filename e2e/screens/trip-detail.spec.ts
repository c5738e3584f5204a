import {
  actionsOn,
  scheduleInput,
} from '../../backend/test/support/commutes.ts';
import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  tab,
  text,
  toast,
} from '../support/app.ts';
import { drawnMap, marker } from '../support/map.ts';
import {
  JUST_BEFORE,
  openFoundTrip,
  openMyTrip,
  openRequests,
} from '../support/requests.ts';
import { tour } from '../support/tour.ts';
import { meet } from './commuters.ts';

tour('asking for a seat', async ({ server, open, t, stop, language }) => {
  server.clock.set(JUST_BEFORE);
  const { driver, riders, route, notes, asked } = await meet(server, language);
  const [rider, other] = riders;
  const schedule = await driver.ok.post(
    '/schedules',
    scheduleInput(driver, {
      ...route,
      notes,
      weekdayTimes: { 4: '07:00' },
      departTime: '07:30',
      returnTime: '17:00',
    }),
  );
  const commute = actionsOn(driver, schedule.id);
  const page = await open(rider);
  await openFoundTrip(page, language);
  await expect(byTestId(page, 'driver-card')).toContainText(
    'Smart Village B12',
  );
  await drawnMap(page);
  await stop(page, 'trip-detail');
  await button(page, t('tripDetail.requestSeat')).click();
  await button(page, t('tripDetail.sheet.send')).hover();
  await stop(page, 'request-sheet-once');
  await page.getByRole('radio', { name: t('standingSeats.everyWeek') }).click();
  await page.getByRole('switch').click();
  await field(page, t('tripDetail.sheet.note')).fill(asked.note);
  await stop(page, 'request-sheet');
  await button(page, t('tripDetail.sheet.send')).click();
  await expect(button(page, t('tripDetail.askOnce'))).toBeVisible();
  await stop(page, 'trip-detail-asked-weekly');

  const [seat] = (await rider.ok.get('/standing-seats')).items;
  const driving = await openRequests(
    await open(driver, { role: 'driver' }),
    language,
  );
  await expect(byTestId(driving, 'regular-card')).toBeVisible();
  await stop(driving, 'requests-weekly');

  await driver.ok.post(`/standing-seats/${seat.id}/accept`);
  await expect(byTestId(page, 'my-request')).toBeVisible();
  await stop(page, 'trip-detail-rider');
  await driver.seat(other, await commute.tripOn('2027-01-10'));
  await byTestId(page, 'riders-card').hover();
  await stop(page, 'trip-detail-aboard');
});

tour(
  'what becomes of a request',
  async ({ server, open, t, stop, language }) => {
    const { driver, riders, route, asked } = await meet(server, language);
    const [rider, other] = riders;
    const trip = await driver.publish(route);
    const request = await rider.ask(trip, asked);
    const page = await open(rider);
    const stopAt = async (key, name) => {
      await expect(
        text(page, t(key, { time: '' }).split(/[.،]/)[0]).first(),
      ).toBeVisible();
      await stop(page, name);
    };
    await openMyTrip(page, language);
    await drawnMap(page);
    // On a route this long, the pickup's own ring would hide the start's.
    await expect(
      marker(page, 'from').getByTestId('marker-badge'),
    ).toBeVisible();
    await expect(marker(page, 'pickup')).toHaveCount(0);
    await stopAt('tripDetail.answerBy', 'trip-detail-waiting');
    await button(page, t('tripDetail.cancelRequest')).click();
    await button(sheet(page), t('tripDetail.cancelRequest')).hover();
    await stop(page, 'cancel-request');
    await button(sheet(page), t('common.close')).click();

    await driver.ok.post(`/requests/${request.id}/decline`, {
      message: 'Pickup is out of my way',
    });
    await stopAt('requests.quickReasons.outOfTheWay', 'trip-detail-declined');
    await driver.ok.post(`/requests/${request.id}/reopen`);
    const whole = await driver.seat(other, trip, { seats: 3 });
    await stopAt('trips.requestReason.trip_full', 'trip-detail-full');
    await other.ok.post(`/requests/${whole.id}/cancel`);
    await stopAt('tripDetail.seatFreed', 'trip-detail-seat-freed');

    server.clock.set(JUST_BEFORE);
    const again = await rider.ask(trip, asked);
    await driver.ok.post(`/trips/${trip.id}/start`);
    await stopAt('tripDetail.answerByThoughStarted', 'trip-detail-started');
    await driver.accept(again);
    await stopAt('tripDetail.openLive', 'trip-detail-active');
    await driver.ok.post(`/requests/${again.id}/pickup`);
    await driver.ok.post(`/trips/${trip.id}/end`);
    await stopAt('trips.status.completed', 'trip-detail-completed');

    const publishAt = (departAt) => driver.publish({ ...route, departAt });
    const found = await publishAt('2027-01-10T07:40');
    await page.reload();
    await openFoundTrip(page, language);
    await expect(button(page, t('tripDetail.requestSeat'))).toBeVisible();
    await driver.seat(other, found, { seats: 3 });
    // A stranger hears nothing of a trip, and finds out by asking.
    await button(page, t('tripDetail.requestSeat')).click();
    await button(page, t('tripDetail.sheet.send')).click();
    await button(toast(page), t('common.dismiss')).click();
    await button(page, t('tripDetail.findAnother')).hover();
    await drawnMap(page);
    await stopAt('tripDetail.full', 'trip-detail-full-stranger');

    const dropped = await publishAt('2027-01-12T07:30');
    await driver.seat(rider, dropped);
    await driver.ok.post(`/trips/${dropped.id}/cancel`);
    await rider.ask(await publishAt('2027-01-11T07:30'));
    await page.reload();
    await tab(page, t('common.tabs.MyTrips')).click();
    await byTestId(page, 'trip-card').last().click();
    await drawnMap(page);
    await stopAt(
      'tripDetail.cancelledBecause.driver_cancelled',
      'trip-detail-cancelled',
    );
    await driver.ok.put(`/blocks/${rider.id}`);
    await page.reload();
    await tab(page, t('common.tabs.MyTrips')).click();
    await text(page, t('trips.requestReason.unavailable')).click();
    await drawnMap(page);
    await stopAt('tripDetail.gone', 'trip-detail-gone');
    for (const stale of [
      t('trips.status.scheduled'),
      t('trips.freeSeats', { count: 3 }),
    ])
      await expect(byTestId(page, 'trip-overview')).not.toContainText(stale);
  },
);
