// Trips that differ from their schedule, and the explicit step that makes them follow it.
import { toCairo } from '../core/cairo-time.ts';
import { type Problem, problem, Refusal, refuse } from '../problems/refusal.ts';
import { differencesFrom } from '../trips/differences.ts';
import { checkBookedLimits } from '../trips/edit-trip.ts';
import { type Ledger, refusalOf } from '../trips/ledger.ts';
import { plannedFields, type TripPlan } from '../trips/offer.ts';
import type { TripRecord } from '../trips/records.ts';
import type { ScheduleBook } from './book.ts';
import { byDeparture, changedTrip, dropTrip, moveTrip } from './effect.ts';
import { planSchedule, type StrayTrip } from './plan.ts';
import type { ScheduleRecord } from './records.ts';
import type { KeptTrip, ScheduleEffect } from './replies.ts';
import { type DateRange, isInRange, shiftRange } from './timetable.ts';

type Alignment =
  | { align: 'cancel' }
  | { align: 'move'; plan: TripPlan }
  | { align: 'none'; refusal: Problem };

/** With those that have emptied since they were kept. */
export function strayTrips(
  book: ScheduleBook,
  schedule: ScheduleRecord,
): StrayTrip[] {
  const trips = book.tripsOf(schedule.id);
  const plan = planSchedule(schedule, trips, book.ledger.now);
  return [...plan.keep, ...plan.update, ...plan.cancel];
}

/** As much of `wanted` as the trip may take, so that a dearer schedule can still move it. */
function withinLimits(
  ledger: Ledger,
  trip: TripRecord,
  { offer, vehicle, departAt }: TripPlan,
): TripPlan {
  const taken = Math.min(trip.seatsTaken, vehicle.seats);
  const highestCost = trip.seatsTaken > 0 ? trip.fuelCost : Infinity;
  return {
    offer: {
      ...offer,
      seats: Math.max(offer.seats, taken),
      fuelCost: Math.min(offer.fuelCost, highestCost),
    },
    vehicle,
    departAt: departAt > ledger.now ? departAt : trip.departAt,
  };
}

function alignmentOf(ledger: Ledger, { trip, wanted }: StrayTrip): Alignment {
  if (!wanted) return { align: 'cancel' };
  const refusalTo = (plan: TripPlan): Problem | undefined =>
    refusalOf(() =>
      checkBookedLimits(ledger, trip, { ...trip, ...plannedFields(plan) }),
    );
  const plan = withinLimits(ledger, trip, wanted);
  const refusal =
    differencesFrom(trip, plan).length > 0
      ? refusalTo(plan)
      : (refusalTo(wanted) ?? problem('new_time_passed'));
  return refusal ? { align: 'none', refusal } : { align: 'move', plan };
}

export function keptTrips(
  book: ScheduleBook,
  schedules: ScheduleRecord[],
): KeptTrip[] {
  return schedules
    .flatMap((schedule) => strayTrips(book, schedule))
    .map((stray) => {
      const alignment = alignmentOf(book.ledger, stray);
      return {
        ...changedTrip(book.ledger, stray.trip),
        editedSingly: stray.trip.editedSingly,
        differences: stray.differences,
        align: alignment.align,
        moves:
          alignment.align === 'move'
            ? differencesFrom(stray.trip, alignment.plan)
            : undefined,
        toLocalTime:
          alignment.align === 'move'
            ? toCairo(alignment.plan.departAt).localTime
            : undefined,
        refusal: alignment.align === 'none' ? alignment.refusal : undefined,
      };
    })
    .sort(byDeparture);
}

/** All or none. A trip that already follows its schedule is passed over. */
export function alignTrips(
  book: ScheduleBook,
  schedules: ScheduleRecord[],
  tripIds: string[],
  effect: ScheduleEffect,
): void {
  const { ledger } = book;
  for (const tripId of tripIds) {
    const { scheduleId } = ledger.trip(tripId);
    if (!schedules.some(({ id }) => id === scheduleId)) refuse('not_found');
  }
  for (const stray of schedules.flatMap((each) => strayTrips(book, each))) {
    if (!tripIds.includes(stray.trip.id)) continue;
    const alignment = alignmentOf(ledger, stray);
    if (alignment.align === 'none') throw new Refusal(alignment.refusal);
    if (alignment.align === 'cancel') dropTrip(ledger, stray.trip, effect);
    else moveTrip(ledger, stray.trip, alignment.plan, effect);
  }
}

/** It could follow its schedule, and the driver didn't make it differ on purpose. */
export function awaitsDecision({ align, editedSingly }: KeptTrip): boolean {
  return align === 'cancel' || (align === 'move' && !editedSingly);
}

interface Stoppage {
  /** Absent when the whole schedule stops. */
  range?: DateRange;
  bothLegs?: boolean;
}

/** The booked trips that this stoppage is about. `kept` also lists those left by earlier changes. */
export function bookedTripsIn(
  kept: KeptTrip[],
  schedule: Pick<ScheduleRecord, 'id' | 'pairedDayShift'>,
  { range, bothLegs }: Stoppage,
): KeptTrip[] {
  return kept.filter(({ align, scheduleId, localDate }) => {
    const isThisLeg = scheduleId === schedule.id;
    if (align !== 'cancel' || !(isThisLeg || bothLegs)) return false;
    const shift = isThisLeg ? 0 : schedule.pairedDayShift;
    return !range || isInRange(localDate, shiftRange(range, shift));
  });
}
