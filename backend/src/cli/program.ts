import { Command } from 'commander';

export function createProgram(): Command {
  const program = new Command('carpool')
    .description('Runs and looks after a Shared Ride Carpool server.')
    .showHelpAfterError();
  return program;
}
