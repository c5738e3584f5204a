// What a slow phone on a slow link can draw before anything arrives. Nothing here is timed.
import {
  button,
  byTestId,
  expect,
  sheet,
  signUpDriver,
  tab,
  test,
  text,
} from './support/app.ts';
import { publishCommute, scheduleInput } from './support/commutes.ts';

const TRIPS = 200;
const TRIPS_A_SCHEDULE = 10;

/** Holds every matching request, until `release`. */
async function holdBack(page, matches: (url: URL) => boolean) {
  const held: string[] = [];
  const { promise: released, resolve: release } = Promise.withResolvers<void>();
  await page.route(matches, async (route) => {
    held.push(new URL(route.request().url()).pathname);
    await released;
    await route.continue();
  });
  return { held, release };
}

/** Runs in the page: how many upcoming trips the phone has kept. */
function keptTrips() {
  const key = Object.keys(localStorage).find((name) => /queries/.test(name));
  const { queries = [] } =
    JSON.parse(localStorage.getItem(key))?.clientState ?? {};
  const list = queries.find(({ queryKey }) => queryKey.includes('upcoming'));
  return list?.state.data.pages.flatMap(({ items }) => items).length;
}

test('a warm start draws My Trips from the cache before any reply, and mounts only the rows in sight', async ({
  open,
  server,
}) => {
  const driver = await signUpDriver(server);
  for (let minute = 0; minute < TRIPS / TRIPS_A_SCHEDULE; minute++) {
    const departTime = `07:${String(minute).padStart(2, '0')}`;
    await driver.ok.post('/schedules', scheduleInput(driver, { departTime }));
  }
  const page = await open(driver);
  const cards = byTestId(page, 'trip-card');
  const last = cards.filter({ hasText: /Thu 21\sJan.*7:19/ });
  const scrollToEnd = () =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 100_000);
      await expect(last).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 45_000 });
  await tab(page, 'My Trips').click();
  await scrollToEnd();
  await expect.poll(() => page.evaluate(keptTrips)).toBe(TRIPS);

  const [first] = (await driver.ok.get('/trips', { scope: 'upcoming' })).items;
  const api = await holdBack(page, (url) => !url.pathname.startsWith('/app/'));
  await page.routeWebSocket(/socket\.io/, () => undefined);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await driver.ok.patch(`/trips/${first.id}`, { fuelCost: 90 });
  await page.reload();
  await tab(page, 'My Trips').click();

  const soonest = cards.filter({ hasText: /Today.*7:00/ });
  await expect(soonest).toContainText('120 EGP');
  await expect.poll(() => api.held).toContain('/trips');
  expect(await page.getByTestId('trip-card').count()).toBeLessThan(15);

  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await scrollToEnd();
  expect(await page.getByTestId('trip-card').count()).toBeLessThan(25);
  await page.mouse.wheel(0, -100_000);
  api.release();
  await expect(soonest).toContainText('90 EGP');
});

test('Home draws while the on-demand scripts are held back, and a sheet opens once they come', async ({
  open,
  server,
}) => {
  const { driver } = await publishCommute(server);
  const page = await open(driver, { role: 'driver' });
  const scripts = await holdBack(page, ({ pathname }) =>
    /\/(?!index-)[^/]+\.js$/.test(pathname),
  );
  await page.reload({ waitUntil: 'commit' });

  await expect(text(page, 'Smart Village').first()).toBeVisible();
  await button(page, 'Skip tomorrow').click();
  await expect
    .poll(() => scripts.held)
    .toEqual([expect.stringContaining('/parts-')]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  scripts.release();
  await expect(button(sheet(page), 'Skip')).toBeEnabled();
});
