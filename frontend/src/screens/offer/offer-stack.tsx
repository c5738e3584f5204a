import type { Commute } from '../../utils/commutes';
import type { RideSeed } from '../../utils/ride-values';
import { Stack } from '../stack';
import { EditTripScreen } from './edit-trip-screen';
import { OfferRideScreen } from './offer-ride-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A `route` fills the form; with `weekdays` or `copyOf` it starts as a schedule. */
      OfferRide: (RideSeed & { copyOf?: Commute['legs'] }) | undefined;
      EditTrip: { tripId: string };
    }
  }
}

export const offerStack = (
  <Stack.Group>
    <Stack.Screen name="OfferRide" component={OfferRideScreen} />
    <Stack.Screen name="EditTrip" component={EditTripScreen} />
  </Stack.Group>
);
