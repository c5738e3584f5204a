export const placeProblems = {} as const;
