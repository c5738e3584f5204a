// Steps through the driver's screens, in either language.
import type { Page } from '@playwright/test';
import { i18n } from '../../frontend/src/services/i18n.ts';
import { button, byTestId, expect, field, tab, text } from './app.ts';
import { pickPlace } from './places.ts';

export * from '../../backend/test/support/commutes.ts';

const english = i18n.getFixedT('en');

/** Opens Home as a driver, once the app has the server's date. */
export async function openAsDriver(open, driver, options = {}): Promise<Page> {
  const page = await open(driver, { role: 'driver', ...options });
  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('clock') ?? '{}').state?.skewMs,
  );
  return page;
}

export async function startOffer(page: Page, t = english) {
  await tab(page, t('trips.offerRide')).click();
  const [from, to] =
    t('offer.from') === 'From'
      ? ['Maadi', 'Smart Village']
      : ['المعادي', 'القرية الذكية'];
  await pickPlace(page, t('offer.from'), from);
  await pickPlace(page, t('offer.to'), to);
}

export async function openSchedule(page: Page, t = english) {
  await tab(page, t('common.tabs.Schedules')).click();
  await byTestId(page, 'schedule-card').first().click();
  await expect(byTestId(page, 'schedule-summary')).toBeVisible();
}

export async function openVehicles(page: Page, t = english) {
  await tab(page, t('common.tabs.Settings')).click();
  await text(page, t('settings.vehicles')).click();
}

export async function fillCar(page: Page, plate: string, t = english) {
  await field(page, t('vehicles.make')).fill('Nissan');
  await field(page, t('vehicles.model')).fill('Sunny');
  await field(page, t('vehicles.colour')).fill('White');
  await field(page, t('vehicles.plate')).pressSequentially(plate);
}

export const toggle = (scope, name: string) =>
  scope.getByRole('switch', { name });

/** A day of the calendar, by how its name starts: "Mon 11 Jan". */
export const day = (page: Page, date: string) =>
  page
    .getByLabel(new RegExp(`^${date.replaceAll(' ', '\\s')}([,،]|$)`))
    .filter({ visible: true });

/** Confirms in the sheet, and waits for it to go. */
export async function confirm(page: Page, name: string) {
  await button(page.getByRole('dialog').last(), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The next POST to `path` reaches the server, but its reply is lost. */
export function loseReply(page: Page, path: string) {
  let isLost = false;
  return page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

/** As the address search words them, so that they show in the reader's language. */
export const NAMED_ENDS = {
  fromAddress: 'Maadi, Cairo',
  toAddress: 'Smart Village, Giza',
};
