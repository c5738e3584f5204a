import { button, expect, field, test, toast } from './support/app.ts';

test('a call that gets no answer in 15 seconds shows the toast with Retry', async ({
  open,
}) => {
  const page = await open();
  await page.route('**/auth/otp/request', () => undefined, { times: 1 });
  // No test clock reaches the browser's own timer, so the first call's is cut short.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      XMLHttpRequest.prototype.send = send;
      window.waitedMs = this.timeout;
      this.timeout /= 100;
      send.call(this, body);
    };
  });
  await field(page, 'Mobile number').fill('01012345678');
  await button(page, 'Send code').click();
  await expect(toast(page)).toContainText('could not be reached');
  expect(await page.evaluate(() => window.waitedMs)).toBe(15_000);
  await button(toast(page), 'Retry').click();
  await expect(field(page, 'Code')).toBeVisible();
});
