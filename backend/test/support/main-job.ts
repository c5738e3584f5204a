import { expect } from '@jest/globals';
import { dayFromNow } from './carpool-process.ts';
import { signUp, signUpDriver } from './people.ts';

/** A driver publishes; a rider finds the trip and asks; the driver accepts. */
export async function bookASeat(server) {
  const driver = await signUpDriver(server);
  const rider = await signUp(server, { displayName: 'منى' });
  const departAt = `${dayFromNow(1)}T07:30`;
  const trip = await driver.publish({ departAt });
  expect(await rider.search({ date: departAt })).toContainEqual(
    expect.objectContaining({ id: trip.id }),
  );
  await driver.seat(rider, trip);
  await expectBooked(rider, trip);
  return { driver, rider, trip };
}

export async function expectBooked(rider, trip) {
  expect(await rider.ok.get(`/trips/${trip.id}`)).toMatchObject({
    seatsTaken: 1,
    costShare: 60,
    myRequest: { status: 'accepted' },
  });
}
