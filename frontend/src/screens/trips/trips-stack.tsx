import { Stack } from '../stack';
import { TripDetailScreen } from './trip-detail-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TripDetail: { tripId: string };
    }
  }
}

export const tripsStack = (
  <Stack.Group>
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </Stack.Group>
);
