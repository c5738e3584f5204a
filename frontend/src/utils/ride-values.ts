// One form serves Offer Ride, Edit Trip and Edit Schedule. This turns its values to and from the API's.
import {
  addDays,
  type DateRange,
  departuresOf,
  endOf,
  extendedEndDate,
  type Language,
  type LocalDate,
  type LocalTime,
  nextUsualDeparture,
  type OfferInput,
  type Point,
  returnsNextDay,
  routeBetween,
  type RoutePoints,
  type Schedule,
  type ScheduleInput,
  type ScheduleSettings,
  shiftWeekdays,
  startOf,
  type TimeOverride,
  type Timetable,
  type Trip,
  type TripInput,
  type WallClock,
  type WeekdayTimes,
} from '@carpool/common';
import type { Commute } from './commutes';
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
  returnWeekdayTimes: WeekdayTimes;
  returnOverrides: TimeOverride[];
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
  circleIds?: string[];
}

const USUAL_TIME = '07:30';
export const USUAL_RETURN_TIME = '17:00';

export function newRide(now: WallClock, seed: RideSeed = {}): RideValues {
  const { route, time = USUAL_TIME, weekdays } = seed;
  const next = nextUsualDeparture(
    { usualTime: time, weekdays: weekdays ?? [] },
    now,
  );
  const date = seed.date ?? (next ?? now).localDate;
  return {
    from: route ? startOf(route) : null,
    to: route ? endOf(route) : null,
    date,
    time,
    vehicleId: null,
    seats: '',
    fuelCost: '',
    notes: '',
    circleIds: seed.circleIds ?? [],
    womenOnly: false,
    weekdays: weekdays ?? WORK_WEEK,
    endDate: extendedEndDate(date, now.localDate),
    returnTime: null,
    weekdayTimes: {},
    overrides: [],
    returnWeekdayTimes: {},
    returnOverrides: [],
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

/** A duplicate runs from its next day, for the usual length. */
export function copyOfCommute(
  [outbound, back]: Commute['legs'],
  now: WallClock,
  language: Language,
): RideValues {
  const values = rideOfSchedule(outbound, now, language);
  const { date, endDate } = newRide(now, {
    time: values.time,
    weekdays: values.weekdays,
  });
  const returning = back && rideOfSchedule(back, now, language);
  return {
    ...values,
    date,
    endDate,
    returnTime: returning?.time ?? null,
    returnWeekdayTimes: returning?.weekdayTimes ?? {},
    returnOverrides: returning?.overrides ?? [],
  };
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

/** The way back, if the ride has one. */
export function toReturnTimetable(
  ride: RideValues | Ride,
): ReturnType<typeof toTimetable> | undefined {
  if (ride.returnTime === null) return undefined;
  const days = returnsNextDay(ride.time, ride.returnTime) ? 1 : 0;
  return toTimetable({
    ...ride,
    date: addDays(ride.date, days),
    endDate: addDays(ride.endDate, days),
    weekdays: shiftWeekdays(ride.weekdays, days),
    time: ride.returnTime,
    weekdayTimes: ride.returnWeekdayTimes,
    overrides: ride.returnOverrides,
  });
}

/** Every departure of a schedule that is not published yet, both ways. */
export function toDepartures(ride: Ride): WallClock[] {
  return [toTimetable(ride), toReturnTimetable(ride) ?? []]
    .flat()
    .flatMap((leg) =>
      departuresOf({ ...leg, skips: ride.skips, active: true }),
    );
}

export function toScheduleSettings(ride: Ride): ScheduleSettings {
  return { ...toOfferInput(ride), ...toTimetable(ride) };
}

export function toScheduleInput(ride: Ride): ScheduleInput {
  const back = toReturnTimetable(ride);
  return {
    ...toScheduleSettings(ride),
    returnTime: back?.departTime,
    returnWeekdayTimes: back?.weekdayTimes,
    returnOverrides: back?.overrides,
    skips: ride.skips,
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
