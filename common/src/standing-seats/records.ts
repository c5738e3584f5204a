import type { Instant } from '../core/calendar.ts';
import type { Point } from '../core/point.ts';
import type { DateRange } from '../schedules/timetable.ts';
import type { RequestReason } from '../trips/records.ts';
import type {
  ScheduleOutline,
  StandingSeatReason,
  StandingSeatStatus,
  TermsChange,
} from './replies.ts';

/** A request that closes for one of these takes its date out of a standing seat for good. */
export const DAY_DROPPING_REASONS: RequestReason[] = [
  'rider_cancelled',
  'removed',
  'declined',
];

export interface LegRecord {
  scheduleId: string;
  weekdays: number[];
  pickup: Point | null;
  /** The schedule when the rider last asked or confirmed, at its lowest cost since. */
  agreed: ScheduleOutline;
  toConfirm: TermsChange[];
  /** The rider's days off, on which no seat is booked. */
  skips?: DateRange[];
}

export interface StandingSeatRecord {
  id: string;
  passengerId: string;
  driverId: string;
  legs: [LegRecord, ...LegRecord[]];
  seats: number;
  note: string;
  status: StandingSeatStatus;
  /** Null exactly while it is pending or accepted. */
  reason: StandingSeatReason | null;
  message: string;
  /** Orders those accepted in the same instant. */
  turn: number;
  createdAt: Instant;
  decidedAt: Instant | null;
}

export function legOn(
  seat: StandingSeatRecord,
  scheduleId: string,
): LegRecord | undefined {
  return seat.legs.find((leg) => leg.scheduleId === scheduleId);
}

export function mapLegs(
  seat: StandingSeatRecord,
  change: (leg: LegRecord) => LegRecord,
): StandingSeatRecord {
  const [first, ...others] = seat.legs;
  return { ...seat, legs: [change(first), ...others.map(change)] };
}

export function firstAcceptedFirst(
  a: StandingSeatRecord,
  b: StandingSeatRecord,
): number {
  return (a.decidedAt ?? 0) - (b.decidedAt ?? 0) || a.turn - b.turn;
}
