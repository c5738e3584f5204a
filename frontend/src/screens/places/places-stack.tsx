import type { LocalDate, LocalTime, Point } from '@carpool/common';
import { Stack } from '../stack';
import { SavedScreen } from './saved-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A tab for passengers; drivers open it from Home and Settings. */
      SavedPage: undefined;
      RouteSearch:
        | { from?: Point; to?: Point; date?: LocalDate; time?: LocalTime }
        | undefined;
    }
  }
}

export const placesStack = (
  <Stack.Group>
    <Stack.Screen name="SavedPage" component={SavedScreen} />
  </Stack.Group>
);
