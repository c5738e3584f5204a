// One form serves Offer Ride, Edit Trip and Edit Schedule. This turns its values to and from the API's.
import {
  addDays,
  type DateRange,
  endOf,
  extendedEndDate,
  type Language,
  type LocalDate,
  type LocalTime,
  type OfferInput,
  type Point,
  routeBetween,
  type RoutePoints,
  type Schedule,
  type ScheduleInput,
  type ScheduleSettings,
  startOf,
  type TimeOverride,
  type Timetable,
  type Trip,
  type TripInput,
  type WallClock,
  type WeekdayTimes,
} from '@carpool/common';
import { localDigits, WORK_WEEK } from './format';

export interface RideValues {
  from: Point | null;
  to: Point | null;
  /** A trip's date, or a schedule's first. */
  date: LocalDate;
  time: LocalTime;
  vehicleId: string | null;
  seats: string;
  fuelCost: string;
  notes: string;
  circleIds: string[];
  womenOnly: boolean;
  weekdays: number[];
  endDate: LocalDate;
  returnTime: LocalTime | null;
  weekdayTimes: WeekdayTimes;
  overrides: TimeOverride[];
  skips: DateRange[];
}

/** The values once the form has checked them. */
export interface Ride extends Omit<RideValues, 'seats' | 'fuelCost'> {
  from: Point;
  to: Point;
  vehicleId: string;
  seats: number;
  fuelCost: number;
}

export interface RideSeed {
  route?: RoutePoints;
  date?: LocalDate;
  time?: LocalTime;
  weekdays?: number[];
}

const USUAL_TIME = '07:30';
export const USUAL_RETURN_TIME = '17:00';

export function newRide(now: WallClock, seed: RideSeed = {}): RideValues {
  const { route, time = USUAL_TIME, weekdays } = seed;
  // A schedule may start today even so: its return can still be ahead.
  const isStillToday = weekdays !== undefined || time > now.localTime;
  const date = seed.date ?? addDays(now.localDate, isStillToday ? 0 : 1);
  return {
    from: route ? startOf(route) : null,
    to: route ? endOf(route) : null,
    date,
    time,
    vehicleId: null,
    seats: '',
    fuelCost: '',
    notes: '',
    circleIds: [],
    womenOnly: false,
    weekdays: weekdays ?? WORK_WEEK,
    endDate: extendedEndDate(date, now.localDate),
    returnTime: null,
    weekdayTimes: {},
    overrides: [],
    skips: [],
  };
}

function offerValues(
  offer: Trip | Schedule,
  language: Language,
): Partial<RideValues> {
  const { vehicleId, notes, circleIds, womenOnly } = offer;
  return {
    vehicleId,
    notes,
    circleIds,
    womenOnly,
    from: startOf(offer),
    to: endOf(offer),
    seats: localDigits(offer.seats, language),
    fuelCost: localDigits(offer.fuelCost, language),
  };
}

export function rideOfTrip(trip: Trip, language: Language): RideValues {
  const seed = { date: trip.localDate, time: trip.localTime };
  return { ...newRide(trip, seed), ...offerValues(trip, language) };
}

/** Time changes that are over are left out. */
export function rideOfSchedule(
  schedule: Schedule,
  now: WallClock,
  language: Language,
): RideValues {
  const { startDate: date, departTime: time, weekdays } = schedule;
  return {
    ...newRide(now, { date, time, weekdays }),
    ...offerValues(schedule, language),
    endDate: schedule.endDate,
    weekdayTimes: schedule.weekdayTimes,
    overrides: schedule.overrides.filter(({ to }) => to >= now.localDate),
  };
}

/** A duplicate runs from today, for the usual length. */
export function copyOfSchedule(
  schedule: Schedule,
  now: WallClock,
  language: Language,
): RideValues {
  const { date, endDate } = newRide(now, { weekdays: schedule.weekdays });
  return { ...rideOfSchedule(schedule, now, language), date, endDate };
}

function toOfferInput(ride: Ride): OfferInput {
  const { vehicleId, seats, fuelCost, notes, circleIds, womenOnly } = ride;
  const route = routeBetween(ride.from, ride.to);
  return { ...route, vehicleId, seats, fuelCost, notes, circleIds, womenOnly };
}

export function toTripInput(ride: Ride): TripInput {
  return { ...toOfferInput(ride), departAt: `${ride.date}T${ride.time}` };
}

export function toTimetable(
  ride: RideValues | Ride,
): Omit<Timetable, 'active' | 'skips'> {
  const { weekdays, endDate, overrides } = ride;
  const weekdayTimes = Object.fromEntries(
    Object.entries(ride.weekdayTimes).filter(([day]) =>
      weekdays.includes(Number(day)),
    ),
  );
  return {
    startDate: ride.date,
    endDate,
    weekdays,
    departTime: ride.time,
    weekdayTimes,
    overrides,
  };
}

export function toScheduleSettings(ride: Ride): ScheduleSettings {
  return { ...toOfferInput(ride), ...toTimetable(ride) };
}

export function toScheduleInput(ride: Ride): ScheduleInput {
  const { returnTime, skips } = ride;
  return {
    ...toScheduleSettings(ride),
    returnTime: returnTime ?? undefined,
    skips,
  };
}

/** Only what the driver changed is sent, so that a stale form undoes nothing done elsewhere. */
export function changedFields<Input extends object>(
  before: Input,
  after: Input,
): Partial<Input> {
  const changed = (Object.keys(after) as (keyof Input)[]).filter(
    (name) => JSON.stringify(after[name]) !== JSON.stringify(before[name]),
  );
  return Object.fromEntries(
    changed.map((name) => [name, after[name]]),
  ) as Partial<Input>;
}

/** The checked form of values that came from the server. */
export function savedRide(
  values: RideValues,
  { seats, fuelCost }: Trip | Schedule,
): Ride {
  return { ...values, seats, fuelCost } as Ride;
}
