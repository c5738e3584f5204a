import { button, expect, sheet, signUp, tab } from '../support/app.ts';
import { drawnMap } from '../support/map.ts';
import { tour } from '../support/tour.ts';

tour('the map', async ({ server, open, t, stop }) => {
  const page = await open(await signUp(server));
  await tab(page, t('common.tabs.Settings')).click();
  await button(page, t('map.dataTitle')).click();
  await expect(sheet(page)).toContainText('GeoNames');
  await stop(page, 'map-credits');
  await button(sheet(page), t('common.close')).click();

  await tab(page, t('common.tabs.Saved')).click();
  await button(page, t('places.add.custom')).click();
  await drawnMap(page);
  await stop(page, 'map');
});
