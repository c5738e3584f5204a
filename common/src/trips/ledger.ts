import type { Instant } from '../core/calendar.ts';
import { IdIndex } from '../core/id-index.ts';
import type { NoticeDraft } from '../inbox/notice.ts';
import { type ErrorBody, Refusal, refuse } from '../problems/refusal.ts';
import type { Viewer } from '../trust/visibility.ts';
import { requestAsOf, tripAsOf } from './deadlines.ts';
import type { RequestRecord, TripRecord } from './records.ts';

export interface LedgerState {
  people: Iterable<Viewer>;
  trips: Iterable<TripRecord>;
  /** The trip of each must be among `trips`. */
  requests: Iterable<RequestRecord>;
}

export interface Change<Row> {
  /** Absent for a new row. */
  before?: Row;
  after: Row;
}

export interface LedgerChanges {
  trips: Change<TripRecord>[];
  requests: Change<RequestRecord>[];
  notices: NoticeDraft[];
  /** Declines that were undone, whose notices are to be withdrawn. */
  reopened: RequestRecord[];
  /** One entry for each `tripsCompleted` to add. */
  completedBy: string[];
}

/**
 * A working copy of trips and requests as of `now`. Rules read and write it,
 * and it leaves the given state alone: the caller saves `changes()`, or shows
 * them as a preview.
 */
export class Ledger {
  readonly now: Instant;
  readonly newId: () => string;
  notices: NoticeDraft[] = [];
  readonly completedBy: string[] = [];

  private readonly people = new Map<string, Viewer>();
  private readonly storedTrips = new Map<string, TripRecord>();
  private readonly storedRequests = new Map<string, RequestRecord>();
  private readonly writtenTrips = new Map<string, TripRecord>();
  private readonly writtenRequests = new Map<string, RequestRecord>();
  private readonly requestIdsByTrip = new IdIndex();
  private readonly requestIdsByRider = new IdIndex();

  constructor(state: LedgerState, now: Instant, newId: () => string) {
    this.now = now;
    this.newId = newId;
    for (const person of state.people) this.people.set(person.id, person);
    for (const trip of state.trips) this.storedTrips.set(trip.id, trip);
    for (const request of state.requests) {
      this.storedRequests.set(request.id, request);
      this.index(request);
    }
  }

  person(id: string): Viewer {
    return this.people.get(id) ?? refuse('not_found');
  }

  trip(id: string): TripRecord {
    return tripAsOf(this.recordedTrip(id), this.now);
  }

  trips(): TripRecord[] {
    const ids = [...this.storedTrips.keys(), ...this.writtenTrips.keys()];
    return [...new Set(ids)].map((id) => this.trip(id));
  }

  request(id: string): RequestRecord {
    const request = this.recordedRequest(id);
    return requestAsOf(request, this.recordedTrip(request.tripId), this.now);
  }

  /** Oldest first. */
  requestsOn(tripId: string): RequestRecord[] {
    return this.requestsIn(this.requestIdsByTrip.get(tripId));
  }

  /** Oldest first. */
  requestsBy(riderId: string): RequestRecord[] {
    return this.requestsIn(this.requestIdsByRider.get(riderId));
  }

  /** One rider's on one trip, oldest first. */
  requestsOf(riderId: string, tripId: string): RequestRecord[] {
    return this.requestsOn(tripId).filter(
      ({ passengerId }) => passengerId === riderId,
    );
  }

  /** The trip before deadlines are applied. */
  recordedTrip(id: string): TripRecord {
    return (
      this.writtenTrips.get(id) ??
      this.storedTrips.get(id) ??
      refuse('not_found')
    );
  }

  /** The request before deadlines are applied. */
  recordedRequest(id: string): RequestRecord {
    return (
      this.writtenRequests.get(id) ??
      this.storedRequests.get(id) ??
      refuse('not_found')
    );
  }

  putTrip(trip: TripRecord): TripRecord {
    this.writtenTrips.set(trip.id, trip);
    return trip;
  }

  putRequest(request: RequestRecord): RequestRecord {
    this.writtenRequests.set(request.id, request);
    this.index(request);
    return request;
  }

  changes(): LedgerChanges {
    const requests = [...this.writtenRequests.values()].map((after) => ({
      before: this.storedRequests.get(after.id),
      after,
    }));
    return {
      trips: [...this.writtenTrips.values()].map((after) => ({
        before: this.storedTrips.get(after.id),
        after,
      })),
      requests,
      notices: this.notices,
      reopened: requests
        .filter(({ before }) => before?.status === 'declined')
        .map(({ after }) => after),
      completedBy: this.completedBy,
    };
  }

  private index(request: RequestRecord): void {
    this.requestIdsByTrip.add(request.tripId, request.id);
    this.requestIdsByRider.add(request.passengerId, request.id);
  }

  private requestsIn(ids: string[]): RequestRecord[] {
    return ids
      .map((id) => this.request(id))
      .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  }
}

/** Runs one rule of several, and gives its refusal instead of throwing it. */
export function refusalOf(rule: () => unknown): ErrorBody | undefined {
  try {
    rule();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.body;
    throw error;
  }
}
