export * from './alerts.ts';
export * from './notice.ts';
