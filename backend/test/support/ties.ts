// What the tests of circles, blocks and accounts share.
import { setTimeout } from 'node:timers/promises';
import { actionsOn, scheduleInput } from './commutes.ts';

/** Sunday to Thursday at 07:30. */
export function weekly(driver, input = {}) {
  return driver.ok.post(
    '/schedules',
    scheduleInput(driver, { departTime: '07:30', ...input }),
  );
}

export async function makeRegular(driver, rider, schedule, input = {}) {
  const seat = await actionsOn(driver, schedule.id).askWeekly(rider, input);
  return driver.ok.post(`/standing-seats/${seat.id}/accept`, {
    message: input.message,
  });
}

export async function itemsAt(person, path: string, query = {}) {
  return (await person.ok.get(path, { limit: 100, ...query })).items;
}

export async function idsAt(person, path: string, query = {}) {
  return (await itemsAt(person, path, query)).map(({ id }) => id);
}

/** Gives a function that lists the notices which came after this call. */
export async function noticesFromNow(person) {
  const earlier = await idsAt(person, '/inbox');
  return async () =>
    (await person.notices()).filter(({ id }) => !earlier.includes(id));
}

export async function until(isSo: () => Promise<boolean>) {
  while (!(await isSo())) await setTimeout(20);
}
