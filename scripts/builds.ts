// Installs and builds what is missing or out of date, and nothing else.
import { createHash } from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { step } from './shell.ts';

const UNFINISHED_INSTALL = '.cache/installing';
const SHARED_SOURCES = [
  'package-lock.json',
  'tsconfig.base.json',
  'common/*.json',
  'common/src/**/*.*',
];

interface Package {
  version?: string;
  optional?: boolean;
  packages: Record<string, Package>;
}

function readJson(path: string): Package | undefined {
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined;
}

function matchesLockfile(): boolean {
  const { packages } = readJson('package-lock.json') as Package;
  return Object.entries(packages).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') ||
      !version ||
      optional ||
      readJson(`${path}/package.json`)?.version === version,
  );
}

export function installPackages(): void {
  if (!existsSync(UNFINISHED_INSTALL) && matchesLockfile()) return;
  mkdirSync('.cache', { recursive: true });
  writeFileSync(UNFINISHED_INSTALL, '');
  step('Installing packages', 'npm', [
    'ci',
    '--include=dev',
    '--include=optional',
    // No dependency needs one, and ours would come back here.
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
    // The npm that called us passes its own flags on.
    '--global=false',
    '--dry-run=false',
  ]);
  rmSync(UNFINISHED_INSTALL);
}

function fingerprint(sources: string[]): string {
  const files = globSync([...SHARED_SOURCES, ...sources])
    .filter((path) => !path.endsWith('.spec.ts'))
    .sort()
    .map((path) => {
      const { size, mtimeMs } = statSync(path);
      return [path, size, mtimeMs];
    });
  const builtIn = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  return createHash('sha256')
    .update(JSON.stringify([files, builtIn]))
    .digest('hex');
}

/** The stamp lives in the output, so whatever clears the one clears the other. */
function build(
  title: string,
  script: string,
  output: string,
  sources: string[],
): void {
  const stamp = `${output}/.sources`;
  const current = fingerprint(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  rmSync(stamp, { force: true });
  step(title, 'npm', ['run', '-s', '--global=false', script]);
  writeFileSync(stamp, current);
}

export function buildServer(): void {
  build('Building the server', 'build:server', 'backend/dist', [
    'backend/*.json',
    'backend/src/**/*.*',
  ]);
}

export function buildWebApp(): void {
  build('Building the web app', 'build:web', 'frontend/dist/web', [
    'frontend/*.{js,json,ts}',
    'frontend/{assets,scripts,src}/**/*.*',
    'frontend/public/*.*',
  ]);
}
