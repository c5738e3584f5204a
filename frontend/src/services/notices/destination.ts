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
  standing_seat_received: 'StandingSeat',
  schedule_changed: 'StandingSeat',
  standing_seat_accepted: 'StandingSeat',
  standing_seat_declined: 'StandingSeat',
  standing_seat_ended: 'StandingSeat',
  standing_seat_unbooked: 'StandingSeat',
  standing_seat_needs_confirming: 'StandingSeat',
  circle_left: 'Circles',
};

/** The screen on which the reader can act on a notice. */
export function destinationOf(notice: Notice): Destination {
  const { tripId, scheduleId, standingSeatId } = notice;
  const name = SCREENS[notice.kind];
  switch (name) {
    case 'TripDetail':
    case 'TripRiders':
    case 'ActiveTrip':
      return tripId ? { name, params: { tripId } } : { name: 'Inbox' };
    case 'ScheduleDetail':
      return scheduleId ? { name, params: { scheduleId } } : { name: 'Inbox' };
    case 'StandingSeat':
      return standingSeatId
        ? { name, params: { standingSeatId } }
        : { name: 'Inbox' };
    default:
      return { name };
  }
}
