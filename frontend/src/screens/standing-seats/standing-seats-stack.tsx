import { Stack } from '../stack';
import { StandingSeatScreen } from './standing-seat-screen';
import { StandingSeatsScreen } from './standing-seats-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StandingSeats: undefined;
      StandingSeat: { standingSeatId: string };
    }
  }
}

export const standingSeatsStack = (
  <Stack.Group>
    <Stack.Screen name="StandingSeats" component={StandingSeatsScreen} />
    <Stack.Screen name="StandingSeat" component={StandingSeatScreen} />
  </Stack.Group>
);
