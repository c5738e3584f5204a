// Each test gets the built server with an empty database, and a phone-sized browser for each person.
import { fileURLToPath } from 'node:url';
import { test as base, expect, type Page } from '@playwright/test';
import { Jobs } from '../../backend/dist/core/jobs.js';
import { createApp } from '../../backend/dist/create-app.js';
import {
  launch,
  query,
  type TestServer,
} from '../../backend/test/support/test-server.ts';

export { expect };
export * from '../../backend/test/support/people.ts';

const webDir = fileURLToPath(
  new URL('../../frontend/dist/web', import.meta.url),
);

/** Runs in the page: what a phone keeps after signing in. */
function seedStorage({ token, user, settings }) {
  if (localStorage.getItem('settings')) return;
  const keep = (name, state) =>
    localStorage.setItem(name, JSON.stringify({ state, version: 1 }));
  keep('settings', settings);
  if (!token) return;
  localStorage.setItem('token', token);
  keep('session', { token: null, user });
}

/** Runs in the page: keeps the last notification in `window.shown`. */
function watchNotifications() {
  window.Notification = new Proxy(Notification, {
    construct: (Real, args) => (window.shown = new Real(...args)),
    // The headless shell reports "denied" whatever was granted.
    get: (Real, name) => (name === 'permission' ? 'granted' : Real[name]),
  });
}

type Open = (
  person?: object | null,
  options?: Record<string, unknown>,
) => Promise<Page>;

export const test = base.extend<{ server: TestServer; open: Open }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  server: async ({}, use) => {
    const server = await launch({ createApp, Jobs }, { webDir });
    await use(server);
    await server.close();
    // Files are quicker to delete before they reach the disk.
    const database = new URL(server.config.databaseUrl).pathname.slice(1);
    await query(
      process.env.TEST_POSTGRES_URL,
      `drop database ${database} with (force)`,
    );
  },

  /** `open(person)` is signed in, `open()` a fresh install. Other options go to the browser context. */
  open: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (person, options = {}) => {
      const {
        language = 'en',
        theme = 'system',
        role = 'passenger',
        width = 390,
        path = '',
        ...browserOptions
      } = options;
      const context = await browser.newContext({
        viewport: { width, height: 800 },
        // Far from Cairo, so that any use of the device's zone shows.
        timezoneId: 'America/Los_Angeles',
        reducedMotion: 'reduce',
        ...browserOptions,
      });
      contexts.push(context);
      await context.addInitScript(seedStorage, {
        token: person?.token,
        user: person?.user,
        settings: { language, theme, role },
      });
      if (browserOptions.permissions?.includes('notifications'))
        await context.addInitScript(watchNotifications);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      await page.goto(`${server.url}/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export const button = (scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const tab = (scope, name: string | RegExp) =>
  scope.getByRole('tab', { name });
export const sheet = (page: Page) => page.getByRole('dialog').last();
export const toast = (page: Page) => page.getByTestId('toast');

// Screens further down the stack stay in the page, so these look at what shows.
export const text = (scope, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true });
export const field = (scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const byTestId = (scope, id: string) =>
  scope.getByTestId(id).filter({ visible: true });
