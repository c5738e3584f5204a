import { join } from 'node:path';
import { routeBetween, toIso } from '@carpool/common';
import { beforeAll, describe, expect, it } from '@jest/globals';
import {
  dayFromNow,
  eventually,
  useCarpool,
} from '../support/carpool-process.ts';
import { bookASeat, expectBooked } from '../support/main-job.ts';
import { client, signIn, signUp } from '../support/people.ts';

const carpool = useCarpool();

describe('carpool local', () => {
  let env, server;

  beforeAll(async () => {
    env = {
      CARPOOL_DATA_DIR: join(carpool.folder(), 'بيانات المشوار'),
      DATABASE_URL: 'ignored in local mode',
    };
    server = await carpool.start(['local'], env);
  });

  it('prints its address and code, and serves Swagger', async () => {
    expect(server.output).toMatch(new RegExp(`${server.url}/app/[^]*000000`));
    await client(server).get('/api').expect(200).expect('Content-Type', /html/);
  });

  it('serves the web app compressed, caching only what has a hash in its name', async () => {
    const { get } = client(server);
    await get('/').expect(302).expect('Location', '/app/');
    const page = await get('/app/')
      .expect(200)
      .expect('Cache-Control', 'no-cache');
    await get('/app/a/deep/link').expect(200, page.text);
    await get('/app/missing.js').expect(404);
    await get(/src="([^"]+\.js)"/.exec(page.text)[1])
      .expect('Content-Encoding', 'gzip')
      .expect('Cache-Control', /immutable/);
  });

  it('refuses a second process on its folder, and another on its port', async () => {
    const twin = carpool.run(['local'], { ...env, PORT: 0 });
    const rival = carpool.run(['local'], { PORT: server.port });
    expect([await twin.ended, await rival.ended]).toEqual([1, 1]);
    expect(twin.output).toContain('in use by another carpool process');
    expect(rival.output).toContain(`Port ${server.port} is in use`);
  });

  it('keeps bookings and sign-ins through kill -9', async () => {
    const { rider, trip } = await bookASeat(server);
    await server.stop('SIGKILL');
    server = await server.startAgain();
    await expectBooked(rider, trip);
    expect(await server.stop('SIGINT')).toBe(0);
  });

  it('with --lan has no fixed code, and prints a random one', async () => {
    const open = await carpool.start(['local', '--lan'], env);
    const phone = '01099994321';
    const { post, ok } = client(open);
    await post('/auth/otp/verify', { phone, code: '000000' }).expect(400);
    await ok.post('/auth/otp/request', { phone });
    const code = await eventually(() => /4321: (\d{6})/.exec(open.output)[1]);
    await ok.post('/auth/otp/verify', { phone, code });
    await open.stop();
  });
});

it('carpool demo has rides for the search that it suggests, at every start', async () => {
  const first = await carpool.start(['demo']);
  await first.stop();
  const demo = await first.startAgain();
  const [, from, to] = /search (.+) → (.+),/.exec(demo.output);
  const newcomer = await signUp(demo, { phone: '01099990000' });
  const find = async (q) =>
    (await newcomer.ok.get('/geo/search', { q })).items[0];
  const route = routeBetween(await find(from), await find(to));

  expect(
    await newcomer.search({ ...route, date: toIso(Date.now()) }),
  ).not.toEqual([]);
  for (let day = 2; day <= 8; day++) {
    expect(
      await newcomer.search({ ...route, date: `${dayFromNow(day)}T07:30` }),
    ).toHaveLength(3);
  }
  const driver = await signIn(demo, /sign in as (\d+)/.exec(demo.output)[1]);
  expect(
    (await driver.ok.get('/requests', { status: 'pending' })).items,
  ).toHaveLength(2);
  const regular = await signIn(demo, /in Arabic as (\d+)/.exec(demo.output)[1]);
  expect((await regular.ok.get('/standing-seats')).items).toMatchObject([
    { status: 'accepted' },
  ]);
  expect((await regular.ok.get('/circles')).items).toHaveLength(1);
  expect(demo.output).not.toContain('could not');
  await demo.stop();
});
