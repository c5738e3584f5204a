export * from './address-book.ts';
export * from './alerts.ts';
export * from './edit-places.ts';
export * from './edit-routes.ts';
export * from './meeting-point.ts';
export * from './place.ts';
export * from './saved-route.ts';
