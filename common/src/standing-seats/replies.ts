// Standing seats as the API shows them.
import type { LocalDate, LocalTime } from '../core/calendar.ts';
import type { PageQuery } from '../core/page.ts';
import type { Point, RoutePoints } from '../core/point.ts';
import type { ProblemCode } from '../problems/catalogue.ts';
import type { RiderTies } from '../requests/incoming.ts';
import type {
  DateRange,
  DepartureTimes,
  ScheduleState,
} from '../schedules/timetable.ts';
import type { NamedPerson, Person } from '../users/user.ts';

export const STANDING_SEAT_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'cancelled',
] as const;
export const STANDING_SEAT_ROLES = ['driver', 'rider'] as const;

export type StandingSeatStatus = (typeof STANDING_SEAT_STATUSES)[number];
export type StandingSeatRole = (typeof STANDING_SEAT_ROLES)[number];
export type StandingSeatAction =
  'accept' | 'decline' | 'reopen' | 'cancel' | 'confirm';

/** Why it closed. `removed` means that the driver ended it. */
export type StandingSeatReason =
  'declined' | 'rider_cancelled' | 'removed' | 'unavailable' | 'schedule_ended';

/** Parsed by `requestFields`, `weekdaysField` and `pointFields`. */
export interface StandingSeatInput {
  seats: number;
  weekdays: number[];
  note?: string;
  /** For the leg asked for. On the other leg it is that leg's start. */
  pickup?: Point;
  withReturn?: boolean;
}

/** Newest first. With no `role`, those on both sides. */
export interface StandingSeatQuery extends PageQuery {
  role?: StandingSeatRole;
  status?: StandingSeatStatus;
  scheduleId?: string;
}

/** All that a rider may know of a schedule. Its skips would tell when a home is empty. */
export interface ScheduleOutline extends RoutePoints, DepartureTimes {
  id: string;
  weekdays: number[];
  startDate: LocalDate;
  endDate: LocalDate;
  seats: number;
  fuelCost: number;
  state: ScheduleState;
}

export interface OfferedLeg extends ScheduleOutline {
  /** Seats that no regular holds, at the index of each weekday. 0 on days off. */
  freeByWeekday: number[];
}

export interface ScheduleOffer extends OfferedLeg {
  driver: Person;
  /** The paired schedule, if it runs and the rider may see it. */
  returnLeg?: OfferedLeg & {
    /** Add it to a weekday asked for, to get that leg's. */
    dayShift: number;
  };
  /** The rider's open standing seat on this schedule. */
  myStandingSeat?: { id: string; status: StandingSeatStatus };
}

/** `skipped` is by the rider or a removal. `no_trip` is the driver's skip or pause. */
export type StandingDayState = 'booked' | 'unbooked' | 'skipped' | 'no_trip';

export interface StandingDay {
  scheduleId: string;
  localDate: LocalDate;
  localTime: LocalTime;
  /** The date that days off count it under: the day before, for an overnight ride back. */
  firstLegDate: LocalDate;
  state: StandingDayState;
  tripId?: string;
  /** The rider's open request: cancel it to skip the day. It may be pending on an unbooked day. */
  requestId?: string;
  /** Why it is not booked. Absent if nothing stands in the way any more. */
  reason?: ProblemCode;
}

/** What a rider must agree to again. Confirming `pickup` moves it to the new start. */
export type TermsChange = 'cost' | 'route' | 'pickup';

export interface StandingLeg {
  /** As it is now; as it was agreed once the seat is closed or the schedule hidden. */
  schedule: ScheduleOutline;
  agreed: ScheduleOutline;
  weekdays: number[];
  pickup: Point;
  toConfirm: TermsChange[];
  /** EGP a seat on its emptiest weekday, counting this rider and the other regulars. */
  costShare: number;
  /** EGP a seat on a day when nobody else comes. */
  highestShare: number;
}

export interface StandingSeat {
  id: string;
  scheduleId: string;
  returnScheduleId?: string;
  withReturn: boolean;
  passengerId: string;
  passenger: Person;
  /** For the driver only. */
  ties?: RiderTies;
  /** Only the name once it is closed, as a rising trip count would tell when they drive. */
  driver: Person | NamedPerson;
  seats: number;
  /** Those of the first leg. */
  weekdays: number[];
  note: string;
  pickup: Point;
  status: StandingSeatStatus;
  reason?: StandingSeatReason;
  message?: string;
  /** The leg asked for, then the other one. */
  legs: StandingLeg[];
  /** Its days within the horizon, both legs, soonest first. Empty unless accepted. */
  days: StandingDay[];
  /** The rider's coming days off. Empty for the driver, as they would tell when a home is empty. */
  skips: DateRange[];
  needsConfirming: boolean;
  /** Send it with `confirm`, which is refused if the terms changed again meanwhile. */
  termsKey: string;
  /** While pending: the first leg's weekdays on which regulars leave too few seats. */
  fullWeekdays: number[];
  createdAt: string;
  decidedAt?: string;
}

export interface Regular {
  standingSeatId: string;
  passenger: Person;
  seats: number;
}

export interface ScheduleRegulars {
  seats: number;
  /** Each weekday of the schedule, Sunday first. Its regulars are in the order accepted. */
  weekdays: { weekday: number; seatsTaken: number; regulars: Regular[] }[];
  /** The pending and accepted standing seats. */
  items: StandingSeat[];
}
