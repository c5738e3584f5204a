import {
  button,
  byTestId,
  expect,
  field,
  signUp,
  tab,
  text,
  toast,
} from '../support/app.ts';
import {
  confirm,
  fillCar,
  openAsDriver,
  openVehicles,
  startOffer,
  toggle,
} from '../support/commutes.ts';
import { tour } from '../support/tour.ts';

tour('offering a ride', async ({ server, open, t, stop, language }) => {
  const page = await openAsDriver(open, await signUp(server, { language }));
  const show = async (locator, name) => {
    await locator.evaluate((element) => element.scrollIntoView());
    await stop(page, name);
  };
  await button(page, t('common.tabs.Settings')).click();
  await text(page, t('settings.vehicles')).click();
  await expect(text(page, t('vehicles.none'))).toBeVisible();
  await stop(page, 'vehicles-empty');
  await button(page, t('common.back')).click();
  await expect(text(page, t('vehicles.none'))).toHaveCount(0);
  await button(page, t('common.back')).click();
  await tab(page, t('common.tabs.Schedules')).click();
  await expect(text(page, t('schedules.none'))).toBeVisible();
  await stop(page, 'schedules-empty');
  await startOffer(page, t);
  await stop(page, 'offer-no-car');
  await button(page, t('offer.publish')).click();
  await button(toast(page), t('common.dismiss')).click();
  await stop(page, 'offer-errors');
  await button(page, t('vehicles.add')).click();
  await fillCar(page, 'بطه1234', t);
  await button(page, t('vehicles.showLetters')).click();
  await stop(page, 'vehicle-form');
  await button(page, t('vehicles.save')).click();
  await button(toast(page), t('common.dismiss')).click();
  await field(page, t('offer.fuelCost')).fill(
    language === 'ar' ? '١٢٠' : '120',
  );
  await text(page, t('offer.more')).click();
  await show(page.getByRole('radio'), 'offer-ride');

  await text(page, t('offer.more')).click();
  await toggle(page, t('offer.repeat')).click();
  await toggle(page, t('schedules.addReturn')).click();
  await show(text(page, t('schedules.startDate')), 'offer-repeat');
  await show(byTestId(page, 'publish-preview'), 'offer-preview');
  await button(page, t('schedules.publish')).click();
  await expect(byTestId(page, 'calendar')).toBeVisible();

  await button(toast(page), t('common.dismiss')).click();
  await button(page, t('common.back')).click();
  await tab(page, t('common.tabs.Home')).click();
  await page
    .getByRole('radio', { name: t('home.passenger', { context: 'female' }) })
    .click();
  await openVehicles(page, t);
  await expect(byTestId(page, 'vehicle-card')).toBeVisible();
  await stop(page, 'vehicles');
  await text(page, t('common.delete')).click();
  await confirm(page, t('common.delete'));
  await expect(text(page, t('vehicles.schedules', { count: 1 }))).toBeVisible();
  await stop(page, 'replace-vehicle');
});
