// Schedules as the API shows them.
import type { LocalDate, LocalTime, WallClock } from '../core/calendar.ts';
import type { Problem } from '../problems/refusal.ts';
import type { TripDifference } from '../trips/differences.ts';
import type { Offer, TripStatus } from '../trips/records.ts';
import type { Person } from '../users/user.ts';
import type { TripVehicle } from '../vehicles/vehicle.ts';
import type { Holiday } from './holidays.ts';
import type { ScheduleState, Timetable } from './timetable.ts';

export type RiderName = Pick<Person, 'id' | 'displayName' | 'gender'>;

export interface SeatedRider extends RiderName {
  seats: number;
}

export interface ScheduledTrip extends WallClock {
  id: string;
  status: TripStatus;
  seats: number;
  seatsTaken: number;
  /** In pickup order. */
  riders: SeatedRider[];
  pendingRequests: number;
  editedSingly: boolean;
}

export interface Schedule extends Offer, Timetable {
  id: string;
  vehicleId: string;
  /** As last known: the car of a paused or ended schedule may be gone. */
  vehicle: TripVehicle;
  pairedScheduleId?: string;
  isReturn: boolean;
  /** Add it to a date of this leg for the other leg's: 1 or -1 overnight, else 0. */
  pairedDayShift: number;
  state: ScheduleState;
  /** It is running, and ends within a week. */
  endsSoon: boolean;
  nextTrip?: ScheduledTrip;
  /** Over the trips that have not left yet. */
  upcoming: { trips: number; seats: number; seatsTaken: number };
  /** How many of those differ from the schedule and could still follow it. */
  keptTrips: number;
  regulars: number;
  createdAt: string;
}

export interface EffectEntry extends WallClock {
  scheduleId: string;
  /** Absent for a trip that a preview would create. */
  tripId?: string;
}

export interface ChangedTrip extends EffectEntry {
  tripId: string;
  /** Who holds seats on it, or held them until it was cancelled. */
  riders: SeatedRider[];
}

/** A trip that differs from its schedule and was left as it is. */
export interface KeptTrip extends ChangedTrip {
  /** The driver changed this one alone, so may well want it to differ. */
  editedSingly: boolean;
  /** `date` means that the schedule no longer runs that day. */
  differences: TripDifference[];
  /** What aligning would do. A move never raises a booked trip's cost or drops a taken seat. */
  align: 'move' | 'cancel' | 'none';
  /** Those of `differences` that a move would put right. */
  moves?: TripDifference[];
  /** The time that a move would give it. */
  toLocalTime?: LocalTime;
  /** Why `align` is `none`. */
  refusal?: Problem;
}

/** Each list is in order of departure. */
export interface ScheduleEffect {
  created: EffectEntry[];
  updated: ChangedTrip[];
  cancelled: ChangedTrip[];
  kept: KeptTrip[];
  /** Regulars who get no new date until they agree to the new cost or route. */
  mustConfirm: RiderName[];
  /** Regulars who get no new date, as the schedule is no longer offered to them. */
  shutOut: RiderName[];
}

export interface EffectReply {
  effect: ScheduleEffect;
}

export type ChangedSchedule = Schedule & EffectReply;

/**
 * `booked` and `empty` have a trip to come. `later` runs, beyond the 14 days.
 * `past` is over, with or without a trip. `off` is no day of the schedule.
 */
export type DayState =
  'booked' | 'empty' | 'later' | 'skipped' | 'paused' | 'past' | 'off';

export interface CalendarDay {
  localDate: LocalDate;
  state: DayState;
  /** The trip's time, or the time that it would have. */
  localTime?: LocalTime;
  /** A dated time change covers it, or its trip differs from the schedule. */
  changed: boolean;
  /** True also while a booked trip stays on a skipped date. */
  skipped: boolean;
  holiday?: Holiday;
  trip?: ScheduledTrip;
}

export interface ScheduleCalendar {
  month: string;
  today: LocalDate;
  horizonEnd: LocalDate;
  /** Every day of the month. */
  days: CalendarDay[];
}
