import { describe, expect, it } from '@jest/globals';
import { noticesFrom, publishCommute, topUpAt } from './support/commutes.ts';
import { CAR, signUp, signUpDriver } from './support/people.ts';
import { useServer } from './support/use-server.ts';

describe('a vehicle in use', () => {
  const server = useServer();

  it('cannot be deleted or shrunk, and is replaced everywhere in one step', async () => {
    const { driver, rider, path, trips, seatWeekly } = await publishCommute(
      server,
      { returnTime: '17:00' },
    );
    await seatWeekly(rider, { withReturn: true });
    const oneOff = await driver.publish({
      departAt: '2027-03-01T12:00',
      seats: 4,
    });
    const old = `/vehicles/${driver.vehicle.id}`;
    const [today] = await trips();
    server.clock.set('2027-01-10T07:00');
    await driver.ok.post(`/trips/${today.id}/start`);

    const usage = { trips: 20, schedules: 1, seats: 4, riders: 1 };
    expect(await driver.ok.get(`${old}/usage`)).toEqual(usage);
    for (const reply of [
      await driver.delete(old),
      await driver.patch(old, { seats: 3 }),
    ]) {
      expect([reply.status, reply.body]).toMatchObject([
        409,
        { code: 'vehicle_in_use', params: usage },
      ]);
    }
    const small = await driver.ok.post('/vehicles', { ...CAR, seats: 3 });
    expect(
      (await driver.post(`${old}/replace`, { vehicleId: small.id })).body.code,
    ).toBe('vehicle_too_small');

    const { id: vehicleId } = await driver.ok.post('/vehicles', {
      ...CAR,
      make: 'Kia',
      plateDigits: '77',
    });
    expect(
      await noticesFrom(rider, () =>
        driver.ok.post(`${old}/replace`, { vehicleId }),
      ),
    ).toMatchObject([
      {
        kind: 'trip_changed',
        changes: ['vehicle'],
        plate: { plateDigits: '77' },
        car: { make: 'Kia', model: CAR.model },
      },
    ]);
    await driver.ok.delete(old);
    expect((await driver.ok.get(`/trips/${oneOff.id}`)).vehicleId).toBe(
      vehicleId,
    );
    expect(
      (await driver.ok.get(`/trips/${today.id}`)).vehicle.plateDigits,
    ).toBe('1234');
    expect((await driver.ok.get(`${path}/kept`)).items).toEqual([]);
    await topUpAt(server, '2027-01-11T00:05');
    expect((await trips()).at(-1)).toMatchObject({
      localDate: '2027-01-24',
      vehicleId,
    });
  });

  it('tells riders of a new colour, and not of a seat count', async () => {
    const { driver, rider, trips, seatWeekly } = await publishCommute(server);
    await seatWeekly(rider);
    const change = (patch) =>
      noticesFrom(rider, () =>
        driver.ok.patch(`/vehicles/${driver.vehicle.id}`, patch),
      );
    expect(await change({ seats: '٥' })).toEqual([]);
    expect(await change({ colour: 'Red' })).toHaveLength(1);
    expect((await trips())[9].vehicle).toMatchObject({
      colour: 'Red',
      seats: 5,
    });
  });

  it('may go once its schedule is paused, which then needs another to resume', async () => {
    const { driver, path, edit } = await publishCommute(server);
    await edit({ active: false });
    await driver.ok.delete(`/vehicles/${driver.vehicle.id}`);
    await edit({ notes: 'Later' });
    expect(
      (await driver.patch(path, { active: true })).body.fields,
    ).toMatchObject({ vehicleId: { code: 'unknown_vehicle' } });
    const { id: vehicleId } = await driver.ok.post('/vehicles', CAR);
    expect(
      (await edit({ active: true, vehicleId })).effect.created,
    ).toHaveLength(10);
  });

  it('is out of reach of other people', async () => {
    const [owner, stranger] = [
      await signUpDriver(server),
      await signUp(server),
    ];
    const path = `/vehicles/${owner.vehicle.id}`;
    const { id: vehicleId } = await stranger.ok.post('/vehicles', CAR);
    const replies = await Promise.all([
      stranger.get(`${path}/usage`),
      stranger.patch(path, { colour: 'Red' }),
      stranger.delete(path),
      stranger.post(`${path}/replace`, { vehicleId }),
      owner.post(`${path}/replace`, { vehicleId }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([
      404, 404, 404, 404, 404,
    ]);
  });
});
