export * from './change-vehicle.ts';
export * from './colour.ts';
export * from './plate.ts';
export * from './vehicle.ts';
export * from './usage.ts';
