export * from './cairo-time.ts';
export * from './calendar.ts';
export * from './digits.ts';
export * from './fields.ts';
export * from './limits.ts';
export * from './page.ts';
export * from './patch.ts';
export * from './point.ts';
