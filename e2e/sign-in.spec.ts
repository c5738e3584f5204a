import {
  button,
  expect,
  field,
  sheet,
  signIn,
  signUp,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';

test('acceptance 1: a first sign-in saves the profile and opens Home', async ({
  open,
  server,
}) => {
  const page = await open();
  await field(page, 'Mobile number').fill('0223456789');
  await button(page, 'Send code').click();
  await expect(text(page, 'This is a landline')).toBeVisible();
  await field(page, 'Mobile number').fill('٠١٠١٢٣٤٥٦٧٨');
  await button(page, 'Send code').click();

  await field(page, 'Code').fill('111111');
  await expect(text(page, 'That code is not right.')).toBeVisible();
  await field(page, 'Code').fill('٠٠٠٠٠٠');

  await button(page, 'Save and continue').click();
  await expect(text(page, 'This is required.')).toHaveCount(2);
  await field(page, 'Name').fill('Mona Adel');
  await page.getByRole('radio', { name: 'Female' }).click();
  await button(page, 'Save and continue').click();

  await expect(text(page, 'Hello, Mona')).toBeVisible();
  await tab(page, 'My Trips').click();
  await expect(text(page, 'No trips yet')).toBeVisible();
  const again = await signIn(server, '+201012345678');
  expect(await again.ok.get('/me')).toMatchObject({
    displayName: 'Mona Adel',
    gender: 'female',
  });

  await page.reload();
  await expect(text(page, 'Hello, Mona')).toBeVisible();
});

test('an unreachable server keeps the form and offers Retry', async ({
  open,
}) => {
  const page = await open();
  await page.route('**/auth/otp/request', (route) => route.abort(), {
    times: 1,
  });
  await field(page, 'Mobile number').fill('01012345678');
  await button(page, 'Send code').click();
  await expect(toast(page)).toContainText('could not be reached');
  await button(toast(page), 'Retry').click();
  await expect(field(page, 'Code')).toBeVisible();
});

test('a revoked token returns to Welcome, and signing in brings back the account’s language', async ({
  open,
  server,
}) => {
  const mona = await signUp(server);
  const page = await open(mona);
  await expect(text(page, 'Nothing planned yet')).toBeVisible();
  await mona.ok.post('/auth/sign-out');
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('token'))).toBeNull();

  const elsewhere = await signIn(server, mona.phone);
  await elsewhere.ok.patch('/me', { language: 'ar' });
  const signInHere = async () => {
    await field(page, 'Mobile number').fill(mona.phone);
    await button(page, 'Send code').click();
    await field(page, 'Code').fill('000000');
  };
  await signInHere();
  await tab(page, 'الإعدادات').click();
  expect((await elsewhere.ok.get('/me')).language).toBe('ar');

  // Unless she has just picked one herself.
  await button(page, /^تسجيل الخروج/).click();
  await button(sheet(page), 'تسجيل الخروج').click();
  await button(page, 'English').click();
  await signInHere();
  await expect(text(page, 'Hello, Mona')).toBeVisible();
  await expect
    .poll(async () => (await elsewhere.ok.get('/me')).language)
    .toBe('en');
});
