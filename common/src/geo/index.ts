export * from './geo.ts';
export * from './translations.ts';
export * from './words.ts';
