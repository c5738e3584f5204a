import type { RouteProp } from '@react-navigation/native';

/** Every screen's parameters. Each feature's stack file adds its own. */
export type Routes = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}
