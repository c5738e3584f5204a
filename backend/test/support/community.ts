// A driver and riders who have one of everything, for tests that visit every route.
import sharp from 'sharp';
import { CAR, signUp, signUpDriver } from './people.ts';
import { saveCommute, savePlace } from './places.ts';

export function tinyPhoto() {
  const create = { width: 64, height: 64, channels: 3, background: 'teal' };
  return sharp({ create }).png().toBuffer();
}

export const TIMETABLE = {
  departTime: '09:00',
  weekdays: [0, 1, 2, 3, 4],
  endDate: '2027-03-31',
};

/** With `isPrivate`, the rides are for the driver's circle only. */
export async function buildCommunity(server, { isPrivate = false } = {}) {
  const [driver, rider, regular] = await Promise.all([
    signUpDriver(server),
    signUp(server),
    signUp(server, { displayName: 'سلمى', language: 'ar' }),
  ]);
  const circle = await driver.ok.post('/circles', { name: 'Private circle' });
  for (const member of [rider, regular]) {
    await member.ok.post('/circles/join', { inviteCode: circle.inviteCode });
  }
  const audience = { circleIds: isPrivate ? [circle.id] : [] };
  const trip = await driver.publish(audience);
  const schedule = await driver.ok.post('/schedules', {
    ...driver.offer,
    ...TIMETABLE,
    ...audience,
  });
  const [request, standingSeat, spareVehicle, place, commute, withPhoto] =
    await Promise.all([
      rider.ask(trip, { note: 'Private note' }),
      regular.ok.post(`/schedules/${schedule.id}/standing-seats`, {
        seats: 1,
        weekdays: [0, 2],
        note: 'Private note',
      }),
      driver.ok.post('/vehicles', { ...CAR, model: 'Private model' }),
      savePlace(driver, { label: 'Private label', note: 'Private note' }),
      saveCommute(driver, { label: 'Private route' }),
      driver
        .put('/me/photo')
        .attach('photo', await tinyPhoto(), 'me.png')
        .expect(200),
    ]);
  const photoId = withPhoto.body.photoUrl.split('/').at(-1);
  return {
    driver,
    rider,
    regular,
    circle,
    trip,
    schedule,
    request,
    standingSeat,
    spareVehicle,
    place,
    ...commute,
    photoId,
  };
}

/** All that each of them can list, by person and path. */
export async function viewsOf(people) {
  const paths = [
    '/me',
    '/vehicles',
    '/trips?scope=upcoming',
    '/trips?scope=past',
    '/requests',
    '/schedules',
    '/standing-seats',
    '/places',
    '/routes',
    '/circles',
    '/trusted',
    '/blocks',
    '/inbox',
  ];
  const viewOf = async (person) =>
    Object.fromEntries(
      await Promise.all(
        paths.map(async (path) => [path, await person.ok.get(path)]),
      ),
    );
  return Promise.all(people.map(viewOf));
}
