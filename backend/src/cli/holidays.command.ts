import {
  addDays,
  dateField,
  type DateRange,
  dateRangeField,
  daysBetween,
  type Field,
  type Holiday,
  text,
} from '@carpool/common';
import type { Command } from 'commander';
import type { HolidaysService } from '../schedules/holidays/holidays.service.ts';
import { CommandError } from './command-error.ts';

/** Longer than any holiday or Ramadan, so most likely a mistyped date. */
const MAX_DAYS = 31;

async function withHolidays(
  work: (holidays: HolidaysService) => Promise<void>,
): Promise<void> {
  const { withApp } = await import('./with-app.ts');
  const { HolidaysService } =
    await import('../schedules/holidays/holidays.service.ts');
  await withApp((app) => work(app.get(HolidaysService)));
}

function parsed<Value>(
  field: Field<Value>,
  raw: unknown,
  label: string,
): Value {
  const result = field.parse(raw);
  if (result.fault) throw new CommandError(`${label}: ${result.fault.message}`);
  return result.value;
}

/** Without `to`, it lasts `days` days. */
function rangeOf(
  from: string,
  to: string | undefined,
  days: number,
): DateRange {
  const last = to ?? addDays(parsed(dateField, from, from), days - 1);
  const range = parsed(dateRangeField, { from, to: last }, `${from} ${last}`);
  if (daysBetween(range.from, range.to) >= MAX_DAYS) {
    throw new CommandError(`A holiday lasts at most ${MAX_DAYS} days.`);
  }
  return range;
}

async function find(holidays: HolidaysService, id: string): Promise<Holiday> {
  const holiday = (await holidays.all()).find((each) => each.id === id);
  if (holiday) return holiday;
  throw new CommandError(`No holiday is called ${id}. See "holidays list".`);
}

function lineOf({ id, from, to, name, estimated }: Holiday): string {
  const note = estimated ? ' (estimated)' : '';
  return `${from}  ${to}  ${id.padEnd(24)}  ${name.en}${note}`;
}

export function addHolidaysCommands(program: Command): void {
  const command = program
    .command('holidays')
    .description('the public holidays and Ramadan dates offered to drivers');

  command
    .command('list')
    .description('list those of the coming year')
    .action(() =>
      withHolidays(async (holidays) => {
        console.log((await holidays.ofComingYear()).map(lineOf).join('\n'));
      }),
    );

  command
    .command('add <from> [to]')
    .description('add a holiday; dates are YYYY-MM-DD')
    .requiredOption('--en <name>', 'its English name')
    .requiredOption('--ar <name>', 'its Arabic name')
    .action((from: string, to: string | undefined, names: Holiday['name']) => {
      const range = rangeOf(from, to, 1);
      const en = parsed(text(60), names.en, '--en');
      const ar = parsed(text(60), names.ar, '--ar');
      const id = `added-${range.from}`;
      const holiday: Holiday = {
        id,
        kind: 'holiday',
        ...range,
        name: { en, ar },
        estimated: false,
      };
      return withHolidays(async (holidays) => {
        if ((await holidays.all()).some((each) => each.id === id)) {
          throw new CommandError(`${id} exists. Move or remove it first.`);
        }
        await holidays.set(id, holiday);
        console.log(lineOf(holiday));
      });
    });

  command
    .command('move <id> <from> [to]')
    .description(
      'give one its announced dates; without [to] it keeps its length',
    )
    .action((id: string, from: string, to?: string) =>
      withHolidays(async (holidays) => {
        const before = await find(holidays, id);
        const days = daysBetween(before.from, before.to) + 1;
        const moved = {
          ...before,
          ...rangeOf(from, to, days),
          estimated: false,
        };
        await holidays.set(id, moved);
        console.log(lineOf(moved));
      }),
    );

  command
    .command('remove <id>')
    .description('stop offering one')
    .action((id: string) =>
      withHolidays(async (holidays) => {
        await find(holidays, id);
        await holidays.set(id, null);
        console.log(`Removed ${id}.`);
      }),
    );

  command
    .command('reset <id>')
    .description('undo your changes to one')
    .action((id: string) =>
      withHolidays(async (holidays) => {
        if (!(await holidays.reset(id))) {
          throw new CommandError(`${id} has no changes to undo.`);
        }
        console.log(`Reset ${id}.`);
      }),
    );
}
