import { distanceM, routeBetween } from '@carpool/common';
import sharp from 'sharp';
import { sampleFiles } from '../backend/test/geo/samples.ts';
import { corner } from '../backend/test/geo/tiny-town.ts';
import {
  button,
  byTestId,
  expect,
  field,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
} from './support/app.ts';
import { importRoads } from './support/map-data.ts';
import {
  dragBy,
  drawnMap,
  longPress,
  marker,
  positionOf,
} from './support/map.ts';
import { choosePlace } from './support/places.ts';

const [LAND, WATER, MAIN_ROAD, ROUTE] = [
  'eeeee4',
  'a6d7e0',
  'e8c98a',
  '2574a8',
];

/** How many of the map's pixels are about this colour. */
async function pixelsOf(page, colour: string) {
  const picture = await (await drawnMap(page)).screenshot();
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  const wanted = Buffer.from(colour, 'hex');
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (wanted.every((part, i) => Math.abs(pixels[at + i] - part) < 12))
      count++;
  }
  return count;
}

async function openTrip(server, open, from, to) {
  const driver = await signUpDriver(server);
  const named = (point) => ({ ...point, address: 'Somewhere' });
  await driver.publish(routeBetween(named(from), named(to)));
  const page = await open(driver, { role: 'driver' });
  await byTestId(page, 'trip-card').first().click();
  return page;
}

async function openPlaceMap(page) {
  await tab(page, 'Saved').click();
  await button(page, 'Add a place').click();
}

test('the map loads on demand, from our server alone, and takes a pin by mouse and by touch', async ({
  server,
  open,
}) => {
  const page = await open(await signUp(server), { hasTouch: true });
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await expect(tab(page, 'Saved')).toBeVisible();
  const loadedScripts = () =>
    page.evaluate(() => [...document.scripts].map(({ src }) => src).join());
  expect(await loadedScripts()).not.toContain('libre-map');

  await openPlaceMap(page);
  expect(await pixelsOf(page, LAND)).toBeGreaterThan(50_000);
  expect(await pixelsOf(page, WATER)).toBeGreaterThan(500);
  await expect(text(page, 'GeoNames · Natural Earth')).toBeVisible();
  expect(fetched.join()).toContain('libre-map');
  expect(fetched.filter((url) => !url.includes(server.url))).toEqual([]);

  // Neither a tap nor a slow pan drops a pin.
  const pin = marker(page, 'pin');
  await page.touchscreen.tap(200, 300);
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(230, 400, { steps: 3 });
  await page.evaluate(() => new Promise((held) => setTimeout(held, 700)));
  await page.mouse.up();
  await expect(pin).toHaveCount(0);

  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 200, y: 350 }],
  });
  await expect(pin).toBeVisible();
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(field(page, 'Address')).toHaveValue(/Cairo|Giza/);
  const touched = await positionOf(pin);

  await longPress(page, { x: 60, y: 90 });
  await expect
    .poll(async () => (await positionOf(pin)).lng)
    .toBeLessThan(touched.lng);
  const pressed = await positionOf(pin);
  await dragBy(pin, 80, 0);
  await expect
    .poll(async () => (await positionOf(pin)).lng)
    .toBeGreaterThan(pressed.lng);
  expect((await positionOf(pin)).lat).toBeCloseTo(pressed.lat, 3);
});

test('imported streets are drawn, credited, searched and driven on', async ({
  server,
  open,
}) => {
  await importRoads(server);
  const page = await openTrip(server, open, corner(2, 1), corner(7, 7));
  await expect(await drawnMap(page)).toHaveAttribute('data-line', 'roads');
  await expect(text(page, '© OpenStreetMap contributors')).toBeVisible();
  expect(await pixelsOf(page, ROUTE)).toBeGreaterThan(50);

  const rider = await open(await signUp(server));
  await openPlaceMap(rider);
  await rider
    .getByRole('button', { name: /^Search/ })
    .last()
    .click();
  await choosePlace(rider, 'شارع الفل', 'Jasmine Street');
  await expect(field(rider, 'Address')).toHaveValue('Jasmine Street, Maadi');
  const at = await positionOf(marker(rider, 'pin'));
  expect(distanceM(at, corner(4, 4))).toBeLessThan(1);
  await expect.poll(() => pixelsOf(rider, MAIN_ROAD)).toBeGreaterThan(50);
});

test('a route from Smouha to Montaza is drawn on Alexandria’s roads', async ({
  server,
  open,
}) => {
  const alexandria = sampleFiles().find((file) => file.includes('alexandria'));
  if (!alexandria)
    console.warn('NOT RUN: CARPOOL_GEO_SAMPLES has no Alexandria.');
  test.skip(!alexandria);
  await importRoads(server, alexandria);
  const smouha = { lat: 31.213, lng: 29.945 };
  const page = await openTrip(server, open, smouha, {
    lat: 31.282,
    lng: 30.017,
  });
  await expect(await drawnMap(page)).toHaveAttribute('data-line', 'roads');
  await expect.poll(() => pixelsOf(page, MAIN_ROAD)).toBeGreaterThan(100);
  expect(await pixelsOf(page, ROUTE)).toBeGreaterThan(100);
});

test('a map opened with no connection draws itself when it returns', async ({
  server,
  open,
}) => {
  const page = await open(await signUp(server));
  // Its script fails first, retry and all, then its worker, and then its data.
  for (const [url, times] of [
    [/libre-map.*\.js/, 2],
    [/worker\.mjs/, 1],
    [/geo\/basemap/, 1],
  ]) {
    await page.context().route(url, (route) => route.abort(), { times });
  }
  await openPlaceMap(page);
  await expect(text(page, 'The map can’t be shown here.')).toBeVisible();
  await expect
    .poll(() => pixelsOf(page, WATER), { timeout: 30_000 })
    .toBeGreaterThan(500);
});

test('without WebGL the map says so, and the rest of the screen works', async ({
  server,
  open,
}) => {
  const page = await open(await signUp(server));
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openPlaceMap(page);
  await expect(text(page, 'The map can’t be shown here.')).toBeVisible();
  await page
    .getByRole('button', { name: /^Search/ })
    .last()
    .click();
  await choosePlace(page, 'Maadi');
  await expect(field(page, 'Address')).toHaveValue('Maadi, Cairo');
});
