import type { ProblemCode } from '@carpool/common';
import { accountProblems } from './account';
import { generalProblems } from './general';
import { placeProblems } from './places';
import { scheduleProblems } from './schedules';
import { standingSeatProblems } from './standing-seats';
import { tripProblems } from './trips';
import { trustProblems } from './trust';

export const problems: Record<ProblemCode, string> = {
  ...generalProblems,
  ...accountProblems,
  ...tripProblems,
  ...scheduleProblems,
  ...standingSeatProblems,
  ...trustProblems,
  ...placeProblems,
};
