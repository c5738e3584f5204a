import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ui/confirmation-sheet';
import { usePreferencesSync } from '../hooks/use-profile';
import { watchInvites } from '../services/invites';
import { createQueryCache } from '../services/query-cache';
import { useIsRtl } from '../stores/settings.store';
import { usePalette, useScheme } from '../styles/theme';
import { RootStack } from './root-stack';
import { SignedInTasks } from './signed-in-tasks';
import { InviteOpener } from './trust/invite-opener';

function PreferencesSync(): null {
  usePreferencesSync();
  return null;
}

/** Give it the user's id as its key: nothing of one account may reach the next. */
export function Navigation({ userId }: { userId?: string }): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  const [cache] = useState(() => createQueryCache(userId));
  const [isReady, setReady] = useState(false);
  useEffect(() => watchInvites(), []);
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      primary: colours.primary,
      background: colours.page,
      card: colours.surface,
      text: colours.text,
      border: colours.divider,
      notification: colours.danger,
    },
  };

  return (
    <PersistQueryClientProvider {...cache}>
      <NavigationContainer
        theme={theme}
        onReady={() => setReady(true)}
        direction={useIsRtl() ? 'rtl' : 'ltr'}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <PortalProvider>
          <RootStack />
          <ConfirmationSheet />
          {userId && <SignedInTasks />}
          {userId && <PreferencesSync />}
          {userId && isReady && <InviteOpener />}
        </PortalProvider>
      </NavigationContainer>
    </PersistQueryClientProvider>
  );
}
