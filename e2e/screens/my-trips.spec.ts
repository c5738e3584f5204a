import { expect, signUp, signUpDriver, tab, text } from '../support/app.ts';
import { tour } from '../support/tour.ts';

tour('My Trips', async ({ server, open, t, stop }) => {
  const driver = await signUpDriver(server, {
    displayName: 'عبد الرحمن محمد عبد العزيز الشناوي',
  });
  const rider = await signUp(server);
  await driver.seat(rider, await driver.publish());
  const declined = await rider.ask(
    await driver.publish({ departAt: '2027-01-11T17:00' }),
  );
  await driver.ok.post(`/requests/${declined.id}/decline`);

  const page = await open(rider);
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(text(page, t('trips.requestStatus.declined'))).toBeVisible();
  await stop(page, 'my-trips');
  await tab(page, t('trips.scope.past')).click();
  await expect(text(page, t('trips.none'))).toBeVisible();
  await stop(page, 'my-trips-empty');
  await tab(page, t('trips.scope.upcoming')).click();
  await page.context().setOffline(true);
  await expect(text(page, t('common.offline'))).toBeVisible();
  await stop(page, 'offline');
});
