import { ar } from '../src/locales/ar';
import { en } from '../src/locales/en';

const PLURALS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const stem = (key) =>
  key.replace(/(_female)?(_(zero|one|two|few|many|other))?$/, '');
const stems = (entries) =>
  [...new Set(entries.map(([key]) => stem(key)))].sort();
const slots = (text) =>
  [...text.matchAll(/{{(\w+)}}/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'count')
    .sort();
const [english, arabic] = [flatten(en), flatten(ar)];

it('has every text in both languages', () => {
  expect(stems(arabic)).toEqual(stems(english));
});

it('has all six Arabic forms of every plural', () => {
  const keys = arabic.map(([key]) => key);
  const wanted = [...english, ...arabic]
    .filter(([key]) => key.endsWith('_other'))
    .flatMap(([key]) => PLURALS.map((form) => key.replace(/other$/, form)));
  expect(wanted.filter((key) => !keys.includes(key))).toEqual([]);
});

it('fills the same values into both languages', () => {
  const inEnglish = new Map(english);
  const differing = arabic.filter(
    ([key, text]) =>
      inEnglish.has(key) &&
      String(slots(text)) !== String(slots(inEnglish.get(key))),
  );
  expect(differing).toEqual([]);
});

it('writes Arabic with Arabic digits', () => {
  expect(arabic.filter(([, text]) => /\d/.test(text))).toEqual([]);
});
