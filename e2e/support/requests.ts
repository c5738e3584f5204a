import type { Locator, Page } from '@playwright/test';
import { i18n } from '../../frontend/src/services/i18n.ts';
import { byTestId, tab } from './app.ts';
import { pickPlace } from './places.ts';

export * from '../../backend/test/support/requests.ts';

/** Within half an hour of the usual test trip, so that a search finds it with no time set. */
export const JUST_BEFORE = '2027-01-10T07:05';

/** Searches from Maadi to Smart Village, typed in Arabic, and opens the first ride. */
export async function openFoundTrip(page: Page, language = 'en') {
  const t = i18n.getFixedT(language);
  const isArabic = language === 'ar';
  await tab(page, t('trips.findRide')).click();
  await pickPlace(
    page,
    t('places.from'),
    'المعادي',
    isArabic ? 'المعادي' : 'Maadi',
  );
  await pickPlace(
    page,
    t('places.to'),
    'القرية الذكية',
    isArabic ? 'القرية الذكية' : 'Smart Village',
  );
  await byTestId(page, 'trip-card').first().click();
}

export async function openMyTrip(page: Page, language = 'en') {
  await tab(page, i18n.getFixedT(language)('common.tabs.MyTrips')).click();
  await byTestId(page, 'trip-card').first().click();
}

export async function openRequests(page: Page, language = 'en') {
  await tab(page, i18n.getFixedT(language)('common.tabs.Requests')).click();
  return page;
}

export const requestCard = (page: Page, name: string) =>
  byTestId(page, 'request-card').filter({ hasText: name });

/** Drags a card sideways from its middle. */
export async function swipe(card: Locator, dx: number) {
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  const { mouse } = card.page();
  await mouse.down();
  await mouse.move(x + width / 2 + dx, y + height / 2, { steps: 10 });
  await mouse.up();
}
