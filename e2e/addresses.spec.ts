import { i18n } from '../frontend/src/services/i18n.ts';
import {
  button,
  byTestId,
  expect,
  sheet,
  signUp,
  signUpDriver,
  tab,
  test,
} from './support/app.ts';

const t = i18n.getFixedT('ar');
const GATE = 'Gate 2, Smart Village';

test('a driver’s places read in the rider’s language, in notifications and offline too, until sign-out', async ({
  server,
  open,
}) => {
  const driver = await signUpDriver(server);
  const rider = await signUp(server, { language: 'ar' });
  const picked = { fromAddress: 'Maadi, Cairo', toAddress: GATE };
  const trip = await driver.publish(picked);
  await driver.seat(rider, trip);
  const page = await open(rider, {
    language: 'ar',
    permissions: ['notifications'],
  });
  const storage = () => page.evaluate(() => JSON.stringify(localStorage));
  const card = byTestId(page, 'trip-card').last();
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(card).toContainText('المعادي، القاهرة');
  await expect(card).toContainText(GATE);
  await expect.poll(storage).toMatch(/trips[\\",]+mine[\\",]+upcoming/);

  // No call gets through, so only the socket can bring the new wording.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await driver.ok.patch(`/trips/${trip.id}`, {
    fromAddress: 'Degla, Cairo',
    fromLng: 31.277,
  });
  await expect
    .poll(() => page.evaluate(() => window.shown?.body))
    .toContain('دجلة، القاهرة');

  await page.reload();
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(card).toContainText('المعادي، القاهرة');

  await page.unrouteAll();
  await tab(page, t('common.tabs.Settings')).click();
  await button(page, new RegExp(`^${t('settings.signOut')}`)).click();
  await button(sheet(page), t('settings.signOut')).click();
  await expect.poll(storage).not.toMatch(/Maadi|المعادي|دجلة/);
});
