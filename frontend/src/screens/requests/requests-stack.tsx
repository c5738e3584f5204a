import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TripRiders: { tripId: string };
    }
  }
}

export const requestsStack = <Stack.Group>{null}</Stack.Group>;
