import {
  addMonths,
  firstWeeks,
  nextCommuteDay,
  toCommutes,
} from '../src/utils/commutes';
import { plateTypo, tidyPlate } from '../src/utils/plate-typing';
import { newRide } from '../src/utils/ride-values';

const schedule = (values = {}) => ({
  id: 'out',
  active: true,
  state: 'running',
  isReturn: false,
  pairedDayShift: 0,
  weekdays: [0, 1, 2, 3, 4],
  departTime: '07:00',
  weekdayTimes: {},
  overrides: [],
  skips: [],
  startDate: '2027-01-10',
  endDate: '2027-04-01',
  ...values,
});
const nightShift = [
  schedule({
    id: 'back',
    isReturn: true,
    pairedScheduleId: 'out',
    pairedDayShift: -1,
    weekdays: [1, 2, 3, 4, 5],
  }),
  schedule({
    pairedScheduleId: 'back',
    pairedDayShift: 1,
    departTime: '22:00',
  }),
];

describe('the plate box', () => {
  const type = (keys, language = 'ar') =>
    [...keys].reduce((box, key) => tidyPlate(box + key, box, language), '');

  it.each([
    ['بطص١٢٣٤', 'ب ط ص ١٢٣٤'],
    ['ب ط ص 1234', 'ب ط ص ١٢٣٤'],
    ['1234 بطص', 'ب ط ص ١٢٣٤'],
    ['هـ هـ هـ 123', 'هـ هـ هـ ١٢٣'],
    ['ا ي 1234', 'أ ى ١٢٣٤'],
    ['بطص 0123', 'ب ط ص ٠١٢٣'],
  ])('turns %s into %s, key by key', (keys, shown) => {
    expect(type(keys)).toBe(shown);
    expect(plateTypo(shown)).toBeUndefined();
  });

  it.each(['بطص 12a', 'بطص 12345', 'بطصع 123', 'ABC 123', 'بطص-123'])(
    'rejects %s',
    (keys) => {
      expect(plateTypo(type(keys))).toBeDefined();
    },
  );

  it('empties in one backspace for each letter and digit', () => {
    let box = type('ههب12', 'en');
    const seen = [];
    for (let press = 0; press < 5; press++)
      seen.push((box = tidyPlate(box.slice(0, -1), box, 'en')));
    expect(seen).toEqual(['هـ هـ ب 1', 'هـ هـ ب', 'هـ هـ', 'هـ', '']);
  });
});

describe('commutes', () => {
  it('pairs the legs, way there first, and puts running ones on top', () => {
    const paused = schedule({
      id: 'paused',
      state: 'paused',
      departTime: '05:00',
    });
    const ids = toCommutes([paused, ...nightShift]).map(({ legs }) =>
      legs.map(({ id }) => id),
    );
    expect(ids).toEqual([['out', 'back'], ['paused']]);
  });

  it('offers Sunday for skipping on a Thursday, and not the morning after a night shift', () => {
    expect(nextCommuteDay(nightShift, '2027-01-14')).toMatchObject([
      { date: '2027-01-17', schedule: { id: 'out' } },
    ]);
  });

  it.each([
    ['06:00', 10],
    ['08:00', 9],
  ])(
    'previews a commute published on Sunday at %s with %i trips',
    (localTime, trips) => {
      const days = firstWeeks(schedule(), [], {
        localDate: '2027-01-10',
        localTime,
      });
      expect(days[0].localDate).toBe('2027-01-09');
      expect(days.filter(({ state }) => state === 'empty')).toHaveLength(trips);
    },
  );

  it('turns the month across a new year', () => {
    expect([addMonths('2027-12', 1), addMonths('2028-01', -1)]).toEqual([
      '2028-01',
      '2027-12',
    ]);
  });
});

it('starts a new ride on the next day that its time is still ahead', () => {
  const now = { localDate: '2027-01-10', localTime: '08:00' };
  expect(newRide(now, { time: '07:30' }).date).toBe('2027-01-11');
  expect(newRide(now, { time: '07:30', weekdays: [0, 3] }).date).toBe(
    '2027-01-13',
  );
  expect(newRide(now, { time: '17:00' }).date).toBe('2027-01-10');
});
