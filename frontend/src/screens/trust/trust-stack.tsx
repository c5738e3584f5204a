import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Circles: undefined;
      JoinCircle: { inviteCode?: string } | undefined;
      TrustedAndBlocked: undefined;
    }
  }
}

export const trustStack = <Stack.Group>{null}</Stack.Group>;
