import type { ReactElement } from 'react';
import { useSession } from '../stores/session.store';
import { liveStack } from './live/live-stack';
import { offerStack } from './offer/offer-stack';
import { placesStack } from './places/places-stack';
import { requestsStack } from './requests/requests-stack';
import { schedulesStack } from './schedules/schedules-stack';
import { settingsStack } from './settings/settings-stack';
import { profileSetupStack, signInStack } from './sign-in/sign-in-stack';
import { Stack } from './stack';
import { standingSeatsStack } from './standing-seats/standing-seats-stack';
import { Tabs } from './tabs';
import { tripsStack } from './trips/trips-stack';
import { trustStack } from './trust/trust-stack';
import { vehiclesStack } from './vehicles/vehicles-stack';

const signedInStack = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    {tripsStack}
    {offerStack}
    {vehiclesStack}
    {schedulesStack}
    {standingSeatsStack}
    {requestsStack}
    {trustStack}
    {placesStack}
    {liveStack}
    {settingsStack}
  </>
);

export function RootStack(): ReactElement {
  const hasToken = useSession((session) => session.token !== null);
  const hasProfile = useSession((session) => session.user !== null);
  return (
    // `Screen` draws the header. On the web, a card would otherwise grow to scroll the page.
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
    >
      {hasProfile ? signedInStack : hasToken ? profileSetupStack : signInStack}
    </Stack.Navigator>
  );
}
