// A trip under way, for browser tests and tours.
import type { Page } from '@playwright/test';
import { byTestId, MAADI, signUp, signUpDriver, tab } from './app.ts';

export const north = (metres: number) => ({
  latitude: MAADI.lat + metres / 111_195,
  longitude: MAADI.lng,
});

/** Options for `open`: a phone that allows location, this far north of the trip's start. */
export const locatedAt = (metres: number) => ({
  permissions: ['geolocation'],
  geolocation: north(metres),
});

/** Karim's 07:30 trip with Mona seated, at a time when it may start. */
export async function bookedTrip(
  server,
  names = ['Karim', 'Mona'],
  offer = {},
) {
  server.clock.set('2027-01-10T07:10');
  const driver = await signUpDriver(server, { displayName: names[0] });
  const rider = await signUp(server, { displayName: names[1] });
  const trip = await driver.publish(offer);
  const seat = await driver.seat(rider, trip);
  const start = () => driver.ok.post(`/trips/${trip.id}/start`);
  return { driver, rider, trip, seat, start };
}

export async function openTripIn(
  page: Page,
  scope: string,
  myTrips = 'My Trips',
) {
  await tab(page, myTrips).click();
  await tab(page, scope).click();
  await byTestId(page, 'trip-card').last().click();
}
