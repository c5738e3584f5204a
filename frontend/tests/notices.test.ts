import { notices } from '../src/locales/en/notices';
import { learnAddresses } from '../src/services/addresses';
import { i18n } from '../src/services/i18n';
import { destinationOf } from '../src/services/notices/destination';
import { wordNotice, wordReminder } from '../src/services/notices/wording';
import { useSettings } from '../src/stores/settings.store';
import { KARIM, MONA, noticeOf, tripOf } from './support/rides';

const KINDS = Object.keys(notices.title);
const CAR = tripOf().vehicle;
const IDS = {
  scheduleId: 'schedule',
  standingSeatId: 'standing',
  circleName: 'B12',
};

async function inLanguage(language, notice) {
  useSettings.setState({ language });
  await i18n.changeLanguage(language);
  const { title, lines } = wordNotice(notice);
  return [title, ...lines].map((line) =>
    line.replace(/[\u2068\u2069\u200f]/g, ''),
  );
}

it.each(KINDS)(
  'words %s in both languages, and opens a screen of its own',
  async (kind) => {
    const notice = noticeOf({ kind, ...IDS });
    const [english] = await inLanguage('en', notice);
    const [arabic] = await inLanguage('ar', notice);
    expect(english).toMatch(/^[\w ]+$/);
    expect(arabic.replace(/Karim|B12/, '')).toMatch(/^[\u0600-\u06ff ]+$/);
    expect(destinationOf(notice).name).not.toBe('Inbox');
  },
);

it('agrees with the actor’s gender, in Arabic digits', async () => {
  expect(
    await inLanguage('ar', noticeOf({ kind: 'request_received', actor: MONA })),
  ).toEqual([
    'Mona طلبت مقعد',
    'الأحد ١٠ يناير، ٧:٣٠\u00a0ص',
    'Maadi ← Smart Village',
  ]);
});

it('sums up a notice about many days', async () => {
  const dates = [10, 11, 12, 13, 14, 17].map((day) => `2027-01-${day}`);
  const lines = await inLanguage(
    'en',
    noticeOf({ kind: 'trip_changed', dates, changes: ['time', 'route'] }),
  );
  expect(lines.slice(1)).toEqual([
    '6 days from Sun 10 Jan to Sun 17 Jan, 7:30\u00a0AM',
    'Maadi → Smart Village',
    'Changed: the time, the route',
  ]);
});

it.each([
  [
    {
      reason: 'day_skipped',
      dates: ['2027-02-14', '2027-02-15', '2027-02-16'],
    },
    ['No ride with Karim', 'Sun 14 Feb to Tue 16 Feb'],
  ],
  [
    { resumed: true, dates: ['2027-02-14', '2027-02-16'] },
    ['Your ride with Karim is on again', 'Sun 14 Feb, Tue 16 Feb'],
  ],
  [
    { changes: ['time'], localTime: '09:00' },
    ['Karim now leaves at 9:00\u00a0AM'],
  ],
  [
    {
      kind: 'trip_changed',
      changes: ['time'],
      localDate: '2027-01-12',
      localTime: '07:30',
    },
    ['Karim moved your trip', 'Tue 12 Jan, 7:30\u00a0AM'],
  ],
  [
    {
      changes: ['vehicle'],
      car: CAR,
      plate: CAR,
      dates: ['2027-01-12', '2027-01-14'],
    },
    [
      'Karim is driving another car',
      'From Tue 12 Jan',
      expect.stringMatching(/^Kia Rio · .*1234/),
    ],
  ],
])('puts the news of %j in the title', async (details, expected) => {
  const notice = { kind: 'schedule_changed', actor: KARIM, ...details };
  expect(await inLanguage('en', notice)).toEqual(expected);
});

it('gives addresses in the reader’s language, in a notice and a reminder', async () => {
  learnAddresses({ 'Dokki, Giza': { en: 'Dokki, Giza', ar: 'الدقي، الجيزة' } });
  const ends = { fromAddress: 'Dokki, Giza' };
  expect(await inLanguage('ar', noticeOf(ends))).toContain(
    'الدقي، الجيزة ← Smart Village',
  );
  expect(wordReminder(tripOf(ends)).lines[0]).toContain('الدقي، الجيزة');
});

it('tells a regular of a new last day, and of the days that were not booked', async () => {
  const edit = { endDate: '2027-03-04', unbookedDates: ['2027-01-16'] };
  const notice = noticeOf({ kind: 'schedule_changed', ...edit });
  expect((await inLanguage('en', notice)).slice(-2)).toEqual([
    'It now runs until Thu 4 Mar.',
    'Not booked on Sat 16 Jan. You can still ask for single trips.',
  ]);
});

it('tells a regular which booked days a pause calls off, and which still run', async () => {
  const pause = {
    reason: 'schedule_paused',
    cancelledDates: ['2027-01-12'],
    keptDates: ['2027-01-11'],
  };
  const lines = await inLanguage(
    'en',
    noticeOf({ kind: 'schedule_changed', ...pause }),
  );
  expect(lines[0]).toBe('Karim paused your regular ride');
  expect(lines.slice(-2)).toEqual([
    'Called off: Tue 12 Jan.',
    'Still on, as booked: Mon 11 Jan.',
  ]);
});

it('gives both ways’ Ramadan hours in one notice', async () => {
  const dates = ['2027-02-08', '2027-02-09'];
  const edit = {
    dates,
    changes: ['time'],
    otherLeg: { dates, localTime: '15:00' },
  };
  const notice = noticeOf({
    kind: 'schedule_changed',
    ...edit,
    localDate: undefined,
  });
  expect((await inLanguage('en', notice)).at(-1)).toBe(
    'The other way: 3:00\u00a0PM',
  );
});

it('names neither a person nor a cause for what may be a block', async () => {
  const [title] = await inLanguage(
    'en',
    noticeOf({ kind: 'rider_removed', reason: 'unavailable' }),
  );
  expect(title).toBe('A seat or request no longer stands');
});

it('records live-status calls in the local version', async () => {
  process.env.EXPO_PUBLIC_SERVICES = 'local';
  const { notifier } = jest.requireActual(
    '../src/services/notices/chosen-notifier',
  );
  delete process.env.EXPO_PUBLIC_SERVICES;
  await notifier.updateLiveStatus('trip', { eta: '3 min' });
  await notifier.endLiveStatus('trip');
  expect(notifier.liveStatusCalls).toEqual([
    { tripId: 'trip', state: { eta: '3 min' } },
    { tripId: 'trip' },
  ]);
});
