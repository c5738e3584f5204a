import { Command } from 'commander';
import { addGeoCommands } from './geo.command.ts';
import { addHolidaysCommands } from './holidays.command.ts';
import { addLocalCommands } from './local.command.ts';
import { addModerationCommands } from './moderation.command.ts';
import { addServeCommand } from './serve.command.ts';

export function createProgram(): Command {
  const program = new Command('carpool')
    .description('Runs and looks after a Shared Ride Carpool server.')
    .showHelpAfterError();
  addLocalCommands(program);
  addServeCommand(program);
  addGeoCommands(program);
  addHolidaysCommands(program);
  addModerationCommands(program);
  return program;
}
