import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Vehicles: undefined;
    }
  }
}

export const vehiclesStack = <Stack.Group>{null}</Stack.Group>;
