import { idField, phoneField, toCairo, type UserRecord } from '@carpool/common';
import type { INestApplicationContext } from '@nestjs/common';
import type { Command } from 'commander';
import type { ClosuresService } from '../cascades/accounts/closures.service.ts';
import type { ReportCase, ReportsService } from '../trust/reports.service.ts';
import { CommandError } from './command-error.ts';
import { withApp } from './with-app.ts';

const ACCOUNT = ['<account>', 'its mobile number or its id'] as const;

/** Users' words could otherwise move the terminal's cursor, or pose as another report. */
function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}\u2028\u2029]+/gu, ' ');
}

function describeAccount({
  id,
  displayName,
  phone,
  suspendedAt,
}: UserRecord): string {
  const who = phone ? `${phone} ${printable(displayName)}` : '(deleted)';
  return `${id} ${suspendedAt === null ? '' : '(suspended) '}${who}`;
}

function describeReport(report: ReportCase): string {
  const { localDate, localTime } = toCairo(report.createdAt);
  const state = report.closedAt === null ? 'open' : 'closed';
  return [
    `${report.id}  ${localDate} ${localTime}  ${report.reason}  ${state}`,
    `  About:      ${describeAccount(report.reported)}`,
    `  Reporters:  ${report.reporters}`,
    `  From:       ${describeAccount(report.reporter)}`,
    `  Message:    ${printable(report.message) || '(none)'}`,
  ].join('\n');
}

// The services are imported late, so that `carpool --help` stays quick.
function withReports<Result>(
  work: (reports: ReportsService) => Promise<Result>,
): Promise<Result> {
  return withApp(async (app) => {
    const { ReportsService } = await import('../trust/reports.service.ts');
    return work(app.get(ReportsService));
  });
}

/** A deleted account is found only while its number is still kept. */
async function findAccount(
  app: INestApplicationContext,
  typed: string,
): Promise<UserRecord> {
  const { UsersService } = await import('../users/users.service.ts');
  const { FormerNumbersService } =
    await import('../users/former-numbers.service.ts');
  const [users, formerNumbers] = [
    app.get(UsersService),
    app.get(FormerNumbersService),
  ];
  const phone = phoneField.parse(typed).value;
  const id = phone
    ? ((await users.findByPhone(phone))?.id ??
      (await formerNumbers.userIdOf(phone)))
    : idField.parse(typed).value;
  const user = id ? (await users.byIds([id])).get(id) : undefined;
  if (!user)
    throw new CommandError(`No account has the number or id "${typed}".`);
  if (!user.phone && !(await formerNumbers.isKeptFor(user.id))) {
    throw new CommandError(
      'That account was deleted, and its number was not kept.',
    );
  }
  return user;
}

function actOnAccount(
  action: keyof Pick<ClosuresService, 'suspend' | 'reinstate' | 'delete'>,
  done: string,
): (account: string) => Promise<void> {
  return (account) =>
    withApp(async (app) => {
      const { ClosuresService } =
        await import('../cascades/accounts/closures.service.ts');
      const { id } = await findAccount(app, account);
      await app.get(ClosuresService)[action](id);
      console.log(`Account ${id} ${done}`);
    });
}

function addReportCommands(reports: Command): void {
  reports
    .command('list')
    .description('list the open reports, oldest first')
    .option('--all', 'include the closed ones', false)
    .action(async ({ all }: { all: boolean }) => {
      const cases = await withReports((service) =>
        service.cases({ withClosed: all }),
      );
      console.log(cases.map(describeReport).join('\n\n') || 'No reports.');
    });
  reports
    .command('close')
    .description('close a report without acting on it')
    .argument('<id>')
    .action(async (typed: string) => {
      const id = idField.parse(typed).value;
      const closed =
        id && (await withReports((service) => service.close({ id })));
      if (!closed)
        throw new CommandError(`No open report has the id "${typed}".`);
      console.log(`Report ${id} is closed.`);
    });
}

function addAccountCommands(accounts: Command): void {
  accounts
    .command('suspend')
    .description(
      'sign an account out, bar it, withdraw its rides and close its reports',
    )
    .argument(...ACCOUNT)
    .action(
      actOnAccount('suspend', 'is suspended, and its rides are withdrawn.'),
    );
  accounts
    .command('reinstate')
    .description('let a suspended account sign in again')
    .argument(...ACCOUNT)
    .action(actOnAccount('reinstate', 'can sign in again.'));
  accounts
    .command('delete')
    .description('delete an account for good, for an owner who cannot sign in')
    .argument(...ACCOUNT)
    .requiredOption('--yes', 'confirm that this cannot be undone')
    .action(actOnAccount('delete', 'is deleted.'));
}

export function addModerationCommands(program: Command): void {
  addReportCommands(
    program.command('reports').description('what users reported'),
  );
  addAccountCommands(
    program
      .command('accounts')
      .description('suspend, reinstate or delete an account'),
  );
}
