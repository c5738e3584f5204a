import { Broadcaster } from '../../backend/dist/core/broadcaster.js';
import {
  button,
  expect,
  signUp,
  signUpDriver,
  tab,
  text,
} from '../support/app.ts';
import { NAMED_ENDS } from '../support/commutes.ts';
import { tour } from '../support/tour.ts';

tour('My Trips', async ({ server, open, t, stop }) => {
  const driver = await signUpDriver(server, {
    displayName: 'عبد الرحمن محمد عبد العزيز الشناوي',
  });
  const rider = await signUp(server);
  await driver.seat(rider, await driver.publish(NAMED_ENDS));
  const declined = await rider.ask(
    await driver.publish({ ...NAMED_ENDS, departAt: '2027-01-11T17:00' }),
  );
  await driver.ok.post(`/requests/${declined.id}/decline`);

  const page = await open(rider);
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(text(page, t('trips.requestStatus.declined'))).toBeVisible();
  await stop(page, 'my-trips');
  await tab(page, t('trips.scope.past')).click();
  await expect(text(page, t('live.noTrips.past'))).toBeVisible();
  await stop(page, 'my-trips-empty');
  await tab(page, t('trips.scope.active')).click();
  await expect(text(page, t('live.noTrips.active'))).toBeVisible();
  await stop(page, 'my-trips-none-active');
  await tab(page, t('trips.scope.upcoming')).click();
  await page.context().setOffline(true);
  await expect(text(page, t('common.offline'))).toBeVisible();
  await stop(page, 'offline');

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('departAt');
  // The phone has a signal again, and the server does not answer.
  const { server: sockets } = server.app.get(Broadcaster);
  sockets.use((_, next) => next(new Error('service_unavailable')));
  sockets.disconnectSockets();
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (call) => call.abort(),
  );
  await page.context().setOffline(false);
  await page.reload();
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(text(page, t('common.reconnecting'))).toBeVisible();
  await expect(text(page, t('common.outdated'))).toBeVisible();
  await stop(page, 'list-outdated');

  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.endsWith(':queries')) localStorage.removeItem(key);
    }
  });
  await page.reload();
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(text(page, t('common.unreachable'))).toBeVisible();
  await stop(page, 'list-failed');
  await page.context().setOffline(true);
  await button(page, t('common.retry')).click();
  await expect(text(page, t('common.needsConnection'))).toBeVisible();
  await stop(page, 'list-offline');
});
