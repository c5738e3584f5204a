export * from './fields.ts';
export * from './holidays.ts';
export * from './replies.ts';
export * from './timetable.ts';
