import { expect, it } from '@jest/globals';
import { colourIn } from './colour.ts';

it.each([
  ['ar', 'silver', 'فضي'],
  ['ar', 'Dark  Gray', 'فيراني'],
  ['en', 'ابيض', 'White'],
  ['en', 'بيضاء', 'White'],
  ['en', 'كحلى', 'Navy'],
  ['en', 'لبني', 'Light blue'],
  ['en', 'بني', 'Brown'],
  ['en', 'gray', 'gray'],
  ['ar', 'رصاصي', 'رصاصي'],
  ['ar', 'White, black roof', 'White, black roof'],
])('shows a reader of %s the colour %s as %s', (language, typed, shown) => {
  expect(colourIn(language, typed)).toBe(shown);
});
