export const standingSeatProblems = {} as const;
