import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TripDetail: { tripId: string };
    }
  }
}

export const tripsStack = <Stack.Group>{null}</Stack.Group>;
