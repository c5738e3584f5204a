import { button, expect, field, text } from '../support/app.ts';
import { tour } from '../support/tour.ts';

tour('signing in', async ({ open, t, stop }) => {
  const page = await open();
  await expect(field(page, t('signIn.phone'))).toBeVisible();
  await stop(page, 'welcome');
  await page.goto(`${page.url()}join#000011112222`);
  await expect(text(page, t('trust.join.signInFirst'))).toBeVisible();
  await stop(page, 'welcome-invited');
  await field(page, t('signIn.phone')).fill('01012345678');
  await button(page, t('signIn.sendCode')).click();
  await field(page, t('signIn.code')).fill('123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await stop(page, 'enter-code');
  await field(page, t('signIn.code')).fill('000000');
  await expect(text(page, t('signIn.profileTitle'))).toBeVisible();
  await stop(page, 'profile-setup');
});
