import { Stack } from '../stack';
import { DeleteAccountScreen } from './delete-account-screen';
import { EditProfileScreen } from './edit-profile-screen';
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
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
