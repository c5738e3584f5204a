export const placeProblems = {};
