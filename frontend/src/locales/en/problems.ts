import { type ProblemCode, PROBLEMS } from '@carpool/common';

/** The server's own English. */
export const problems = Object.fromEntries(
  Object.entries(PROBLEMS).map(([code, [, text]]) => [code, text]),
) as Record<ProblemCode, string>;
