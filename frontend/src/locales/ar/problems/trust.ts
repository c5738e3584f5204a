export const trustProblems = {};
