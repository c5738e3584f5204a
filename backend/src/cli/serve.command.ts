import type { Command } from 'commander';
import { createLog } from '../core/logs.ts';
import { dataDir } from './data-folder.ts';
import { openApp } from './open-app.ts';
import { runServer } from './run-server.ts';
import { Settings } from './settings.ts';

async function serve(): Promise<void> {
  const { port, ...config } = Settings.read((settings) => ({
    ...settings.database(),
    codeDelivery: settings.smsGateway(),
    limits: settings.limits(),
    trustProxy: settings.trustProxy(),
    log: createLog(settings.logLevel('info')),
    port: settings.port(),
  }));
  const { log } = config;
  const host = process.env.HOST || '0.0.0.0';
  const app = await openApp({
    ...config,
    dataDir: dataDir(),
    runsTimedJobs: true,
  });
  log.info(
    { host, port: await runServer(app, { port, host, log }) },
    'Listening',
  );
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description(
      'run in production; needs DATABASE_URL, JWT_SECRET and SMS_WEBHOOK_URL',
    )
    .action(serve);
}
