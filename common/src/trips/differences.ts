// How a trip differs from another version of itself.
import { endOf, routeBetween, startOf } from '../core/point.ts';
import type { TripChange } from '../inbox/notice.ts';
import { toTripVehicle } from '../vehicles/vehicle.ts';
import { plannedFields, type TripPlan } from './offer.ts';
import type { TripRecord } from './records.ts';

export type TripDifference =
  | 'date'
  | 'time'
  | 'route'
  | 'vehicle'
  | 'seats'
  | 'cost'
  | 'notes'
  | 'audience';

const WATCHED: Record<TripChange, (trip: TripRecord) => unknown> = {
  time: (trip) => trip.departAt,
  route: (trip) => routeBetween(startOf(trip), endOf(trip)),
  vehicle: (trip) => toTripVehicle(trip.vehicle),
};

/** The differences that riders are told about. */
export function changesBetween(a: TripRecord, b: TripRecord): TripChange[] {
  return (Object.keys(WATCHED) as TripChange[]).filter(
    (change) =>
      JSON.stringify(WATCHED[change](a)) !== JSON.stringify(WATCHED[change](b)),
  );
}

function audienceOf({ circleIds, womenOnly }: TripRecord): string {
  return [womenOnly, ...[...circleIds].sort()].join();
}

export function differencesFrom(
  trip: TripRecord,
  plan: TripPlan,
): TripDifference[] {
  const planned = { ...trip, ...plannedFields(plan) };
  const differences: TripDifference[] = changesBetween(trip, planned);
  if (planned.seats !== trip.seats) differences.push('seats');
  if (planned.fuelCost !== trip.fuelCost) differences.push('cost');
  if (planned.notes !== trip.notes) differences.push('notes');
  if (audienceOf(planned) !== audienceOf(trip)) differences.push('audience');
  return differences;
}
