export * from './replies.ts';
