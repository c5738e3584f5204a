export * from './circle.ts';
export * from './invite-code.ts';
export * from './report.ts';
export * from './visibility.ts';
