export * from './ask.ts';
export * from './bulk.ts';
export * from './decide.ts';
export * from './expiry.ts';
export * from './incoming.ts';
export * from './options.ts';
export * from './riders.ts';
