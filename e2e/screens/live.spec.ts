import {
  button,
  byTestId,
  connect,
  expect,
  MAADI,
  sheet,
  signUp,
  tab,
  text,
  toast,
} from '../support/app.ts';
import { bookedTrip, locatedAt, openTripIn } from '../support/live.ts';
import { drawnMap, marker } from '../support/map.ts';
import { NAMED_ENDS } from '../support/commutes.ts';
import { tour } from '../support/tour.ts';

const NAMES = {
  en: [
    'Karim Adel',
    'Mona Abdel Rahman El Shennawy',
    'Hany',
    'Victoria Square',
  ],
  ar: ['كريم عادل', 'منى عبد الرحمن الشناوي', 'هاني', 'ميدان فيكتوريا'],
};

const REASON = {
  en: 'Sorry, taking my son to school',
  ar: 'معلش، هوصّل ابني المدرسة',
};

tour('trip day', async ({ server, open, t, stop, language }) => {
  const names = NAMES[language];
  const { driver, rider, trip, start } = await bookedTrip(
    server,
    names,
    NAMED_ENDS,
  );
  const second = await signUp(server, {
    displayName: names[2],
    gender: 'male',
  });
  const pickup = {
    lat: MAADI.lat + 0.012,
    lng: MAADI.lng - 0.012,
    address: names[3],
  };
  const { id } = await driver.seat(second, trip, { seats: 2, pickup });
  const myTrips = t('common.tabs.MyTrips');

  await server.sql('delete from notice');
  const waiting = await open(rider, { permissions: [] });
  await button(waiting, t('notices.inbox')).click();
  await expect(text(waiting, t('notices.none'))).toBeVisible();
  await stop(waiting, 'inbox-empty');
  await driver.ok.patch(`/trips/${trip.id}`, { departAt: '2027-01-10T07:35' });
  const later = await rider.ask(
    await driver.publish({ ...NAMED_ENDS, departAt: '2027-01-11T07:30' }),
  );
  await driver.ok.post(`/requests/${later.id}/decline`, {
    message: REASON[language],
  });
  await expect(byTestId(waiting, 'notice')).toHaveCount(2);
  await stop(waiting, 'inbox');
  await waiting.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'default' }),
  );
  await waiting.reload();
  await tab(waiting, myTrips).click();
  await expect(button(waiting, t('notices.turnOn'))).toBeVisible();
  await stop(waiting, 'my-trips-invitation');
  await button(waiting, t('common.notNow')).click();
  await expect(byTestId(waiting, 'notice')).toBeVisible();
  await stop(waiting, 'my-trips-banner');

  // The notice of the start arrives, and the connection drops before the trip does.
  const tripCalls = /\/trips\b/;
  await waiting.route(tripCalls, (call) => call.abort());
  await start();
  const setOff = text(
    waiting,
    t('notices.title.trip_started', { name: names[0] }),
  );
  await expect(setOff).toBeVisible();
  await waiting.context().setOffline(true);
  await waiting.clock.install();
  await setOff.click();
  await expect(text(waiting, t('common.needsConnection'))).toBeVisible();
  await waiting.unroute(tripCalls);
  await waiting.context().setOffline(false);
  const socket = await connect(server, driver);
  await socket.emitWithAck('trip:join', { tripId: trip.id });
  await expect(async () => {
    socket.emit('ping', { tripId: trip.id, lat: 29.93, lng: 31.29, ts: 0 });
    await expect(marker(waiting, driver.id)).toBeVisible({ timeout: 2000 });
  }).toPass();
  socket.disconnect();
  await drawnMap(waiting);
  await stop(waiting, 'active-trip-rider');
  await waiting.clock.fastForward(61_000);
  await expect(marker(waiting, driver.id)).toHaveAttribute(
    'data-stale',
    'true',
  );
  await stop(waiting, 'active-trip-last-seen');
  await waiting.getByRole('switch').click();
  await expect(
    button(waiting, t('live.settings.browser.action')),
  ).toBeVisible();
  await stop(waiting, 'location-prompt');
  await button(sheet(waiting), t('common.notNow')).click();
  await button(waiting, t('live.cancel')).click();
  await expect(text(waiting, t('live.cancelTitle'))).toBeVisible();
  await stop(waiting, 'active-trip-cancel');
  await waiting.route('**/cancel', (call) => call.abort());
  await button(sheet(waiting), t('live.cancelSeat')).click();
  await expect(toast(waiting)).toBeVisible();
  await stop(waiting, 'toast-retry');
  await waiting.clock.fastForward(8000);
  await waiting.context().setOffline(true);
  await text(waiting, t('live.cutOff')).scrollIntoViewIfNeeded();
  await stop(waiting, 'active-trip-offline');
  await waiting.context().setOffline(false);

  await driver.ok.post(`/requests/${id}/pickup`);
  const car = await open(driver, {
    role: 'driver',
    ...locatedAt(-3000),
    permissions: [],
  });
  await expect(
    car.getByRole('heading', { name: t('home.underWay') }),
  ).toBeVisible();
  await stop(car, 'home-under-way');
  await button(car, t('common.tabs.Settings')).click();
  await button(car, t('settings.deletion.title')).click();
  await expect(text(car, t('settings.deletion.activeTrip'))).toBeVisible();
  await stop(car, 'delete-account-on-trip');
  await button(car, t('common.back')).click();
  await expect(text(car, t('settings.deletion.activeTrip'))).toHaveCount(0);
  await button(car, t('common.back')).click();
  await tab(car, myTrips).click();
  await expect(text(car, t('trips.status.active'))).toBeVisible();
  await stop(car, 'my-trips-active');
  await byTestId(car, 'trip-card').last().click();
  await expect(button(car, t('live.allowLocation'))).toBeVisible();
  await drawnMap(car);
  await stop(car, 'active-trip-unshared');
  await car.context().grantPermissions(['geolocation']);
  await button(car, t('live.allowLocation')).click();
  await expect(marker(car, driver.id)).toBeVisible();
  await drawnMap(car);
  await stop(car, 'active-trip-driver');
  await button(car, t('live.end')).click();
  await expect(text(car, t('live.endTitle'))).toBeVisible();
  await stop(car, 'active-trip-end');
  await button(sheet(car), t('live.end')).click();
  await expect(text(car, t('live.over.completed'))).toBeVisible();
  await stop(car, 'active-trip-ended');
  await expect(byTestId(waiting, 'payment')).toBeVisible();
  await stop(waiting, 'active-trip-ended-rider');
  await button(waiting, t('common.done')).click();
  await tab(waiting, t('trips.scope.past')).click();
  await expect(text(waiting, t('trips.status.completed'))).toBeVisible();
  await stop(waiting, 'my-trips-past');

  server.clock.set('2027-01-10T08:20');
  const next = await driver.publish({
    ...NAMED_ENDS,
    departAt: '2027-01-10T08:30',
  });
  const seat = await driver.seat(rider, next);
  await driver.ok.post(`/trips/${next.id}/start`);
  await openTripIn(waiting, t('trips.scope.active'), myTrips);
  await expect(button(waiting, t('live.cancel'))).toBeVisible();
  await driver.ok.post(`/requests/${seat.id}/cancel`, {
    message: REASON[language],
  });
  await expect(text(waiting, REASON[language])).toBeVisible();
  await expect(button(waiting, t('tripDetail.findAnother'))).toBeVisible();
  await stop(waiting, 'active-trip-no-seat');
});
