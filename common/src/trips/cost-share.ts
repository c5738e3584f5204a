/** EGP for one seat. The driver counts as one share. */
export function costShare(fuelCost: number, seatsTaken: number): number {
  return Math.ceil(fuelCost / (seatsTaken + 1));
}
