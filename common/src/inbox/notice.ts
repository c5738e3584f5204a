import {
  type Instant,
  type LocalDate,
  type LocalTime,
  optionalIso,
  toIso,
} from '../core/calendar.ts';
import type { ProblemCode } from '../problems/catalogue.ts';
import { type NamedPerson, presentName } from '../users/user.ts';
import { type Plate, toPlate } from '../vehicles/plate.ts';

export type NoticeKind =
  | 'request_received'
  | 'request_accepted'
  | 'request_declined'
  | 'request_cancelled'
  | 'request_expired'
  | 'rider_joined'
  | 'rider_removed'
  | 'seat_freed'
  | 'trip_changed'
  | 'trip_cancelled'
  | 'trip_started'
  | 'schedule_changed'
  | 'schedule_ending'
  | 'standing_seat_received'
  | 'standing_seat_accepted'
  | 'standing_seat_declined'
  | 'standing_seat_ended'
  | 'standing_seat_unbooked'
  | 'standing_seat_needs_confirming'
  | 'circle_left'
  | 'ride_alert';

export type TripChange = 'time' | 'route' | 'vehicle';

/** What the app needs to word a notice. Never a name: see `actorId`. */
export interface NoticeDetails {
  localDate?: LocalDate;
  localTime?: LocalTime;
  fromAddress?: string;
  toAddress?: string;
  /** The days concerned, where one notice stands for several trips. */
  dates?: LocalDate[];
  /** Days that an edit added, on which the reader's standing seat could not be booked. */
  unbookedDates?: LocalDate[];
  /** A regular's booked days that the change called off. */
  cancelledDates?: LocalDate[];
  /** A regular's booked days that still run as they were before the change. */
  keptDates?: LocalDate[];
  /** The new time the other way, if one edit changed both. */
  otherLeg?: Pick<NoticeDetails, 'localTime' | 'dates'>;
  /** A pause is over, or the skipped `dates` are back. */
  resumed?: boolean;
  /** A schedule's new last day. */
  endDate?: LocalDate;
  changes?: TripChange[];
  /** Of the new car. */
  plate?: Plate;
  car?: { make: string; model: string };
  reason?: ProblemCode | 'not_started';
  /** The actor's own words. */
  message?: string;
  circleName?: string;
  requestId?: string;
  scheduleId?: string;
  standingSeatId?: string;
  routeId?: string;
}

/** How any notice names the car that takes another's place. */
export function newsOfCar(
  car: Plate & { make: string; model: string },
): Pick<NoticeDetails, 'plate' | 'car'> {
  return { plate: toPlate(car), car: { make: car.make, model: car.model } };
}

export interface NoticeDraft {
  userId: string;
  kind: NoticeKind;
  /** Who caused it. The name is looked up on reading, so deletion removes it. */
  actorId: string | null;
  tripId: string | null;
  details: NoticeDetails;
}

export interface NoticeRecord extends NoticeDraft {
  id: string;
  createdAt: Instant;
  readAt: Instant | null;
}

export interface Notice extends NoticeDetails {
  id: string;
  kind: NoticeKind;
  tripId?: string;
  actor?: NamedPerson;
  createdAt: string;
  readAt?: string;
}

/** A regular's only word that their trips are off, which is to read as a cancellation. */
export function callsTripsOff({ kind, reason }: Notice): boolean {
  return (
    kind === 'schedule_changed' &&
    (reason === 'day_skipped' || reason === 'schedule_paused')
  );
}

export function presentNotice(
  notice: NoticeRecord,
  actor: NamedPerson | undefined,
): Notice {
  return {
    ...notice.details,
    id: notice.id,
    kind: notice.kind,
    tripId: notice.tripId ?? undefined,
    actor: actor && presentName(actor),
    createdAt: toIso(notice.createdAt),
    readAt: optionalIso(notice.readAt),
  };
}
