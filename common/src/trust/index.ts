export * from './circle.ts';
export * from './invite-code.ts';
export * from './part-ways.ts';
export * from './report.ts';
export * from './visibility.ts';
export * from './women-only.ts';
