import type { Vehicle, VehicleInput, VehicleUsage } from '@carpool/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { KEPT_OFFLINE, RIDE_GROUPS } from '../services/query-cache';
import {
  fetchVehicles,
  fetchVehicleUsage,
  removeVehicle,
  type Replacement,
  replaceVehicle,
  saveVehicle,
} from '../services/vehicles-service';
import { useWrite, type Write } from './use-write';

export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useQuery({
    queryKey: ['vehicles'],
    queryFn: fetchVehicles,
    meta: KEPT_OFFLINE,
  });
}

/** In the trips group, since every booking and new trip changes it. */
export function useVehicleUsage(id: string): UseQueryResult<VehicleUsage> {
  return useQuery({
    queryKey: ['trips', 'of-vehicle', id],
    queryFn: () => fetchVehicleUsage(id),
  });
}

export function useSaveVehicle(): Write<
  VehicleInput & { id?: string },
  Vehicle
> {
  return useWrite(saveVehicle, ['vehicles', ...RIDE_GROUPS]);
}

export function useRemoveVehicle(): Write<string, void> {
  return useWrite(removeVehicle, ['vehicles']);
}

export function useReplaceVehicle(): Write<Replacement, void> {
  return useWrite(replaceVehicle, ['vehicles', ...RIDE_GROUPS]);
}
