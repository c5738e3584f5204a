import type { Instant } from '@carpool/common';

/** A screen with its parameters. */
export type Destination =
  | {
      name: 'TripDetail' | 'TripRiders' | 'ActiveTrip';
      params: { tripId: string };
    }
  | { name: 'ScheduleDetail'; params: { scheduleId: string } }
  | { name: 'StandingSeat'; params: { standingSeatId: string } }
  | { name: 'Circles' | 'Inbox'; params?: undefined };

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
  destination: Destination;
  /** The notice that opening it marks as read. */
  noticeId?: string;
}

export interface TimedNotification extends NotificationContent {
  /** By the phone's clock. */
  at: Instant;
}

export type OpenedNotification = Pick<
  NotificationContent,
  'destination' | 'noticeId'
>;
