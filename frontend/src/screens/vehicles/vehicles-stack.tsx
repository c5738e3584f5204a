import type { Vehicle } from '@carpool/common';
import { Stack } from '../stack';
import { ReplaceVehicleScreen } from './replace-vehicle-screen';
import { VehicleFormScreen } from './vehicle-form-screen';
import { VehiclesScreen } from './vehicles-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Vehicles: undefined;
      /** Edits `vehicle`, or adds one. */
      VehicleForm: { vehicle: Vehicle } | undefined;
      ReplaceVehicle: { vehicleId: string; thenDelete?: boolean };
    }
  }
}

export const vehiclesStack = (
  <Stack.Group>
    <Stack.Screen name="Vehicles" component={VehiclesScreen} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <Stack.Screen name="ReplaceVehicle" component={ReplaceVehicleScreen} />
  </Stack.Group>
);
