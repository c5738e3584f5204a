export const standingSeatProblems = {};
