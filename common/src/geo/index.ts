export * from './geo.ts';
export * from './words.ts';
