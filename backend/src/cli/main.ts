import { Refusal } from '@carpool/common';
import { CommandError } from './command-error.ts';
import { createProgram } from './program.ts';

try {
  await createProgram().parseAsync();
} catch (error) {
  const isExpected = error instanceof CommandError || error instanceof Refusal;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
