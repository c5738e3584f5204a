import { i18n } from '../src/services/i18n';

const [en, ar] = [i18n.getFixedT('en'), i18n.getFixedT('ar')];

it('keeps a sentence in its own direction when it starts with a name in the other script', () => {
  expect(en('standingSeats.accepted', { name: 'هدى' })).toBe(
    '\u200e\u2068هدى\u2069 is now a regular.',
  );
  expect(ar('standingSeats.accepted', { name: 'Omar' })).toMatch(
    /^\u200f\u2068Omar\u2069 /,
  );
  expect(en('standingSeats.accepted', { name: 'Omar' })).toBe(
    'Omar is now a regular.',
  );
});
