import type { LocalTime, RoutePoints } from '@carpool/common';
import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A `route` fills the form; with `weekdays` it starts as a schedule. */
      OfferRide:
        | { route?: RoutePoints; time?: LocalTime; weekdays?: number[] }
        | undefined;
      EditTrip: { tripId: string };
    }
  }
}

export const offerStack = <Stack.Group>{null}</Stack.Group>;
