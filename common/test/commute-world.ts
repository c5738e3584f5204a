// One driver, a few riders and a clock, with rules run and saved as a server does.
import { Ledger, Refusal, routeBetween, ScheduleBook } from '../src/index.ts';

export const DRIVER = 'driver';
export const RIDERS = ['rider-0', 'rider-1', 'rider-2', 'rider-3'];
export const OFFER = {
  ...routeBetween(
    { lat: 29.96, lng: 31.257, address: 'Maadi' },
    { lat: 30.071, lng: 31.02, address: 'Smart Village' },
  ),
  vehicleId: 'car',
  seats: 2,
  fuelCost: 120,
};

const people = [DRIVER, ...RIDERS].map((id) => ({
  id,
  displayName: id,
  gender: 'female',
  circleIds: [],
  blockedIds: [],
  trustedByIds: [],
}));
const vehicles = [{ id: 'car', ownerId: DRIVER, seats: 4 }];

export class CommuteWorld {
  trips = new Map();
  requests = new Map();
  schedules = new Map();
  seats = new Map();
  idsUsed = 0;

  constructor(public now: number) {}

  /** A working copy. Nothing that is done to it is saved. */
  open() {
    const ledger = new Ledger(
      { people, trips: this.trips.values(), requests: this.requests.values() },
      this.now,
      () => `id-${String(++this.idsUsed).padStart(6, '0')}`,
    );
    return new ScheduleBook(ledger, {
      schedules: [...this.schedules.values()],
      standingSeats: [...this.seats.values()],
      vehicles,
    });
  }

  /** Gives the result, or the code of a refusal. */
  preview(rule, book = this.open()) {
    try {
      return { result: rule(book) };
    } catch (error) {
      if (error instanceof Refusal) return { refused: error.body.code };
      throw error;
    }
  }

  run(rule) {
    const book = this.open();
    const outcome = this.preview(rule, book);
    if (outcome.refused) return outcome;
    const { trips, requests, notices } = book.ledger.changes();
    const { schedules, standingSeats } = book.changes();
    for (const { after } of trips) this.trips.set(after.id, after);
    for (const { after } of requests) this.requests.set(after.id, after);
    for (const row of schedules) this.schedules.set(row.id, row);
    for (const row of standingSeats) this.seats.set(row.id, row);
    return {
      ...outcome,
      notices,
      tripsWritten: trips,
      requestsWritten: requests,
    };
  }
}
