// Trips and requests as the API shows them.
import {
  type Instant,
  optionalIso,
  toIso,
  type WallClock,
} from '../core/calendar.ts';
import { type Point, startOf } from '../core/point.ts';
import type { CircleName } from '../trust/circle.ts';
import { isDeleted } from '../users/account.ts';
import {
  type Person,
  type PersonRecord,
  presentPerson,
} from '../users/user.ts';
import type { TripVehicle } from '../vehicles/vehicle.ts';
import { barToAsking } from './ask-again.ts';
import { costShare, shareWith } from './cost-share.ts';
import { requestAsOf, tripAsOf } from './deadlines.ts';
import { toOffer } from './offer.ts';
import {
  type ClosedTrip,
  holdsSeat,
  isOver,
  type Offer,
  type RequestReason,
  type RequestRecord,
  type RequestStatus,
  type TripReason,
  type TripRecord,
  type TripStatus,
} from './records.ts';

export interface RequestSummary {
  id: string;
  tripId: string;
  passengerId: string;
  standingSeatId?: string;
  seats: number;
  note: string;
  /** The trip's start, unless the rider chose a point. */
  pickup: Point;
  pickupOrder: number;
  status: RequestStatus;
  reason?: RequestReason;
  message?: string;
  createdAt: string;
  decidedAt?: string;
}

export interface TripSummary extends Offer, WallClock {
  id: string;
  vehicleId: string;
  vehicle: TripVehicle;
  scheduleId?: string;
  departAt: string;
  seatsTaken: number;
  costShare: number;
  costShareIfJoined: number;
  status: TripStatus;
  reason?: TripReason;
  startedAt?: string;
  endedAt?: string;
}

export interface Trip extends TripSummary {
  driver: Person;
  /** Those that the reader and its driver are both in, if any. */
  sharedCircles?: CircleName[];
  /** The reader's latest request on this trip. */
  myRequest?: RequestSummary;
  /** Once that has closed: false after a removal, or a second try that followed a decline. */
  mayAskAgain?: boolean;
}

export interface SeatRequest extends RequestSummary {
  passenger: Person;
  trip: TripSummary;
}

function summariseTrip(trip: TripRecord): TripSummary {
  return {
    id: trip.id,
    ...toOffer(trip.driverId, trip),
    vehicleId: trip.vehicleId,
    vehicle: trip.vehicle,
    scheduleId: trip.scheduleId ?? undefined,
    departAt: toIso(trip.departAt),
    localDate: trip.localDate,
    localTime: trip.localTime,
    seatsTaken: trip.seatsTaken,
    costShare: costShare(trip.fuelCost, trip.seatsTaken),
    costShareIfJoined: shareWith(trip, 1),
    status: trip.status,
    reason: trip.reason ?? undefined,
    startedAt: optionalIso(trip.startedAt),
    endedAt: optionalIso(trip.endedAt),
  };
}

function summariseRequest(
  request: RequestRecord,
  trip: TripRecord,
): RequestSummary {
  return {
    id: request.id,
    tripId: request.tripId,
    passengerId: request.passengerId,
    standingSeatId: request.standingSeatId ?? undefined,
    seats: request.seats,
    note: request.note,
    pickup: request.pickup ?? startOf(request.tripAtClose ?? trip),
    pickupOrder: request.pickupOrder,
    status: request.status,
    reason: request.reason ?? undefined,
    message: request.message || undefined,
    createdAt: toIso(request.createdAt),
    decidedAt: optionalIso(request.decidedAt),
  };
}

function ridingTogether(trip: TripRecord, request?: RequestRecord): boolean {
  return request !== undefined && holdsSeat(request) && !isOver(trip);
}

export interface TripSource {
  trip: TripRecord;
  driver: PersonRecord;
  sharedCircles?: CircleName[];
  myRequest?: RequestRecord;
  /** The reader's requests before that one, oldest first. */
  earlierRequests?: RequestRecord[];
}

function myRequestAsOf(
  source: TripSource,
  now: Instant,
): RequestRecord | undefined {
  return source.myRequest && requestAsOf(source.myRequest, source.trip, now);
}

function presentAs(
  trip: TripRecord,
  { driver, sharedCircles, earlierRequests = [] }: TripSource,
  request?: RequestRecord,
): Trip {
  return {
    ...summariseTrip(trip),
    driver: presentPerson(driver, {
      ridingTogether: ridingTogether(trip, request),
    }),
    sharedCircles,
    myRequest: request && summariseRequest(request, trip),
    mayAskAgain: request?.reason
      ? !barToAsking([...earlierRequests, request])
      : undefined,
  };
}

export function presentTrip(source: TripSource, now: Instant): Trip {
  return presentAs(
    tripAsOf(source.trip, now),
    source,
    myRequestAsOf(source, now),
  );
}

/** A photo that was taken down, and the name of a deleted account, are gone from here too. */
function driverAtClose(
  driver: PersonRecord,
  { driver: then }: ClosedTrip,
): PersonRecord {
  if (!then || isDeleted(driver)) return driver;
  const photoId = then.photoId === driver.photoId ? then.photoId : null;
  return { ...driver, ...then, photoId };
}

/** For My Trips, where a closed request shows the trip and its driver as they stood then. */
export function presentMyTrip(source: TripSource, now: Instant): Trip {
  const request = myRequestAsOf(source, now);
  const closed = request?.tripAtClose;
  if (!closed) return presentTrip(source, now);
  const driver = driverAtClose(source.driver, closed);
  return presentAs(
    closed,
    { ...source, driver, sharedCircles: undefined },
    request,
  );
}

export interface RequestSource {
  request: RequestRecord;
  trip: TripRecord;
  passenger: PersonRecord;
}

export function presentRequest(
  source: RequestSource,
  readerId: string,
  now: Instant,
): SeatRequest {
  const request = requestAsOf(source.request, source.trip, now);
  const live = tripAsOf(source.trip, now);
  const trip =
    readerId === live.driverId ? live : (request.tripAtClose ?? live);
  return {
    ...summariseRequest(request, trip),
    passenger: presentPerson(source.passenger, {
      ridingTogether: ridingTogether(live, request),
    }),
    trip: summariseTrip(trip),
  };
}
