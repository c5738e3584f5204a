// Every error code, with its HTTP status and English text. The app adds Arabic.
import { accountProblems } from './account.ts';
import { fieldProblems, generalProblems } from './general.ts';
import { placeProblems } from './places.ts';
import { scheduleProblems } from './schedules.ts';
import { standingSeatProblems } from './standing-seats.ts';
import { tripProblems } from './trips.ts';
import { trustProblems } from './trust.ts';

export const PROBLEMS = {
  ...generalProblems,
  ...fieldProblems,
  ...accountProblems,
  ...tripProblems,
  ...scheduleProblems,
  ...standingSeatProblems,
  ...trustProblems,
  ...placeProblems,
} as const satisfies Record<string, readonly [status: number, text: string]>;

export type ProblemCode = keyof typeof PROBLEMS;
