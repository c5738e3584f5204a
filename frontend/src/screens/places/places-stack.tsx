import type { LocalDate, LocalTime, PlaceKind, Point } from '@carpool/common';
import { Stack } from '../stack';
import { SavedScreen } from './saved-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A tab for passengers; drivers open it from Home and Settings. */
      SavedPage: undefined;
      PlaceForm: { placeId?: string; kind?: PlaceKind } | undefined;
      SavedRoute: { routeId: string };
      /** Changes the route `routeId`, or starts a new one from the rest. */
      RouteForm:
        | {
            routeId?: string;
            from?: Point;
            to?: Point;
            time?: LocalTime;
            weekdays?: number[];
            alert?: boolean;
          }
        | undefined;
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
