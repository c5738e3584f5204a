import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  signUp,
  tab,
  text,
  toast,
} from '../support/app.ts';
import {
  confirm,
  jan,
  NAMED_ENDS,
  onDay,
  openAsDriver,
  publishCommute,
  scheduleInput,
  topUpAt,
} from '../support/commutes.ts';
import { tour } from '../support/tour.ts';

tour('schedules', async ({ server, open, t, stop, language }) => {
  const { driver, rider, tripOn, skip, edit } = await publishCommute(
    server,
    {
      ...NAMED_ENDS,
      returnTime: '17:00',
      weekdayTimes: { 4: '06:30' },
      overrides: [{ ...onDay('2027-01-19'), departTime: '09:00' }],
    },
    { language },
  );
  const second = await signUp(server, {
    displayName: 'عبد الرحمن محمد الشناوي',
  });
  for (const date of jan(11, 12)) await driver.seat(rider, await tripOn(date));
  await driver.seat(second, await tripOn('2027-01-11'));
  await skip({ from: '2027-01-20', to: '2027-01-21' });
  const saturdays = await driver.ok.post(
    '/schedules',
    scheduleInput(driver, {
      ...NAMED_ENDS,
      weekdays: [6],
      departTime: '10:00',
      endDate: '2027-01-16',
    }),
  );

  const page = await openAsDriver(open, driver);
  const dayMarked = (mark) =>
    button(
      byTestId(page, 'calendar'),
      new RegExp(t(`schedules.marks.${mark}`)),
    ).first();
  const stopAtSheet = async (name, ready) => {
    await expect(ready).toBeInViewport({ ratio: 1 });
    await stop(page, name);
  };
  const close = () => confirm(page, t('common.close'));
  const openSchedules = () => tab(page, t('common.tabs.Schedules')).click();

  await openSchedules();
  await expect(byTestId(page, 'schedule-card')).toHaveCount(2);
  await stop(page, 'schedules');
  await byTestId(page, 'schedule-card').last().click();
  await text(page, t('schedules.addReturn')).click();
  await stopAtSheet(
    'schedule-add-return',
    button(page, t('schedules.publish')),
  );
  await close();
  await button(page, t('common.back')).click();
  await byTestId(page, 'schedule-card').first().click();
  await expect(dayMarked('booked')).toBeVisible();
  await stop(page, 'schedule');

  await dayMarked('skipped').click();
  await stopAtSheet(
    'schedule-skipped-day',
    button(page, t('schedules.restoreDay')),
  );
  await close();
  await dayMarked('later').click();
  await stopAtSheet('schedule-later-day', button(page, t('schedules.skipDay')));
  await close();
  await dayMarked('booked').click();
  await stopAtSheet('schedule-day', button(page, t('schedules.skipDay')));
  await button(page, t('schedules.skipDay')).click();
  await stopAtSheet(
    'schedule-skip',
    button(page, t('schedules.stop.skip.andTell')),
  );
  await close();
  await dayMarked('booked').click();
  await text(page, t('schedules.changeOneTrip')).click();
  await expect(text(page, t('offer.booked'))).toBeVisible();
  await stop(page, 'edit-trip');
  await button(page, t('common.back')).click();

  await text(page, t('schedules.stop.delete.action')).scrollIntoViewIfNeeded();
  await stop(page, 'schedule-actions');
  await text(page, t('schedules.stop.pause.action')).click();
  await stopAtSheet(
    'schedule-pause',
    button(page, t('schedules.stop.pause.andTell')),
  );
  await close();
  await text(page, t('schedules.stop.delete.action')).click();
  await stopAtSheet(
    'schedule-delete',
    button(page, t('schedules.stop.delete.andTell')),
  );
  await close();
  await text(page, t('schedules.duplicate')).click();
  await text(page, t('schedules.otherReturnTimes')).click();
  await text(page, t('schedules.addReturn')).evaluate((label) =>
    label.scrollIntoView(),
  );
  await stop(page, 'offer-return-times');
  await button(page, t('schedules.publish')).click();
  await stopAtSheet('offer-clash', button(page, t('offer.clash.publish')));
  await close();
  await button(page, t('common.back')).click();
  await button(page, t('schedules.takeLeave')).click();
  await dayMarked('empty').click();
  await text(page, t('schedules.pickLastDay')).scrollIntoViewIfNeeded();
  await stop(page, 'schedule-days-off');
  await button(page, t('schedules.edit')).click();
  await expect(button(page, t('schedules.review'))).toBeVisible();
  await stop(page, 'edit-schedule');
  await button(page, t('common.back')).click();
  await text(page, t('schedules.otherTimes')).click();
  await button(page, t('schedules.ramadan')).click();
  await field(page, t('offer.time')).fill('08:00');
  await stop(page, 'schedule-times');
  await button(page, t('schedules.review')).click();
  await expect(sheet(page).getByTestId('affected-trip')).toHaveCount(2);
  await stopAtSheet(
    'schedule-review',
    button(page, t('schedules.saveAndKeep')),
  );
  await confirm(page, t('schedules.saveAndKeep'));
  await button(toast(page), t('common.dismiss')).click();
  await button(page, t('schedules.kept.review')).click();
  await stopAtSheet('schedule-kept', button(page, t('schedules.kept.leave')));
  await close();

  await edit({ active: false, bothLegs: true });
  await page.reload();
  await openSchedules();
  await byTestId(page, 'schedule-card')
    .filter({ hasText: t('schedules.idle.paused') })
    .click();
  await expect(dayMarked('paused')).toBeVisible();
  await stop(page, 'schedule-paused');

  await edit({ active: true, bothLegs: true, overrides: [] });
  await topUpAt(server, '2027-02-04T06:00');
  await page.reload();
  await openSchedules();
  await byTestId(page, 'leg').nth(1).click();
  await button(page, t('schedules.setRamadan')).hover();
  await stop(page, 'schedule-before-ramadan');
  await button(page, t('schedules.setRamadan')).click();
  await expect(field(page, t('schedules.returnTime'))).toHaveValue('15:00');
  await stopAtSheet('schedule-ramadan', button(page, t('schedules.review')));
  await button(page, t('schedules.review')).click();
  await confirm(page, t('offer.save'));
  await expect(button(page, t('schedules.setRamadan'))).toHaveCount(0);

  await topUpAt(server, '2027-03-04T06:00');
  await page.reload();
  await button(page, t('schedules.skipHoliday')).scrollIntoViewIfNeeded();
  await stop(page, 'home-before-eid');
  await button(page, t('schedules.stillDriving')).click();
  await expect(button(page, t('schedules.skipHoliday'))).toHaveCount(0);
  await openSchedules();
  await expect(text(page, t('schedules.idle.ended'))).toBeVisible();
  await stop(page, 'schedules-in-ramadan');
  await byTestId(page, 'schedule-card').last().click();
  await expect(
    button(page, new RegExp(t('schedules.extend', { date: '' }))),
  ).toBeVisible();
  await stop(page, 'schedule-ended');

  // Deleted on another phone, which this one learns when it reconnects.
  await driver.ok.delete(`/schedules/${saturdays.id}`);
  await page.context().setOffline(true);
  await expect(text(page, t('common.offline'))).toBeVisible();
  await page.context().setOffline(false);
  await button(page, t('common.goBack')).hover();
  await stop(page, 'schedule-gone');
});
