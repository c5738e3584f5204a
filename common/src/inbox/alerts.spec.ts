import { expect, it } from '@jest/globals';
import { HOUR, toIso } from '../core/calendar.ts';
import { departureReminders, missedNotices } from './alerts.ts';

const NOW = Date.parse('2027-01-10T04:00Z');

it('reminds half an hour before booked trips only', () => {
  const trip = (id, fields) => ({
    id,
    status: 'scheduled',
    departAt: toIso(NOW + 2 * HOUR),
    seatsTaken: 1,
    ...fields,
  });
  const trips = [
    trip('driving', {}),
    trip('riding', { myRequest: { status: 'accepted' } }),
    trip('empty', { seatsTaken: 0 }),
    trip('asked', { myRequest: { status: 'pending' } }),
    trip('cancelled', { status: 'cancelled' }),
    trip('gone', { departAt: toIso(NOW) }),
  ];
  expect(
    departureReminders(trips, NOW).map(({ trip, at }) => [trip.id, at]),
  ).toEqual([
    ['driving', NOW + 1.5 * HOUR],
    ['riding', NOW + 1.5 * HOUR],
  ]);
});

it('catches up on the latest few unread notices of the last day, once', () => {
  const notice = (id, hoursAgo, readAt?) => ({
    id,
    createdAt: toIso(NOW - hoursAgo * HOUR),
    readAt,
  });
  const missed = (notices, told) =>
    missedNotices(notices, told, NOW)
      .map(({ id }) => id)
      .join('');

  expect(
    missed(
      [notice('a', 1), notice('b', 2, 'read'), notice('c', 3), notice('d', 25)],
      [],
    ),
  ).toBe('ca');
  const many = [...'abcdefg'].map((id) => notice(id, 1));
  expect(missed(many, [])).toBe('edcba');
  expect(missed(many, [...'abcde'])).toBe('');
});
