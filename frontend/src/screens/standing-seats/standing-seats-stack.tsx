import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StandingSeats: undefined;
    }
  }
}

export const standingSeatsStack = <Stack.Group>{null}</Stack.Group>;
