// `npm test`: every check, or one with `npm test -- <part> [its arguments]`.
import { availableParallelism } from 'node:os';
import { buildServer, buildWebApp } from './builds.ts';
import { secondsSince, SetupError, startIdly, succeeds } from './shell.ts';
import {
  chromiumPath,
  needArabicFont,
  needPython,
  postgresProgram,
} from './tools.ts';

interface Part {
  needs?: (() => unknown)[];
  /** Left out when the user gives arguments. */
  args?: string[];
  /** In a whole run it goes on beside the later parts, and reports last. */
  isIdle?: boolean;
}

interface Result {
  name: string;
  passed: boolean;
  took: string;
}

const needPostgres = (): string => postgresProgram('initdb');
// Jest would leave one of two cores idle.
const JEST_WORKERS = [`--maxWorkers=${Math.min(4, availableParallelism())}`];
const CAN_COMPILE_HERMES =
  process.platform !== 'linux' || process.arch === 'x64';

export const BROWSER_NEEDS = [
  needPostgres,
  chromiumPath,
  needArabicFont,
  buildServer,
  buildWebApp,
];
export const SERVER_NEEDS = [needPostgres, buildServer];

/** Each runs the npm script `test:<name>`. The quickest come first. */
const PARTS: Record<string, Part> = {
  types: {},
  lint: {},
  imports: {},
  unused: {},
  rules: { args: JEST_WORKERS },
  api: { needs: [needPostgres, needPython], args: JEST_WORKERS },
  app: { args: JEST_WORKERS },
  browser: { needs: BROWSER_NEEDS },
  // The next part's installs leave a core free for minutes.
  bundles: { args: CAN_COMPILE_HERMES ? [] : ['--no-bytecode'], isIdle: true },
  system: {
    needs: [needPostgres, buildServer, buildWebApp],
    args: ['--maxWorkers=2'],
  },
};

function npmArgs(name: string, givenArgs: string[]): string[] {
  const args = givenArgs.length ? givenArgs : (PARTS[name]?.args ?? []);
  return ['run', '-s', `test:${name}`, '--', ...args];
}

function passes(name: string, givenArgs: string[]): boolean {
  try {
    for (const need of PARTS[name]?.needs ?? []) need();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    return false;
  }
  return succeeds('npm', npmArgs(name, givenArgs));
}

async function timed(
  name: string,
  run: () => boolean | Promise<boolean>,
): Promise<Result> {
  console.log(`\n=== ${name} ===`);
  const start = performance.now();
  return { name, passed: await run(), took: secondsSince(start) };
}

async function runAll(): Promise<Result[]> {
  const results: Result[] = [];
  const started = new Map<string, () => Promise<boolean>>();
  for (const [name, { isIdle }] of Object.entries(PARTS)) {
    if (isIdle)
      started.set(
        name,
        startIdly('npm', npmArgs(name, []), `.cache/${name}.log`),
      );
    else results.push(await timed(name, () => passes(name, [])));
  }
  for (const [name, finish] of started) results.push(await timed(name, finish));
  return results;
}

/** A failed part does not stop the rest, so one run shows all that is wrong. */
export async function runChecks([only, ...args]: string[]): Promise<boolean> {
  if (only && !Object.hasOwn(PARTS, only)) {
    throw new SetupError(
      `There is no part "${only}". The parts: ${Object.keys(PARTS).join(', ')}.`,
    );
  }
  const results = only
    ? [await timed(only, () => passes(only, args))]
    : await runAll();
  console.log();
  for (const { name, passed, took } of results) {
    console.log(`${passed ? 'ok    ' : 'FAILED'} ${name.padEnd(8)} ${took}`);
  }
  if (!CAN_COMPILE_HERMES) {
    console.log(
      'Hermes has no compiler for Linux on Arm, so bundles stop at JavaScript.',
    );
  }
  const failed = results.filter(({ passed }) => !passed).length;
  console.log(`Parts: ${results.length - failed} passed, ${failed} failed`);
  return failed === 0;
}
