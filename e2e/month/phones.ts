// What the people of the month do again and again, each in their own language.
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { i18n } from '../../frontend/src/services/i18n.ts';
import { button, byTestId, expect, sheet, tab } from '../support/app.ts';
import { toggle } from '../support/commutes.ts';

export const en = i18n.getFixedT('en');
export const ar = i18n.getFixedT('ar');

// The map's credit, the word on every plate, and a car as its owner typed it.
const PROPER_NAMES = /GeoNames.+Natural Earth|EGYPT|Nissan|Sunny/g;

const picturesDir = fileURLToPath(
  new URL('../../.cache/screenshots/month', import.meta.url),
);

/** Photographs the page under `npm run screenshots`. */
export async function picture(page: Page, name: string) {
  if (!process.env.ALL_LOOKS) return;
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.screenshot({ path: `${picturesDir}/${name}.png` });
}

/** Opens the app afresh, and waits until it has the server's time. */
export async function reopen(page: Page, server) {
  await page.reload();
  await page.waitForFunction((now) => {
    const { state } = JSON.parse(localStorage.getItem('clock') ?? '{}');
    return Math.abs(Date.now() + state?.skewMs - now) < 60_000;
  }, server.clock.now());
}

/** From a found trip: every week, both ways, without the days in `except`. */
export async function fillWeekly(page: Page, t, except: string[] = []) {
  await button(page, t('tripDetail.requestSeat')).click();
  await page.getByRole('radio', { name: t('standingSeats.everyWeek') }).click();
  for (const name of except) await page.getByRole('checkbox', { name }).click();
  await toggle(sheet(page), t('tripDetail.sheet.withReturn')).click();
}

export async function openStandingSeat(page: Page, t) {
  await tab(page, t('common.tabs.MyTrips')).click();
  await button(page, new RegExp(`^${t('standingSeats.title')}`)).click();
}

export const standingDay = (page: Page, when: string) =>
  byTestId(page, 'standing-day').filter({ hasText: when });

/** From Home. Gives the notices, newest first. */
export async function openInbox(page: Page, t) {
  await button(page, new RegExp(`^${t('notices.inbox')}`)).click();
  return byTestId(page, 'notice');
}

/**
 * The whole screen has no Latin letter, Western digit or middle dot (it reads as an Arabic zero), though the
 * driver chose his places and his car's colour in English.
 */
export async function expectOnlyArabic(page: Page, name: string) {
  const words = async () =>
    (await page.locator('body').innerText()).replace(PROPER_NAMES, '');
  await expect.poll(words).toMatch(/^[^a-z\d·]+$/i);
  await picture(page, name);
}
