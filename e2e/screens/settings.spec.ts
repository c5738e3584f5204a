import {
  button,
  expect,
  sheet,
  signUp,
  signUpDriver,
  tab,
  text,
} from '../support/app.ts';
import { NAMED_ENDS } from '../support/commutes.ts';
import { tour } from '../support/tour.ts';

/** A browser's reminders are always exact, so the page gets Android's answer in its bundle. */
function denyExactAlarms(page) {
  return page.route('**/index-*.js', async (call) => {
    const bundle = await (await call.fetch()).text();
    await call.fulfill({
      contentType: 'text/javascript',
      body: bundle.replace(
        'readExactAlarms=async function(){return!0}',
        'readExactAlarms=async()=>false',
      ),
    });
  });
}

tour('Settings', async ({ server, open, t, stop }) => {
  const me = await signUp(server, {
    displayName: 'فاطمة الزهراء عبد الرحمن الشناوي',
  });
  await me.ok.post('/circles', { name: 'B12' });
  await me.ok.patch('/me', { circlesOnly: true });
  const page = await open(me, { permissions: ['notifications'] });
  await tab(page, t('common.tabs.Settings')).click();
  await stop(page, 'settings');
  await button(page, t('settings.editProfile')).click();
  await stop(page, 'edit-profile');
  await button(page, t('common.back')).click();

  await button(page, t('map.dataTitle')).click();
  await sheet(page).hover();
  await stop(page, 'map-credits');
  await button(sheet(page), t('common.close')).click();
  await sheet(page).waitFor({ state: 'hidden' });
  await stop(page, 'settings-end');
  await button(page, t('settings.signOut')).click();
  await sheet(page).hover();
  await stop(page, 'sign-out');
  await button(sheet(page), t('common.close')).click();
  await button(page, t('settings.deletion.title')).click();
  await stop(page, 'delete-account');
  await button(page, t('settings.deletion.action')).click();
  await button(page, t('common.notNow')).hover();
  await stop(page, 'delete-account-question');

  const driver = await signUpDriver(server);
  await driver.seat(me, await driver.publish(NAMED_ENDS));
  await denyExactAlarms(page);
  await page.reload();
  await tab(page, t('common.tabs.MyTrips')).click();
  await expect(text(page, t('live.alarms.why'))).toBeVisible();
  await stop(page, 'my-trips-alarms');
  await tab(page, t('common.tabs.Settings')).click();
  await text(page, t('live.alarms.status')).hover();
  await stop(page, 'settings-alarms');
});
