import { toCairo } from '../core/cairo-time.ts';
import type { LocalDate } from '../core/calendar.ts';
import { IdIndex } from '../core/id-index.ts';
import { refuse } from '../problems/refusal.ts';
import { legOn, type StandingSeatRecord } from '../standing-seats/records.ts';
import type { Ledger } from '../trips/ledger.ts';
import { addTrip, type TripPlan } from '../trips/offer.ts';
import type { OutdatedNotices } from '../trips/outdated.ts';
import type { TripRecord } from '../trips/records.ts';
import type { VehicleRecord } from '../vehicles/vehicle.ts';
import type { ScheduleRecord } from './records.ts';

export interface BookState {
  schedules: ScheduleRecord[];
  standingSeats?: StandingSeatRecord[];
  /** Those of the driver who is acting. */
  vehicles?: VehicleRecord[];
}

export interface BookChanges {
  schedules: ScheduleRecord[];
  removedScheduleIds: string[];
  standingSeats: StandingSeatRecord[];
  /** Declines that were undone, whose notices are to be withdrawn. */
  reopenedSeats: StandingSeatRecord[];
  /** That someone asked is no news once their seat has stopped waiting. */
  outdated: OutdatedNotices[];
}

/**
 * A working copy of schedules and standing seats, over the ledger that holds
 * their trips. Like the ledger, it leaves the given state alone.
 */
export class ScheduleBook {
  readonly ledger: Ledger;
  readonly today: LocalDate;
  readonly vehicles: VehicleRecord[];

  private readonly scheduleById = new Map<string, ScheduleRecord>();
  private readonly seatById = new Map<string, StandingSeatRecord>();
  private readonly tripIdsBySchedule = new IdIndex();
  private readonly seatIdsBySchedule = new IdIndex();
  private readonly writtenScheduleIds = new Set<string>();
  private readonly writtenSeatIds = new Set<string>();
  private readonly reopenedSeats: StandingSeatRecord[] = [];
  private readonly outdated: OutdatedNotices[] = [];

  constructor(ledger: Ledger, state: BookState) {
    this.ledger = ledger;
    this.today = toCairo(ledger.now).localDate;
    this.vehicles = state.vehicles ?? [];
    for (const row of state.schedules) this.scheduleById.set(row.id, row);
    for (const seat of state.standingSeats ?? []) this.holdSeat(seat);
    for (const { id, scheduleId } of ledger.trips()) {
      if (scheduleId) this.tripIdsBySchedule.add(scheduleId, id);
    }
  }

  schedules(): ScheduleRecord[] {
    return [...this.scheduleById.values()];
  }

  findSchedule(id: string | null): ScheduleRecord | undefined {
    return id === null ? undefined : this.scheduleById.get(id);
  }

  schedule(id: string): ScheduleRecord {
    return this.findSchedule(id) ?? refuse('not_found');
  }

  ownSchedule(driverId: string, id: string): ScheduleRecord {
    const schedule = this.schedule(id);
    return schedule.driverId === driverId ? schedule : refuse('not_found');
  }

  /** The schedule, then its other leg if it has one. */
  withPair(schedule: ScheduleRecord): ScheduleRecord[] {
    const paired = this.findSchedule(schedule.pairedScheduleId);
    return paired ? [schedule, paired] : [schedule];
  }

  putSchedule(schedule: ScheduleRecord): ScheduleRecord {
    this.scheduleById.set(schedule.id, schedule);
    this.writtenScheduleIds.add(schedule.id);
    return schedule;
  }

  removeSchedule(id: string): void {
    this.scheduleById.delete(id);
    this.writtenScheduleIds.add(id);
  }

  /** Soonest first, cancelled ones too. */
  tripsOf(scheduleId: string): TripRecord[] {
    return this.tripIdsBySchedule
      .get(scheduleId)
      .map((id) => this.ledger.trip(id))
      .sort((a, b) => a.departAt - b.departAt);
  }

  /** Those that have not left, soonest first. */
  comingTripsOf(scheduleId: string): TripRecord[] {
    return this.tripsOf(scheduleId).filter(
      ({ status, departAt }) =>
        status === 'scheduled' && departAt > this.ledger.now,
    );
  }

  addTrip(scheduleId: string, plan: TripPlan): TripRecord {
    const trip = addTrip(this.ledger, plan, scheduleId);
    this.tripIdsBySchedule.add(scheduleId, trip.id);
    return trip;
  }

  seats(): StandingSeatRecord[] {
    return [...this.seatById.values()];
  }

  seat(id: string): StandingSeatRecord {
    return this.seatById.get(id) ?? refuse('not_found');
  }

  /** The pending and accepted standing seats with a leg on the schedule. */
  openSeatsOn(scheduleId: string): StandingSeatRecord[] {
    return this.seatIdsBySchedule
      .get(scheduleId)
      .map((id) => this.seat(id))
      .filter((seat) => !seat.reason && legOn(seat, scheduleId));
  }

  putSeat(seat: StandingSeatRecord): StandingSeatRecord {
    const was = this.seatById.get(seat.id)?.status;
    if (was === 'declined' && !seat.reason) this.reopenedSeats.push(seat);
    if (was === 'pending' && seat.status !== was) {
      this.outdated.push({
        userId: seat.driverId,
        kind: 'standing_seat_received',
        about: { standingSeatId: seat.id },
        since: seat.createdAt,
      });
    }
    this.holdSeat(seat);
    this.writtenSeatIds.add(seat.id);
    return seat;
  }

  /** Those of trips and requests are in the ledger. */
  changes(): BookChanges {
    const ids = [...this.writtenScheduleIds];
    return {
      schedules: ids.flatMap((id) => this.findSchedule(id) ?? []),
      removedScheduleIds: ids.filter((id) => !this.findSchedule(id)),
      standingSeats: [...this.writtenSeatIds].map((id) => this.seat(id)),
      reopenedSeats: this.reopenedSeats,
      outdated: this.outdated,
    };
  }

  private holdSeat(seat: StandingSeatRecord): void {
    this.seatById.set(seat.id, seat);
    for (const { scheduleId } of seat.legs) {
      this.seatIdsBySchedule.add(scheduleId, seat.id);
    }
  }
}
