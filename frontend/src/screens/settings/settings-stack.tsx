import { Stack } from '../stack';
import { DeleteAccountScreen } from './delete-account-screen';
import { MyDetailsScreen } from './my-details-screen';
import { SettingsScreen } from './settings-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A tab for passengers; drivers open it from Home. */
      SettingsPage: undefined;
      EditProfile: undefined;
      DeleteAccount: undefined;
    }
  }
}

export const settingsStack = (
  <Stack.Group>
    <Stack.Screen name="SettingsPage" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={MyDetailsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
