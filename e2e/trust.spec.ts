import { circleOf } from '../backend/test/support/circles.ts';
import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import { openAsDriver, startOffer, toggle } from './support/commutes.ts';

async function openSetting(page, name) {
  await tab(page, 'Settings').click();
  await button(page, name).click();
}

/** Chooses a row of a menu, and says yes to its question. */
async function confirm(page, menu, action) {
  await button(page, menu).click();
  await button(sheet(page), action).click();
  await button(page.getByRole('dialog', { name: /\?$/ }), action).click();
}

test('a circle is made, shared by link with a newcomer, and run by its owner', async ({
  open,
  server,
}) => {
  const owner = await signUpDriver(server);
  const page = await open(owner, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openSetting(page, 'Circles');
  await button(page, 'New circle').click();
  await field(page, 'Circle name').fill('Smart Village B12');
  await button(page, 'Create circle').click();
  await button(page, 'Share invite').click();
  await expect(text(page, 'Invite copied')).toBeVisible();
  const invite = await page.evaluate(() => navigator.clipboard.readText());
  const link = invite.split('\n').at(-1);

  const guest = await open(null, {
    path: link.replace(`${server.url}/app/`, ''),
  });
  await expect(text(guest, 'You are invited to a circle')).toBeVisible();
  await field(guest, 'Mobile number').fill('01112345678');
  await button(guest, 'Send code').click();
  await field(guest, 'Code').fill('000000');
  await field(guest, 'Name').fill('Salma');
  await guest.getByRole('radio', { name: 'Female' }).click();
  await button(guest, 'Save and continue').click();
  await expect(text(guest, 'Smart Village B12')).toBeVisible();
  await guest.reload();
  await button(guest, 'Join').click();
  await expect(byTestId(guest, 'member')).toHaveCount(2);
  await expect(byTestId(guest, 'invite-code')).toHaveCount(0);
  await expect(button(guest, 'Find a ride')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Smart Village B12/).click();
  await confirm(page, 'Options for Salma', 'Remove from circle');
  await expect(byTestId(page, 'member')).toHaveCount(1);
  await expect(text(guest, 'You are no longer in this circle')).toBeVisible();

  await confirm(page, 'Circle options', 'Renew code');
  await expect(text(page, 'The code was renewed.')).toBeVisible();
  const code = await byTestId(page, 'invite-code').innerText();
  await guest.reload();
  await openSetting(guest, 'Circles');
  await button(guest, 'Join by code').click();
  await field(guest, 'Invite code').fill(invite);
  await button(guest, 'Find circle').click();
  await expect(text(guest, 'This code does not work')).toBeVisible();
  await field(guest, 'Invite code').fill(
    code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
  );
  await button(guest, 'Find circle').click();
  await button(guest, 'Join').click();
  await confirm(guest, 'Circle options', 'Leave circle');
  await expect(text(guest, 'No circles yet')).toBeVisible();

  await confirm(page, 'Circle options', 'Delete circle');
  await expect(text(page, 'No circles yet')).toBeVisible();
});

test('a driver trusts, blocks, unblocks and reports a rider', async ({
  open,
  server,
}) => {
  const [driver, rider] = [await signUpDriver(server), await signUp(server)];
  await circleOf(driver, rider);
  const trip = await driver.publish();
  const page = await open(driver);
  await openSetting(page, 'Circles');
  await button(page, /Smart Village B12/).click();

  await button(page, 'Options for Mona').click();
  await button(sheet(page), /^Trust/).click();
  await expect(text(page, 'You now trust Mona.')).toBeVisible();
  await rider.ask(trip);
  const riderPage = await open(rider);
  await tab(riderPage, 'My Trips').click();
  await expect(text(riderPage, 'Accepted')).toBeVisible();

  await confirm(page, 'Options for Mona', 'Block');
  await expect(text(page, 'Mona is blocked.')).toBeVisible();
  expect(await rider.search()).toEqual([]);
  await button(toast(page), 'Undo').click();
  await expect(text(page, 'Mona is unblocked.')).toBeVisible();
  expect(await rider.search()).toHaveLength(1);
  await expect(text(riderPage, 'Cancelled').first()).toBeVisible();

  await button(page, 'Options for Mona').click();
  await button(sheet(page), 'Report').click();
  await button(page, 'Send report').click();
  await expect(text(page, 'This is required.')).toBeVisible();
  await page.getByRole('radio', { name: 'Didn’t turn up' }).click();
  await field(page, 'Details (optional)').fill('Twice this week');
  await button(page, 'Send report').click();
  await expect(text(page, 'Your report was sent.')).toBeVisible();
  expect(
    await server.sql('select reported_id, reason, message from report'),
  ).toEqual([
    { reported_id: rider.id, reason: 'no_show', message: 'Twice this week' },
  ]);

  await page.reload();
  await openSetting(page, 'Trusted and blocked');
  await expect(text(page, 'No trusted riders yet')).toBeVisible();
  await tab(page, 'Blocked').click();
  await button(page, 'Unblock Mona').click();
  await expect(text(page, 'No one is blocked')).toBeVisible();
});

test('a woman offers a trip to the women of her circle', async ({
  open,
  server,
}) => {
  const driver = await signUpDriver(server, { gender: 'female' });
  const [colleague, stranger] = [await signUp(server), await signUp(server)];
  const man = await signUp(server, { gender: 'male' });
  await circleOf(driver, colleague, man);
  const page = await openAsDriver(open, driver);
  await startOffer(page);
  await field(page, 'Total fuel cost (EGP)').fill('120');
  await button(page, /^Notes and who can join/).click();
  await page.getByRole('checkbox', { name: 'Smart Village B12' }).click();
  await expect(
    page.getByRole('checkbox', { name: 'Everyone' }),
  ).not.toBeChecked();
  await toggle(page, 'Women only').click();
  await button(page, 'Publish trip').click();
  await expect(byTestId(page, 'trip-card')).toBeVisible();

  const found = await Promise.all(
    [colleague, stranger, man].map((person) => person.search()),
  );
  expect(found.map((trips) => trips.length)).toEqual([1, 0, 0]);

  await tab(page, 'Home').click();
  await button(page, 'Settings').click();
  await button(page, 'Circles').click();
  await button(page, /Smart Village B12/).click();
  await button(page, 'Offer a ride to this circle').click();
  await expect(
    page.getByRole('checkbox', { name: 'Smart Village B12' }),
  ).toBeChecked();
});
