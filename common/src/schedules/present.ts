import { toIso } from '../core/calendar.ts';
import { regularsOf } from '../standing-seats/terms.ts';
import type { Ledger } from '../trips/ledger.ts';
import { toOffer } from '../trips/offer.ts';
import type { TripRecord } from '../trips/records.ts';
import type { ScheduleBook } from './book.ts';
import { seatedRiders } from './effect.ts';
import { endsSoon } from './ending.ts';
import { awaitsDecision, keptTrips } from './kept.ts';
import type { ScheduleRecord } from './records.ts';
import type { Schedule, ScheduledTrip } from './replies.ts';
import { scheduleStateOn } from './timetable.ts';

export function presentScheduledTrip(
  ledger: Ledger,
  trip: TripRecord,
): ScheduledTrip {
  const { id, localDate, localTime, status, seats, seatsTaken } = trip;
  const requests = ledger.requestsOn(id);
  return {
    id,
    localDate,
    localTime,
    status,
    seats,
    seatsTaken,
    riders: seatedRiders(ledger, id),
    pendingRequests: requests.filter((r) => r.status === 'pending').length,
    editedSingly: trip.editedSingly,
  };
}

export function presentSchedule(
  book: ScheduleBook,
  schedule: ScheduleRecord,
): Schedule {
  const { id, endDate } = schedule;
  const trips = book.comingTripsOf(id);
  const total = (field: 'seats' | 'seatsTaken'): number =>
    trips.reduce((sum, trip) => sum + trip[field], 0);
  return {
    id,
    ...toOffer(schedule.driverId, schedule),
    vehicleId: schedule.vehicleId,
    vehicle: schedule.vehicle,
    departTime: schedule.departTime,
    weekdays: schedule.weekdays,
    weekdayTimes: schedule.weekdayTimes,
    overrides: schedule.overrides,
    skips: schedule.skips,
    startDate: schedule.startDate,
    endDate,
    active: schedule.active,
    pairedScheduleId: schedule.pairedScheduleId ?? undefined,
    isReturn: schedule.isReturn,
    pairedDayShift: schedule.pairedDayShift,
    state: scheduleStateOn(schedule, book.today),
    endsSoon: endsSoon(schedule, book.today),
    nextTrip: trips[0] && presentScheduledTrip(book.ledger, trips[0]),
    upcoming: {
      trips: trips.length,
      seats: total('seats'),
      seatsTaken: total('seatsTaken'),
    },
    keptTrips: keptTrips(book, [schedule]).filter(awaitsDecision).length,
    regulars: regularsOf(book, id).length,
    createdAt: toIso(schedule.createdAt),
  };
}
