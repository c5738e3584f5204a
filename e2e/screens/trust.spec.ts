import { circleOf } from '../../backend/test/support/circles.ts';
import {
  button,
  expect,
  field,
  sheet,
  signUp,
  tab,
  text,
} from '../support/app.ts';
import { tour } from '../support/tour.ts';

tour('circles and people', async ({ server, open, t, stop }) => {
  const user = await signUp(server);
  const colleague = await signUp(server, {
    displayName: 'عبد الرحمن محمد عبد العزيز الشناوي',
    gender: 'male',
  });
  const salma = await signUp(server, { displayName: 'Salma Hany' });
  const { id, inviteCode } = await circleOf(colleague, salma);
  await colleague.ok.patch(`/circles/${id}`, {
    name: 'جيران كمبوند ماونتن فيو التجمع الخامس',
  });

  const page = await open(user, { path: `join#${inviteCode}` });
  const back = () => button(page, t('common.back')).click();
  const stopAtSheet = async (title, name) => {
    await page.getByRole('dialog', { name: title }).hover();
    await stop(page, name);
  };
  const closeSheet = async () => {
    await button(sheet(page), t('common.close')).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  await expect(button(page, t('trust.join.action'))).toBeVisible();
  await stop(page, 'join-circle');
  await button(page, t('trust.join.otherCode')).click();
  await field(page, t('trust.invite.code')).fill('0000 1111 2222');
  await button(page, t('trust.join.find')).click();
  await expect(text(page, t('problems.unknown_invite_code'))).toBeVisible();
  await stop(page, 'join-circle-code');
  await back();

  await tab(page, t('common.tabs.Settings')).click();
  await button(page, t('trust.circles.title')).click();
  await expect(text(page, t('trust.circles.none'))).toBeVisible();
  await stop(page, 'circles-empty');
  await button(page, t('trust.circles.create')).click();
  await stopAtSheet(t('trust.circles.create'), 'circle-new');
  await closeSheet();
  await back();

  await user.ok.post('/circles/join', { inviteCode });
  await circleOf(user, colleague, salma);
  await button(page, t('trust.circles.title')).click();
  await expect(button(page, /Smart Village B12/)).toBeVisible();
  await stop(page, 'circles');
  await button(page, /ماونتن فيو/).click();
  await expect(text(page, 'Salma Hany')).toBeVisible();
  await stop(page, 'circle-member');
  await button(page, t('trust.circles.options')).click();
  await button(page, t('trust.circles.leave')).click();
  await button(page, t('common.notNow')).hover();
  await stop(page, 'circle-leave');
  await closeSheet();
  await colleague.ok.delete(`/circles/${id}/members/${user.id}`);
  await expect(text(page, t('trust.circles.gone'))).toBeVisible();
  await stop(page, 'circle-removed');
  await button(page, t('common.goBack')).click();
  await button(page, /Smart Village B12/).click();
  await expect(text(page, 'Salma Hany')).toBeVisible();
  await stop(page, 'circle');
  await button(page, t('trust.circles.options')).click();
  await stopAtSheet('Smart Village B12', 'circle-menu');
  await closeSheet();
  await button(page, t('trust.actionsFor', { name: 'Salma Hany' })).click();
  await stopAtSheet('Salma Hany', 'person-menu');
  await button(page, t('trust.report.open')).click();
  await stopAtSheet(t('trust.report.title', { name: 'Salma Hany' }), 'report');
  await closeSheet();
  await button(page, t('trust.actionsFor', { name: 'Salma Hany' })).click();
  await button(page, t('trust.blocks.add')).click();
  await button(page, t('common.notNow')).hover();
  await stop(page, 'block-question');
  await closeSheet();
  await back();
  await back();

  await button(page, t('trust.peopleTitle')).click();
  await expect(text(page, t('trust.trusted.none'))).toBeVisible();
  await stop(page, 'trusted-empty');
  await tab(page, t('trust.blocks.tab')).click();
  await expect(text(page, t('trust.blocks.none'))).toBeVisible();
  await stop(page, 'blocked-empty');

  await user.ok.put(`/trusted/${colleague.id}`);
  await user.ok.put(`/blocks/${salma.id}`);
  await page.reload();
  await tab(page, t('common.tabs.Settings')).click();
  await button(page, t('trust.peopleTitle')).click();
  await expect(text(page, t('trust.trusted.hint'))).toBeVisible();
  await stop(page, 'trusted');
  await tab(page, t('trust.blocks.tab')).click();
  await expect(text(page, t('trust.blocks.hint'))).toBeVisible();
  await stop(page, 'blocked');
});
