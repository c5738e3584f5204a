import { expect, test } from './support/app.ts';

test('Swagger can call the API under the content security policy', async ({
  page,
  server,
}) => {
  const errors = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  await page.goto(`${server.url}/api`);
  await page
    .getByRole('button', { name: /^GET \/health/i })
    .first()
    .click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();
  await expect(page.locator('.live-responses-table')).toContainText('"ok"');
  expect(errors).toEqual([]);
});
