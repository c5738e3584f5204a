import { button, expect, field, signUp, tab } from '../support/app.ts';
import { importRoads } from '../support/map-data.ts';
import { drawnMap } from '../support/map.ts';
import { choosePlace } from '../support/places.ts';
import { tour } from '../support/tour.ts';

const STREET = { en: 'Jasmine Street', ar: 'شارع الفل' };

tour('imported streets', async ({ server, open, t, stop, language }) => {
  await importRoads(server);
  const page = await open(await signUp(server));
  await tab(page, t('common.tabs.Saved')).click();
  await button(page, t('places.add.custom')).click();
  await button(page, new RegExp(`^${t('places.picker.search')}`))
    .last()
    .click();
  await choosePlace(page, STREET[language]);
  await expect(field(page, t('places.place.address'))).toHaveValue(
    new RegExp(STREET[language]),
  );
  await drawnMap(page);
  await stop(page, 'map-streets');
});
