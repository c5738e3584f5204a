import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

// Metro tries every form of `.ts` before any `.tsx`, so `x.ts` hides `x.ios.tsx`. Jest's resolver doesn't.
it('gives each platform’s twin the extension of the file that it replaces', () => {
  const source = join(__dirname, '../src');
  const platform = /\.(ios|android|native|web)(?=\.tsx?$)/;
  const twins = readdirSync(source, { recursive: true }).filter((path) =>
    platform.test(path),
  );
  expect(twins).not.toEqual([]);
  expect(
    twins.filter(
      (path) => !existsSync(join(source, path.replace(platform, ''))),
    ),
  ).toEqual([]);
});
