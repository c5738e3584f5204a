import { Stack } from '../stack';
import { EnterCodeScreen } from './enter-code-screen';
import { ProfileSetupScreen } from './profile-setup-screen';
import { WelcomeScreen } from './welcome-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: undefined;
      EnterCode: { phone: string };
      ProfileSetup: undefined;
    }
  }
}

export const signInStack = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </Stack.Group>
);

export const profileSetupStack = (
  <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);
