import { notices } from '../src/locales/en/notices';
import { i18n } from '../src/services/i18n';
import { destinationOf } from '../src/services/notices/destination';
import { wordNotice } from '../src/services/notices/wording';
import { useSettings } from '../src/stores/settings.store';
import { MONA, noticeOf } from './support/rides';

const KINDS = Object.keys(notices.title);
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
    'Sun 10 Jan, Mon 11 Jan, Tue 12 Jan, Wed 13 Jan, and 2 more days, 7:30\u00a0AM',
    'Maadi → Smart Village',
    'Changed: the time, the route',
  ]);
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
  expect(lines[0]).toMatch(/^Called off by/);
  expect(lines.slice(-3)).toEqual([
    'The schedule is paused.',
    'Called off: Tue 12 Jan.',
    'Still on, as booked: Mon 11 Jan.',
  ]);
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
