export const standingSeats = {};
