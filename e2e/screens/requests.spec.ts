import { northOf } from '../../backend/test/support/places.ts';
import {
  button,
  byTestId,
  expect,
  sheet,
  tab,
  text,
  toast,
} from '../support/app.ts';
import { drawnMap } from '../support/map.ts';
import {
  askInTurn,
  copyTrip,
  openRequests,
  requestCard,
} from '../support/requests.ts';
import { tour } from '../support/tour.ts';
import { meet } from './commuters.ts';

tour('a driver’s requests', async ({ server, open, t, stop, language }) => {
  const { driver, riders, route, asked } = await meet(server, language);
  const name = riders[0].user.displayName;
  const page = await open(driver, { role: 'driver' });
  const pendingTab = (number) =>
    tab(
      page,
      t('requests.tabWithCount', { tab: t('requests.tabs.pending'), number }),
    );
  await openRequests(page, language);
  await expect(text(page, t('requests.noneHint.noRides'))).toBeVisible();
  await stop(page, 'requests-empty');
  await tab(page, t('requests.tabs.accepted')).click();
  await expect(text(page, t('requests.none.accepted'))).toBeVisible();
  await stop(page, 'requests-accepted-empty');
  await tab(page, t('requests.tabs.history')).click();
  await expect(text(page, t('requests.none.history'))).toBeVisible();
  await stop(page, 'requests-history-empty');

  const trip = await driver.publish(route);
  await askInTurn(server, riders.slice(0, 1), trip, asked);
  await askInTurn(server, riders.slice(1), trip);
  await pendingTab(4).click();
  await stop(page, 'requests');
  await button(page, t('requests.declineNamed', { name })).click();
  await sheet(page).getByRole('checkbox').first().click();
  await stop(page, 'requests-decline');
  await button(sheet(page), t('requests.decline')).click();
  // The toast keeps clear of the bulk buttons, which would else wait for it to go.
  await expect(toast(page)).toBeVisible();
  await button(page, t('requests.selectAll')).click();
  await button(page, t('requests.acceptMany', { number: 3 })).hover();
  await expect(toast(page)).toBeVisible();
  await tab(page, t('requests.tabs.history')).click();
  const undo = button(requestCard(page, name), t('requests.undoDecline'));
  await undo.hover();
  await stop(page, 'requests-history');
  await undo.click();
  await expect(text(page, t('requests.none.history'))).toBeVisible();
  await pendingTab(4).click();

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
  await button(page, t('requests.seeAccepted')).hover();
  await stop(page, 'requests-answered');
  await button(page, t('requests.seeAccepted')).click();
  await page.getByRole('radio', { name: t('requests.grouping.trip') }).click();
  await expect(byTestId(page, 'request-card')).toHaveCount(3);
  await stop(page, 'requests-accepted');

  // More than the tab's badge can count, the first of them urgent and too large.
  const early = await driver.publish({
    ...route,
    departAt: '2027-01-10T06:40',
  });
  await askInTurn(server, riders.slice(1), early, { seats: 3 });
  await copyTrip(server, early, 3);
  await driver.seat(riders[0], early);
  await pendingTab(12).click();
  await expect(text(page, t('requests.doesNotFit')).first()).toBeVisible();
  await stop(page, 'requests-many');
});

tour('a trip’s riders', async ({ server, open, t, stop, language }) => {
  const { driver, riders, route, asked, otherPickup } = await meet(
    server,
    language,
  );
  const trip = await driver.publish(route);
  const [first] = await askInTurn(server, riders.slice(0, 1), trip, asked);
  const page = await open(driver, { role: 'driver' });
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(byTestId(page, 'trip-card').last()).toContainText(
    t('requests.waiting', { count: 1 }),
  );
  await expect(byTestId(page, 'trip-card').last()).toContainText(
    { en: '0 of 3', ar: 'صفر من ٣' }[language],
  );
  await stop(page, 'my-trips-driver');
  await byTestId(page, 'trip-card').last().click();
  await button(page, new RegExp(`^${t('requests.manageRiders')}`)).click();
  await expect(text(page, t('requests.noRiders'))).toBeVisible();
  await drawnMap(page);
  await stop(page, 'trip-riders-waiting');

  await driver.accept(first);
  await driver.seat(riders[1], trip, { pickup: otherPickup });
  await driver.seat(riders[2], trip, { pickup: northOf(otherPickup, 30) });
  await expect(byTestId(page, 'rider')).toHaveCount(3);
  // The last two wait 30 m apart, and share a ring.
  const rings = (await drawnMap(page)).getByRole('img');
  await expect(rings.filter({ hasText: /^[2٢]\+$/ })).toBeVisible();
  await expect(rings).toHaveCount(3);
  await stop(page, 'trip-riders');
  const name = riders[0].user.displayName;
  await button(page, t('trust.actionsFor', { name })).click();
  await button(page, t('requests.removeFromTrip')).hover();
  await stop(page, 'rider-menu');
  await button(page, t('requests.removeFromTrip')).click();
  await button(sheet(page), t('requests.remove')).hover();
  await stop(page, 'remove-rider');
  await button(sheet(page), t('common.close')).click();

  await button(page, t('common.back')).click();
  await drawnMap(page);
  await stop(page, 'trip-detail-driver');
  await button(page, t('tripDetail.cancelTrip')).hover();
  await stop(page, 'trip-detail-driver-menu');
  await button(page, t('tripDetail.cancelTrip')).click();
  await button(sheet(page), t('tripDetail.cancelTrip')).hover();
  await stop(page, 'cancel-trip');
  await button(sheet(page), t('tripDetail.cancelTrip')).click();
  await text(page, t('tripDetail.cancelledBecause.byYou')).hover();
  await stop(page, 'trip-detail-driver-cancelled');
});
