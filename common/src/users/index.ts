export * from './phone.ts';
export * from './user.ts';
