import { Stack } from '../stack';
import { CircleScreen } from './circle-screen';
import { CirclesScreen } from './circles-screen';
import { JoinCircleScreen } from './join-circle-screen';
import { TrustedAndBlockedScreen } from './trusted-and-blocked-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Circles: undefined;
      Circle: { id: string };
      JoinCircle: { inviteCode?: string } | undefined;
      TrustedAndBlocked: undefined;
    }
  }
}

export const trustStack = (
  <Stack.Group>
    <Stack.Screen name="Circles" component={CirclesScreen} />
    <Stack.Screen name="Circle" component={CircleScreen} />
    <Stack.Screen name="JoinCircle" component={JoinCircleScreen} />
    <Stack.Screen
      name="TrustedAndBlocked"
      component={TrustedAndBlockedScreen}
    />
  </Stack.Group>
);
