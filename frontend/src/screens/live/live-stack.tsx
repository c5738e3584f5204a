import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ActiveTrip: { tripId: string };
      Inbox: undefined;
    }
  }
}

export const liveStack = <Stack.Group>{null}</Stack.Group>;
