// Keeps the phone in the rooms of the user's active trips, and notes the others' positions.
import {
  type Instant,
  isOver,
  type ProblemCode,
  sharingEndsAt,
  type Trip,
} from '@carpool/common';
import { cairoNow } from '../../stores/clock.store';
import {
  type Ride,
  setPosition,
  usePositions,
  useRides,
} from '../../stores/live.store';
import { Unreachable } from '../api-client';
import { realtime } from '../backend';
import { fetchRiders } from '../requests-service';
import { createRetries } from '../retries';
import { fetchMyTrips } from '../trips-service';

const PASSING: (ProblemCode | undefined)[] = [
  'service_unavailable',
  'too_many_requests',
];

function startedAt(trip: Trip): Instant {
  return Date.parse(trip.startedAt ?? trip.departAt);
}

export function hasOverrun(trip: Trip, now: Instant): boolean {
  return now >= sharingEndsAt(startedAt(trip));
}

function isFollowed(tripId: string): boolean {
  return useRides.getState().rides.some(({ trip }) => trip.id === tripId);
}

function setRides(rides: Ride[]): void {
  const before = useRides.getState().rides;
  useRides.setState({ rides });
  for (const { trip } of before.filter(({ trip }) => !isFollowed(trip.id))) {
    realtime.leave(trip.id);
    usePositions.setState({ [trip.id]: undefined });
  }
}

export function dropRide(tripId: string): void {
  setRides(useRides.getState().rides.filter(({ trip }) => trip.id !== tripId));
}

/** The phone stops by itself, whether or not it can reach the server. */
export function dropOverrunRides(): void {
  for (const { trip } of useRides.getState().rides) {
    if (hasOverrun(trip, cairoNow().now)) dropRide(trip.id);
  }
}

async function fetchRides(): Promise<Ride[]> {
  const { items } = await fetchMyTrips('active');
  const rides = await Promise.all(
    items.map(async (trip) => ({ trip, riders: await fetchRiders(trip.id) })),
  );
  return rides.sort((a, b) => startedAt(b.trip) - startedAt(a.trip));
}

async function joinRides(signal: AbortSignal): Promise<void> {
  const rides = await fetchRides();
  signal.throwIfAborted();
  setRides(rides);
  useRides.setState(({ hiddenOn }) => ({
    hiddenOn: hiddenOn.filter(isFollowed),
  }));
  for (const { trip } of rides) {
    const { ok, code } = await realtime.join(trip.id);
    signal.throwIfAborted();
    if (PASSING.includes(code)) throw new Unreachable();
    if (!ok) dropRide(trip.id);
  }
}

/** Returns the function that stops it. It needs no screen, as Android keeps sharing after the app is swiped away. */
export function followRides(): () => void {
  const refresh = createRetries(joinRides);
  const stops = [
    realtime.on('connect', refresh.start),
    realtime.on('trip:status', ({ tripId, status }) => {
      if (status !== 'active' && !isFollowed(tripId)) return;
      if (isOver({ status })) dropRide(tripId);
      refresh.start();
    }),
    realtime.on('ping', ({ tripId, userId, ...fix }) => {
      if (isFollowed(tripId)) setPosition(tripId, userId, fix);
    }),
    realtime.on('sharing:stopped', ({ tripId, userId }) =>
      setPosition(tripId, userId),
    ),
  ];
  return () => {
    refresh.stop();
    stops.forEach((stop) => stop());
  };
}
