// A tour visits a feature’s screens, and audits each stop. `npm run screenshots` also photographs it, in every look.
import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { i18n } from '../../frontend/src/services/i18n.ts';
import { atDoubleTextSize } from '../screens/large-text.ts';
import { expect, test } from './app.ts';

const picturesDir = fileURLToPath(
  new URL('../../.cache/screenshots', import.meta.url),
);

const ALL_LOOKS = ['en', 'ar'].flatMap((language) =>
  ['light', 'dark'].flatMap((theme) =>
    [360, 430].map((width) => ({ language, theme, width })),
  ),
);
const nameOf = ({ language, theme, width }) => `${language}-${theme}-${width}`;
// `npm test` has time for one look, so it takes the tightest.
const TESTED = 'ar-dark-360';
const AUDITED = [TESTED, 'en-light-430'];
const looks = ALL_LOOKS.filter(
  (look) => process.env.ALL_LOOKS || nameOf(look) === TESTED,
);

/** Runs in the page: the visible controls that a thumb could miss. */
function smallTargets() {
  const controls =
    'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll(controls)]
    .filter(
      (control) =>
        control.checkVisibility() && !control.closest('[aria-hidden=true]'),
    )
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 43.5;
    })
    .map(
      (control) => control.getAttribute('aria-label') ?? control.textContent,
    );
}

async function audit(page: Page, name: string) {
  // The builder would send and compile all of axe again, twice, at every stop.
  const axeSource = (await page.evaluate(() => 'axe' in window))
    ? ';'
    : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so axe needs no second page to join their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
  expect.soft(serious, `${name}: accessibility`).toEqual([]);
  expect
    .soft(await page.evaluate(smallTargets), `${name}: targets under 44`)
    .toEqual([]);
}

async function checkLargeText(page: Page, name: string, picture: string) {
  const faults = await atDoubleTextSize(page, async () => {
    if (process.env.ALL_LOOKS) await page.screenshot({ path: picture });
  });
  expect.soft(faults, `${name}: text at 200%`).toEqual([]);
}

/** `visit` gets `open` in the look under test, `t` for its language, and `stop(page, name)`. */
export function tour(title: string, visit) {
  for (const look of looks) {
    test(`tour of ${title}, ${nameOf(look)}`, async ({ server, open }) => {
      test.slow();
      await visit({
        server,
        language: look.language,
        t: i18n.getFixedT(look.language),
        open: (person, options) =>
          open(person, {
            language: look.language,
            colorScheme: look.theme,
            width: look.width,
            ...options,
          }),
        async stop(page: Page, name: string) {
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          // A sheet counts as visible while it is still below the screen.
          for (const risen of await page.getByRole('dialog').all())
            await expect(risen).toBeInViewport();
          await page.evaluate(() => document.fonts.ready);
          const picture = `${picturesDir}/${name}.${nameOf(look)}`;
          if (process.env.ALL_LOOKS)
            await page.screenshot({ path: `${picture}.png` });
          if (AUDITED.includes(nameOf(look))) await audit(page, name);
          if (look.theme === 'dark' && look.width === 360) {
            await checkLargeText(page, name, `${picture}.200.png`);
          }
        },
      });
    });
  }
}
