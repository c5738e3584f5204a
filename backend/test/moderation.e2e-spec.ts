import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { createProgram } from '../src/cli/program.ts';
import {
  client,
  connect,
  nextEvent,
  signIn,
  signUp,
  signUpDriver,
} from './support/people.ts';
import { itemsAt, makeRegular, weekly } from './support/ties.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

beforeEach(() => {
  const { databaseUrl, jwtSecret, dataDir } = server.config;
  jest.replaceProperty(process, 'env', {
    ...process.env,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: jwtSecret,
    CARPOOL_DATA_DIR: dataDir,
  });
  // A command reads the real clock, so that is moved to the server's day.
  const shift = server.clock.now() - Date.now();
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
});
afterEach(() => void jest.restoreAllMocks());

/** Runs the operator's command beside the running server, and gives what it printed. */
async function carpool(...words: string[]) {
  const log = jest
    .spyOn(console, 'log')
    .mockClear()
    .mockImplementation(() => {});
  await createProgram().parseAsync(words, { from: 'user' });
  return log.mock.calls.join('\n');
}

const verify = ({ phone }) =>
  client(server).post('/auth/otp/verify', { phone, code: '000000' });

it('lists a report, suspends its subject at once and everywhere, and reinstates them', async () => {
  const [driver, other, rider] = [
    await signUpDriver(server),
    await signUpDriver(server),
    await signUp(server),
  ];
  await makeRegular(driver, rider, await weekly(driver));
  const trip = await driver.publish({ departAt: '2027-01-15T10:00' });
  const ridden = await other.publish({ departAt: '2027-01-16T10:00' });
  await other.seat(driver, ridden);
  const report = await rider.ok.post('/reports', {
    userId: driver.id,
    reason: 'harassment',
    message: 'Shouted\n\u001b[2Jat me',
  });

  expect(await carpool('reports', 'list')).toBe(
    [
      `${report.id}  2027-01-10 06:00  harassment  open`,
      `  About:      ${driver.id} ${driver.phone} Karim`,
      '  Reporters:  1',
      `  From:       ${rider.id} ${rider.phone} Mona`,
      '  Message:    Shouted [2Jat me',
    ].join('\n'),
  );

  const cut = nextEvent(await connect(server, driver), 'disconnect');
  await carpool('accounts', 'suspend', driver.phone.replace('+2', ''));
  await cut;
  await driver.get('/me').expect(401);
  expect((await verify(driver).expect(403)).body.code).toBe(
    'account_suspended',
  );
  expect((await rider.ok.get(`/trips/${trip.id}`)).status).toBe('cancelled');
  expect((await other.ok.get(`/trips/${ridden.id}`)).seatsTaken).toBe(0);
  expect(
    await itemsAt(rider, '/standing-seats', { status: 'accepted' }),
  ).toEqual([]);
  expect((await rider.notices()).map(({ kind }) => kind)).toContain(
    'trip_cancelled',
  );
  server.clock.set('2027-01-12T06:00');
  await server.runTimedJobs();
  for (const date of ['2027-01-12T07:30', '2027-01-25T07:30']) {
    expect(await rider.search({ date })).toEqual([]);
  }
  expect(await carpool('reports', 'list')).toBe('No reports.');

  await carpool('accounts', 'reinstate', driver.id);
  await driver.get('/me').expect(401);
  expect((await (await signIn(server, driver.phone)).ok.get('/me')).id).toBe(
    driver.id,
  );
});

it('keeps a number suspended after its account is deleted', async () => {
  const person = await signUp(server);
  await carpool('accounts', 'suspend', person.id);
  await carpool('accounts', 'delete', person.id, '--yes');
  await verify(person).expect(403);
  await carpool('accounts', 'reinstate', person.phone);
  expect((await verify(person).expect(200)).body.isNew).toBe(true);
  await expect(carpool('accounts', 'suspend', person.id)).rejects.toThrow(
    'its number was not kept',
  );
});

it('closes a report, and names an id that it does not know', async () => {
  const [one, other] = [await signUp(server), await signUp(server)];
  const { id } = await one.ok.post('/reports', {
    userId: other.id,
    reason: 'money',
  });
  await carpool('reports', 'close', id);
  expect(await carpool('reports', 'list', '--all')).toContain(
    `${id}  2027-01-10 06:00  money  closed`,
  );
  await expect(carpool('reports', 'close', 'twelve')).rejects.toThrow(
    'No open report has the id "twelve"',
  );
  await expect(carpool('accounts', 'suspend', '01099999999')).rejects.toThrow(
    'No account has',
  );
});
