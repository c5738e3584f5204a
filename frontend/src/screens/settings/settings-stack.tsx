import { Stack } from '../stack';
import { SettingsScreen } from './settings-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A tab for passengers; drivers open it from Home. */
      SettingsPage: undefined;
      EditProfile: undefined;
    }
  }
}

export const settingsStack = (
  <Stack.Group>
    <Stack.Screen name="SettingsPage" component={SettingsScreen} />
  </Stack.Group>
);
