export * from './account.ts';
export * from './phone.ts';
export * from './user.ts';
