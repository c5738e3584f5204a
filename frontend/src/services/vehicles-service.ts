import type { Vehicle, VehicleInput, VehicleUsage } from '@carpool/common';
import { api } from './api';

export interface Replacement {
  id: string;
  vehicleId: string;
}

export function fetchVehicles(): Promise<Vehicle[]> {
  return api.getAll('/vehicles');
}

export function fetchVehicleUsage(id: string): Promise<VehicleUsage> {
  return api.get(`/vehicles/${id}/usage`);
}

export function saveVehicle(
  { id, ...input }: VehicleInput & { id?: string },
  key: string,
): Promise<Vehicle> {
  return id
    ? api.patch(`/vehicles/${id}`, input)
    : api.post('/vehicles', input, key);
}

export function removeVehicle(id: string): Promise<void> {
  return api.delete(`/vehicles/${id}`);
}

export function replaceVehicle(
  { id, vehicleId }: Replacement,
  key: string,
): Promise<void> {
  return api.post(`/vehicles/${id}/replace`, { vehicleId }, key);
}
