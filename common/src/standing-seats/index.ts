export { askForStandingSeat } from './ask.ts';
export * from './attention.ts';
export * from './days-off.ts';
export * from './decide.ts';
export { endStandingSeatsWhere } from './end.ts';
export * from './present.ts';
export { DAY_DROPPING_REASONS, type StandingSeatRecord } from './records.ts';
export * from './replies.ts';
