import { button, sheet, signUp, tab } from '../support/app.ts';
import { tour } from '../support/tour.ts';

tour('Settings', async ({ server, open, t, stop }) => {
  const me = await signUp(server, {
    displayName: 'فاطمة الزهراء عبد الرحمن الشناوي',
  });
  await me.ok.post('/circles', { name: 'B12' });
  await me.ok.patch('/me', { circlesOnly: true });
  const page = await open(me);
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
});
