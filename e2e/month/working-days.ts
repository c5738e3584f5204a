// The days on which nobody opens the app: the jobs run, and the driver drives what is published.
import { addDays } from '@carpool/common';
import { actionsOn } from '../support/commutes.ts';

export function workingDays(server, driver, firstDay: string) {
  let today = firstDay;
  const driven = [];

  async function drive({ id, localTime }) {
    server.clock.set(`${today}T${localTime}`);
    const path = `/trips/${id}`;
    await driver.ok.post(`${path}/start`);
    for (const rider of (await driver.ok.get(`${path}/riders`)).items)
      await driver.ok.post(`/requests/${rider.id}/pickup`);
    driven.push(await driver.ok.post(`${path}/end`));
  }

  /** Stops at 6 in the morning of `date`. */
  async function liveUntil(date: string) {
    const { items } = await driver.ok.get('/schedules');
    const legs = items.toSorted((a, b) => a.isReturn - b.isReturn);
    while (today < date) {
      for (const { id } of legs) {
        const trip = await actionsOn(driver, id).tripOn(today);
        if (trip) await drive(trip);
      }
      today = addDays(today, 1);
      server.clock.set(`${today}T06:00`);
      await server.runTimedJobs();
    }
  }

  /** A line for each day driven: its date, car, and each leg's time and riders. */
  const logbook = () =>
    Object.values(Object.groupBy(driven, (trip) => trip.localDate)).map(
      (trips) =>
        [
          trips[0].localDate.slice(5),
          trips[0].vehicle.plateDigits,
          ...trips.map((trip) => `${trip.localTime}×${trip.seatsTaken}`),
        ].join(' '),
    );

  return { liveUntil, logbook };
}
