import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { createProgram } from '../src/cli/program.ts';
import { signUp } from './support/people.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

beforeEach(() => {
  const { databaseUrl, jwtSecret, dataDir } = server.config;
  jest.replaceProperty(process, 'env', {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: jwtSecret,
    CARPOOL_DATA_DIR: dataDir,
  });
  // A command reads the real clock.
  jest.spyOn(Date, 'now').mockReturnValue(server.clock.now());
});
afterEach(() => void jest.restoreAllMocks());

async function holidays(...words: string[]) {
  const log = jest.spyOn(console, 'log').mockClear().mockReturnValue();
  await createProgram().parseAsync(['holidays', ...words], { from: 'user' });
  return log.mock.calls.join('\n');
}

it('offers drivers what the operator has moved, added and removed, with no restart', async () => {
  const driver = await signUp(server);
  const offered = async () => (await driver.ok.get('/holidays')).items;
  const builtIn = await offered();
  expect(builtIn.slice(0, 3)).toMatchObject([
    { id: 'january-25-2027', from: '2027-01-28', estimated: true },
    { kind: 'ramadan', from: '2027-02-08', to: '2027-03-08', estimated: true },
    { id: 'eid-al-fitr-1448', name: { ar: 'عيد الفطر' } },
  ]);
  expect(builtIn.at(-1).id).toBe('coptic-christmas-2028');

  await holidays('move', 'eid-al-fitr-1448', '٢٠٢٧-٠٣-١٠');
  await holidays(
    'add',
    '2027-01-20',
    '--en',
    'Election day',
    '--ar',
    'الانتخابات',
  );
  await holidays('remove', 'january-25-2027');
  expect((await offered()).slice(0, 3)).toMatchObject([
    { id: 'added-2027-01-20', to: '2027-01-20', name: { en: 'Election day' } },
    { kind: 'ramadan' },
    { from: '2027-03-10', to: '2027-03-12', estimated: false },
  ]);
  expect(await holidays('list')).toMatch(
    /^2027-03-10 +2027-03-12 +eid-al-fitr-1448 +Eid al-Fitr$/m,
  );

  await holidays('reset', 'january-25-2027');
  expect((await offered())[1]).toEqual(builtIn[0]);
});

it.each([
  [['move', 'easter', '2027-05-02'], 'No holiday is called easter'],
  [['move', 'labour-day-2027', '2027-04-31'], 'Enter a real date'],
  [
    ['add', '2027-05-02', '2027-05-01', '--en', 'a', '--ar', 'ا'],
    'cannot come before',
  ],
  [
    ['add', '2027-05-02', '2028-05-02', '--en', 'a', '--ar', 'ا'],
    'at most 31 days',
  ],
])('refuses %j', async (words, message) => {
  await expect(holidays(...words)).rejects.toThrow(message);
});
