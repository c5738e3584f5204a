export const tripDetail = {};
