// A driver with a schedule, and short ways to act on it.
import { signUp, signUpDriver } from './people.ts';

export const SUN_TO_THU = [0, 1, 2, 3, 4];

/** Dates in January 2027. */
export const jan = (...days: number[]) =>
  days.map((day) => `2027-01-${String(day).padStart(2, '0')}`);

export const datesOf = (list) => list.map(({ localDate }) => localDate);

export const onDay = (date: string) => ({ from: date, to: date });

export function scheduleInput(driver, input = {}) {
  return {
    ...driver.offer,
    departTime: '07:00',
    weekdays: SUN_TO_THU,
    endDate: '2027-12-31',
    ...input,
  };
}

export function actionsOn(driver, id: string) {
  const path = `/schedules/${id}`;
  const trips = async () => (await driver.ok.get(`${path}/trips`)).items;
  const askWeekly = (rider, input = {}) =>
    rider.ok.post(`${path}/standing-seats`, {
      seats: 1,
      weekdays: SUN_TO_THU,
      ...input,
    });
  return {
    path,
    trips,
    askWeekly,
    tripOn: async (date) =>
      (await trips()).find((trip) => trip.localDate === date),
    edit: (patch) => driver.ok.patch(path, patch),
    skip: (input) => driver.ok.post(`${path}/skips`, input),
    align: (kept) =>
      driver.ok.post(`${path}/align`, {
        tripIds: kept.map(({ tripId }) => tripId),
      }),
    /** The rider asks for a standing seat and the driver accepts. */
    seatWeekly: async (rider, input = {}) =>
      driver.ok.post(
        `/standing-seats/${(await askWeekly(rider, input)).id}/accept`,
      ),
  };
}

export async function publishCommute(server, input = {}, profile = {}) {
  const driver = await signUpDriver(server, profile);
  const schedule = await driver.ok.post(
    '/schedules',
    scheduleInput(driver, input),
  );
  return {
    driver,
    schedule,
    ...actionsOn(driver, schedule.id),
    back: actionsOn(driver, schedule.pairedScheduleId),
    rider: await signUp(server),
  };
}

/** The notices that `action` brings a person, oldest first. */
export async function noticesFrom(person, action) {
  const before = new Set((await person.notices()).map(({ id }) => id));
  await action();
  return (await person.notices()).filter(({ id }) => !before.has(id)).reverse();
}

export async function topUpAt(server, dateTime: string) {
  server.clock.set(dateTime);
  await server.runTimedJobs();
}
