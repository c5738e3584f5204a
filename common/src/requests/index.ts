export * from './ask.ts';
export * from './decide.ts';
