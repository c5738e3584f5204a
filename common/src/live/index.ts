export * from './access.ts';
export * from './eta.ts';
export * from './ping.ts';
