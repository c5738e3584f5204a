import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildServer, buildWebApp, installPackages } from './builds.ts';
import { SERVER_NEEDS, BROWSER_NEEDS, runChecks } from './checks.ts';
import { SetupError, succeeds } from './shell.ts';

const SERVING_COMMANDS = ['local', 'demo', 'serve'];

/** Runs it in this process, so that signals reach it. */
async function become(file: string, args: string[]): Promise<boolean> {
  process.argv = [process.execPath, file, ...args];
  await import(pathToFileURL(file).href);
  return true;
}

/** Each gives whether it succeeded. */
const TASKS: Record<string, (args: string[]) => boolean | Promise<boolean>> = {
  build: () => {
    buildServer();
    buildWebApp();
    return true;
  },
  carpool: (args) => {
    buildServer();
    if (SERVING_COMMANDS.includes(args[0] ?? '')) buildWebApp();
    return become('backend/dist/cli/main.js', args);
  },
  test: runChecks,
  bench: (args) => {
    for (const need of SERVER_NEEDS) need();
    return succeeds(process.execPath, ['bench/run.ts', ...args]);
  },
  screenshots: (args) => {
    for (const need of BROWSER_NEEDS) need();
    process.env.ALL_LOOKS = '1';
    return succeeds('npm', [
      'run',
      '-s',
      'test:browser',
      '--',
      ...(args.length ? args : ['screens/']),
    ]);
  },
  'stored-sample': (args) => {
    for (const need of SERVER_NEEDS) need();
    return succeeds(process.execPath, [
      'backend/test/stored-data/make-sample.ts',
      ...args,
    ]);
  },
};

process.chdir(dirname(import.meta.dirname));
// Building needs nothing from Expo's servers.
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';

const [name = '', ...args] = process.argv.slice(2);
try {
  const task = TASKS[name];
  if (!task)
    throw new SetupError(`The tasks: ${Object.keys(TASKS).join(', ')}.`);
  installPackages();
  if (!(await task(args))) process.exitCode = 1;
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
