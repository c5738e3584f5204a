import { Stack } from '../stack';
import { ActiveTripScreen } from './active-trip-screen';
import { InboxScreen } from './inbox-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ActiveTrip: { tripId: string };
      Inbox: undefined;
    }
  }
}

export const liveStack = (
  <Stack.Group>
    <Stack.Screen name="ActiveTrip" component={ActiveTripScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </Stack.Group>
);
