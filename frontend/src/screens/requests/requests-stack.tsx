import { Stack } from '../stack';
import { TripRidersScreen } from './trip-riders-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      TripRiders: { tripId: string };
    }
  }
}

export const requestsStack = (
  <Stack.Group>
    <Stack.Screen name="TripRiders" component={TripRidersScreen} />
  </Stack.Group>
);
