/** EGP for one seat. The driver counts as one share. */
export function costShare(fuelCost: number, seatsTaken: number): number {
  return Math.ceil(fuelCost / (seatsTaken + 1));
}

/** EGP for one seat once this many more are taken. */
export function shareWith(
  trip: { fuelCost: number; seatsTaken: number },
  moreSeats: number,
): number {
  return costShare(trip.fuelCost, trip.seatsTaken + moreSeats);
}
