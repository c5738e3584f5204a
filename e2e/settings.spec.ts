import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  button,
  expect,
  field,
  sheet,
  signIn,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
} from './support/app.ts';

const radio = (page, name) => page.getByRole('radio', { name });
const leftOf = async (locator) => (await locator.boundingBox()).x;

test('acceptance 11: in Arabic the layout runs right to left and every label changes', async ({
  open,
  server,
}) => {
  const user = await signUp(server, { displayName: 'منى' });
  const page = await open(user);
  await tab(page, 'Settings').click();
  expect(await leftOf(tab(page, 'Home'))).toBeLessThan(
    await leftOf(tab(page, 'Settings')),
  );

  await radio(page, 'العربية').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await leftOf(tab(page, 'الرئيسية'))).toBeGreaterThan(
    await leftOf(tab(page, 'الإعدادات')),
  );
  expect(await leftOf(radio(page, 'فاتح'))).toBeGreaterThan(
    await leftOf(radio(page, 'غامق')),
  );
  // A language is named in itself, and that is the only English left on any tab.
  for (const name of ['الرئيسية', 'رحلاتي', 'المحفوظات', 'الإعدادات']) {
    await tab(page, name).click();
    const spoken = (await page.locator('body').ariaSnapshot())
      .replace(/^\s*- '?\/url.*|^\s*- '?\w+|\[[\w=]+\]/gm, '')
      .replace('English', '');
    expect(spoken).toContain(name);
    expect(spoken).not.toMatch(/[a-z]/i);
  }

  await expect.poll(async () => (await user.ok.get('/me')).language).toBe('ar');
  await page.reload();
  await expect(tab(page, 'الإعدادات')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('the theme and permissions follow the device, and settings are saved, a theme chosen offline too', async ({
  open,
  server,
}) => {
  const user = await signUp(server);
  const saved = () => expect.poll(() => user.ok.get('/me'));
  const page = await open(user, {
    permissions: ['notifications', 'geolocation'],
  });
  await tab(page, 'Settings').click();

  await expect(text(page, /^Allowed$/)).toBeVisible();
  const notifications = page.getByRole('switch', { name: /^Notifications/ });
  await expect(notifications).toBeChecked();
  await notifications.click();
  await page.reload();
  await tab(page, 'Settings').click();
  await expect(notifications).not.toBeChecked();

  for (const [colorScheme, colour] of [
    ['dark', 'rgb(224, 224, 224)'],
    ['light', 'rgb(51, 51, 51)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await expect(text(page, /^Mona$/)).toHaveCSS('color', colour);
  }

  await button(page, 'Edit profile').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo (optional)').click();
  const buffer = await sharp({
    create: { width: 40, height: 40, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await (
    await chooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Change photo')).toBeVisible();
  await field(page, 'Name').fill('Mona Adel');
  await button(page, 'Save').click();
  await expect(text(page, 'Mona Adel')).toBeVisible();
  await page.getByRole('switch', { name: 'Share my phone number' }).click();
  await saved().toMatchObject({
    displayName: 'Mona Adel',
    sharePhone: true,
    photoUrl: expect.any(String),
  });
  await expect
    .poll(() =>
      page
        .locator('img:visible')
        .first()
        .evaluate((img) => img.naturalWidth),
    )
    .toBe(320);

  await page.context().setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await radio(page, 'Dark').click();
  await expect(text(page, 'Mona Adel')).toHaveCSS(
    'color',
    'rgb(224, 224, 224)',
  );
  await page.context().setOffline(false);
  await saved().toMatchObject({ theme: 'dark' });

  await button(page, 'Edit profile').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await saved().not.toHaveProperty('photoUrl');

  await button(page, /^Sign out/).click();
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(async () => (await user.get('/me')).status).toBe(401);
});

test('a user exports their data and deletes their account', async ({
  open,
  server,
}) => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  const trip = await driver.publish();
  await driver.seat(rider, trip);
  const page = await open(rider);
  await tab(page, 'Settings').click();

  const download = page.waitForEvent('download');
  await button(page, /^Export my data/).click();
  const data = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(data).toMatchObject({
    profile: { phone: rider.phone },
    trips: [{ id: trip.id }],
  });

  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await button(sheet(page), 'Delete my account').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(text(page, 'Your account was deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Mona|Karim|\+201/);
  expect((await driver.ok.get(`/trips/${trip.id}`)).seatsTaken).toBe(0);
  await (await signIn(server, rider.phone)).get('/me').expect(403);
});
