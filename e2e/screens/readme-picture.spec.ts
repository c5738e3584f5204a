// `npm run screenshots` also redraws the README's row of screens.
import { fileURLToPath } from 'node:url';
import { routeBetween } from '@carpool/common';
import sharp from 'sharp';
import { circleOf } from '../../backend/test/support/circles.ts';
import { saveCommute, saveRoute } from '../../backend/test/support/places.ts';
import { i18n } from '../../frontend/src/services/i18n.ts';
import {
  byTestId,
  expect,
  MAADI,
  signUp,
  signUpDriver,
  SMART_VILLAGE,
  tab,
  test,
  text,
} from '../support/app.ts';
import { jan, openSchedule, publishCommute } from '../support/commutes.ts';
import { drawnMap } from '../support/map.ts';
import { askInTurn, openMyTrip } from '../support/requests.ts';

const FILE = new URL('../../docs/images/screens.png', import.meta.url);
const [WIDTH, HEIGHT, GAP, DENSITY] = [390, 800, 16, 1.5];
const PHONE = { width: WIDTH, deviceScaleFactor: DENSITY };

async function photograph(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  return (await page.screenshot()).toString('base64');
}

/** Lays the screens side by side, with a phone's rounded corners. */
async function saveRow(page, screens: string[]) {
  await page.setContent(
    `<style>
      body { margin: 0; display: flex; gap: ${GAP}px; width: max-content }
      img { width: ${WIDTH}px; height: ${HEIGHT}px; border: 1px solid #999; border-radius: 24px }
    </style>
    ${screens.map((png) => `<img src="data:image/png;base64,${png}">`).join('')}`,
  );
  const row = await page.locator('body').screenshot({ omitBackground: true });
  await sharp(row).png({ palette: true }).toFile(fileURLToPath(FILE));
}

async function englishScreens(server, open) {
  const { driver, tripOn, skip } = await publishCommute(
    server,
    { departTime: '07:30', returnTime: '17:00' },
    { displayName: 'Karim Fathy' },
  );
  const [mona, salma, nour] = await Promise.all(
    ['Mona Adel', 'Salma Nabil', 'Nour Hassan'].map((displayName) =>
      signUp(server, { displayName }),
    ),
  );
  await circleOf(driver, mona, salma);
  for (const date of jan(11, 12, 13, 17, 18)) {
    await driver.seat(mona, await tripOn(date));
  }
  await skip({ from: '2027-01-20', to: '2027-01-21' });
  const tomorrow = await tripOn('2027-01-11');
  await askInTurn(server, [salma], tomorrow, { note: 'I have one small bag' });
  await askInTurn(server, [nour], tomorrow);
  const other = await signUpDriver(server, {
    displayName: 'Dina Samir',
    gender: 'female',
  });
  await other.publish({ departAt: '2027-01-10T07:45', fuelCost: 90 });
  await saveCommute(mona, { label: 'To work', alert: true });
  await saveRoute(mona, {
    label: 'Back home',
    from: SMART_VILLAGE,
    to: MAADI,
    usualTime: '17:00',
  });

  const riding = await open(mona, PHONE);
  await expect(text(riding, '2 rides')).toBeVisible();
  const home = await photograph(riding);
  await byTestId(riding, 'route-tile').first().click();
  await drawnMap(riding);
  const search = await photograph(riding);

  const driving = await open(driver, { ...PHONE, role: 'driver' });
  await tab(driving, 'Requests').click();
  await expect(byTestId(driving, 'request-card')).toHaveCount(2);
  const requests = await photograph(driving);
  await openSchedule(driving);
  await expect(text(driving, 'Booked')).toBeVisible();
  return [home, search, await photograph(driving), requests];
}

async function arabicTrip(server, open) {
  const driver = await signUpDriver(
    server,
    { displayName: 'كريم فتحي' },
    { make: 'هيونداي', model: 'إلنترا', colour: 'فضي' },
  );
  const rider = await signUp(server, { displayName: 'منى عادل' });
  const trip = await driver.publish(
    routeBetween(
      { ...MAADI, address: 'المعادي، القاهرة' },
      { ...SMART_VILLAGE, address: 'القرية الذكية، الجيزة' },
    ),
  );
  await driver.seat(rider, trip);
  const page = await open(rider, { ...PHONE, language: 'ar', theme: 'dark' });
  await openMyTrip(page, 'ar');
  await expect(
    text(page, i18n.getFixedT('ar')('tripDetail.yourRequest')),
  ).toBeVisible();
  await drawnMap(page);
  return page;
}

if (process.env.ALL_LOOKS) {
  test('the README’s picture', async ({ server, open }) => {
    test.slow();
    const screens = await englishScreens(server, open);
    const page = await arabicTrip(server, open);
    screens.push(await photograph(page));
    await saveRow(await page.context().newPage(), screens);
  });
}
