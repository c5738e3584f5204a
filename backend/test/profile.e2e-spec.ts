import { LIMITS } from '@carpool/common';
import { describe, expect, it } from '@jest/globals';
import sharp from 'sharp';
import { circleOf } from './support/circles.ts';
import { client, signIn, signUp, signUpDriver } from './support/people.ts';
import { saveCommute } from './support/places.ts';
import { makeRegular, weekly } from './support/ties.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();
const PROFILE = { displayName: 'منى عادل', gender: 'female', language: 'ar' };

const picture = (width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });
const upload = (person, bytes) =>
  person.put('/me/photo').attach('photo', bytes, 'me.jpg');

describe('/me', () => {
  it('is created once, before which a token can do nothing else', async () => {
    const person = await signIn(server);
    await person.get('/me').expect(403);
    await person.get('/me/export').expect(403);
    await person.delete('/me').expect(403);
    const replies = await Promise.all(
      [1, 2, 3].map(() => person.post('/me', PROFILE)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect(await person.ok.get('/me')).toEqual({
      ...PROFILE,
      id: expect.any(String),
      phone: person.phone,
      theme: 'system',
      sharePhone: false,
      circlesOnly: false,
      tripsCompleted: 0,
      createdAt: '2027-01-10T04:00:00.000Z',
    });
  });

  it('changes only what is given and is the user’s to change', async () => {
    const person = await signUp(server);
    const patch = { language: 'ar', theme: 'dark', sharePhone: true };
    await person.ok.patch('/me', {
      ...patch,
      phone: '+201099999999',
      tripsCompleted: 99,
      suspendedAt: 1,
    });
    expect(await person.ok.get('/me')).toEqual({ ...person.user, ...patch });
  });

  it('names each field that it refuses', async () => {
    const person = await signUp(server);
    const { status, body } = await person.patch('/me', {
      displayName: ' \u200f ',
      gender: 'robot',
      theme: 'blue',
    });
    expect([status, Object.keys(body.fields).sort()]).toEqual([
      400,
      ['displayName', 'gender', 'theme'],
    ]);
    expect(
      (await person.patch('/me', { displayName: 'م'.repeat(51) })).body.fields
        .displayName.code,
    ).toBe('too_long');
  });

  it('keeps a woman’s gender while she drives or rides in a women-only trip', async () => {
    const driver = await signUpDriver(server, { gender: 'female' });
    const rider = await signUp(server);
    const trip = await driver.publish({ womenOnly: true });
    await driver.seat(rider, trip);
    const schedule = await weekly(driver, { womenOnly: true, active: false });
    const refusal = async (person) =>
      (await person.patch('/me', { gender: 'male' })).body.fields?.gender.code;

    expect(await refusal(rider)).toBe('women_only_rides_ahead');
    await driver.ok.post(`/trips/${trip.id}/cancel`);
    expect(await refusal(rider)).toBeUndefined();
    expect(await refusal(driver)).toBe('women_only_rides_ahead');
    expect((await driver.ok.get('/me')).gender).toBe('female');
    await driver.ok.patch(`/schedules/${schedule.id}`, { womenOnly: false });
    expect(await refusal(driver)).toBeUndefined();
  });
});

describe('a photo', () => {
  it('is turned upright, resized and stripped of EXIF, for signed-in users only', async () => {
    const person = await signUp(server);
    // Blue on the left, which orientation 6 turns to the top.
    const blue = { width: 600, height: 1200, channels: 3, background: 'blue' };
    const original = await picture(1200, 1200)
      .composite([{ input: { create: blue }, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Artist: 'Mona Adel' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '29/1 57/1 36/1' },
      })
      .jpeg()
      .toBuffer();
    expect(original.includes('Mona Adel')).toBe(true);
    const { photoUrl } = (await upload(person, original).expect(200)).body;

    const { body, headers } = await (
      await signUp(server)
    )
      .get(photoUrl)
      .expect(200);
    expect(headers['cache-control']).toMatch(/^private/);
    const { format, width, height, exif, xmp } = await sharp(body).metadata();
    expect([format, width, height, exif, xmp]).toEqual([
      'jpeg',
      320,
      320,
      undefined,
      undefined,
    ]);
    const [red, , topRightBlue] = await sharp(body)
      .extract({ left: 300, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightBlue).toBeGreaterThan(red);
    await client(server).get(photoUrl).expect(401);
    await (await signIn(server)).get(photoUrl).expect(403);
  });

  it('takes the old one’s place, and can be removed', async () => {
    const person = await signUp(server);
    const first = (
      await upload(person, await picture().png().toBuffer()).expect(200)
    ).body.photoUrl;
    const second = (
      await upload(person, await picture().webp().toBuffer()).expect(200)
    ).body.photoUrl;
    await person.get(first).expect(404);
    expect((await person.ok.patch('/me', { theme: 'dark' })).photoUrl).toBe(
      second,
    );
    expect((await person.ok.delete('/me/photo')).photoUrl).toBeUndefined();
    await person.get(second).expect(404);
  });

  it('may weigh 15 MB and no more', async () => {
    const person = await signUp(server);
    const jpeg = await picture().jpeg().toBuffer();
    await upload(person, Buffer.concat([jpeg], LIMITS.photoBytes)).expect(200);
    const { status, body } = await upload(
      person,
      Buffer.concat([jpeg], LIMITS.photoBytes + 1),
    );
    expect([status, body.params]).toEqual([413, { limit: '15 MB' }]);
  });

  it('must be a whole JPEG, PNG or WebP, or the old one stays', async () => {
    const person = await signUp(server);
    const jpeg = await picture(800, 800).jpeg().toBuffer();
    const { photoUrl } = (await upload(person, jpeg)).body;
    const svg =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const refused = [
      upload(person, Buffer.from('not an image')),
      upload(person, Buffer.from(svg)),
      upload(person, await picture().gif().toBuffer()),
      upload(person, jpeg.subarray(0, jpeg.length / 2)),
      person.put('/me/photo', { photo: 'text' }),
    ];
    for (const { status, body } of await Promise.all(refused)) {
      expect([status, body.fields?.photo.code]).toEqual([400, 'not_a_photo']);
    }
    await person.get(photoUrl).expect(200);
  });
});

it('exports all of a user’s data, past a page, and no one else’s number', async () => {
  const [driver, rider, rude] = [
    await signUpDriver(server),
    await signUp(server),
    await signUp(server),
  ];
  await upload(driver, await picture().jpeg().toBuffer());
  await saveCommute(driver);
  await circleOf(driver, rider);
  await makeRegular(driver, rider, await weekly(driver));
  for (let hour = 10; hour < 20; hour++)
    await weekly(driver, { departTime: `${hour}:00` });
  await driver.ok.put(`/trusted/${rider.id}`);
  await driver.ok.put(`/blocks/${rude.id}`);
  await driver.ok.post('/reports', { userId: rude.id, reason: 'no_show' });
  server.clock.set('2027-01-11T00:00');

  const data = await driver.ok.get('/me/export');
  const counts = Object.entries(data)
    .filter(([, value]) => Array.isArray(value))
    .map(([name, list]) => [name, list.length]);
  expect(Object.fromEntries(counts)).toEqual({
    vehicles: 1,
    places: 2,
    routes: 1,
    schedules: 11,
    standingSeats: 0,
    trips: 110,
    requests: 0,
    circles: 1,
    trusted: 1,
    blocked: 1,
    reports: 1,
    notices: 1,
  });
  expect(data.profile.phone).toBe(driver.phone);
  expect(data.photo).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(JSON.stringify(data).match(/\+201\d{9}/g)).toEqual([driver.phone]);
  const { requests, standingSeats } = await rider.ok.get('/me/export');
  expect([requests.length, standingSeats.length]).toEqual([10, 1]);
  for (const { createdAt } of [data.schedules[0], standingSeats[0]])
    expect(createdAt).toBe('2027-01-10T04:00:00.000Z');
});
