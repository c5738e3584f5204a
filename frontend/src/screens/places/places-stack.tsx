import type { LocalDate, LocalTime, PlaceKind, Point } from '@carpool/common';
import { Stack } from '../stack';
import { PlaceFormScreen } from './place-form-screen';
import { RouteFormScreen } from './route-form-screen';
import { RouteSearchScreen } from './route-search-screen';
import { SavedRouteScreen } from './saved-route-screen';
import { SavedScreen } from './saved-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A tab for passengers; drivers open it from Home and Settings. */
      SavedPage: { tab: 'places' | 'routes' } | undefined;
      PlaceForm: { placeId?: string; kind?: PlaceKind } | undefined;
      SavedRoute: { routeId: string };
      /** Changes the route `routeId`, or starts a new one. The rest fill the form. */
      RouteForm:
        | {
            routeId?: string;
            from?: Point;
            to?: Point;
            /** Null for a route with no usual time. */
            time?: LocalTime | null;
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
    <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
    <Stack.Screen name="SavedRoute" component={SavedRouteScreen} />
    <Stack.Screen name="RouteForm" component={RouteFormScreen} />
    <Stack.Screen name="RouteSearch" component={RouteSearchScreen} />
  </Stack.Group>
);
