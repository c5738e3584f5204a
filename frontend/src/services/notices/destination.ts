import type { Notice, NoticeKind } from '@carpool/common';
import type { Destination } from '../device/notification-content';

const SCREENS: Record<NoticeKind, Destination['name']> = {
  request_received: 'TripRiders',
  request_cancelled: 'TripRiders',
  rider_joined: 'TripRiders',
  request_accepted: 'TripDetail',
  request_declined: 'TripDetail',
  request_expired: 'TripDetail',
  rider_removed: 'TripDetail',
  seat_freed: 'TripDetail',
  trip_changed: 'TripDetail',
  trip_cancelled: 'TripDetail',
  ride_alert: 'TripDetail',
  trip_started: 'ActiveTrip',
  schedule_ending: 'ScheduleDetail',
  standing_seat_received: 'ScheduleDetail',
  schedule_changed: 'StandingSeats',
  standing_seat_accepted: 'StandingSeats',
  standing_seat_declined: 'StandingSeats',
  standing_seat_ended: 'StandingSeats',
  standing_seat_unbooked: 'StandingSeats',
  standing_seat_needs_confirming: 'StandingSeats',
  circle_left: 'Circles',
};

function screenFor({ kind, toDriver, tripId }: Notice): Destination['name'] {
  if (toDriver && SCREENS[kind] === 'StandingSeats') return 'ScheduleDetail';
  // The rider can ask for that one day there.
  if (kind === 'standing_seat_unbooked' && tripId) return 'TripDetail';
  return SCREENS[kind];
}

/** The screen on which the reader can act on a notice. */
export function destinationOf(notice: Notice): Destination {
  const { tripId, scheduleId } = notice;
  const name = screenFor(notice);
  switch (name) {
    case 'TripDetail':
    case 'TripRiders':
    case 'ActiveTrip':
      return tripId ? { name, params: { tripId } } : { name: 'Inbox' };
    case 'ScheduleDetail':
      return scheduleId ? { name, params: { scheduleId } } : { name: 'Inbox' };
    default:
      return { name };
  }
}
