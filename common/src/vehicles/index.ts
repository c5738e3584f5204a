export * from './plate.ts';
export * from './vehicle.ts';
