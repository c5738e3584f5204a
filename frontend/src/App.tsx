import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './components/deferred/gesture-root';
import { ToastHost } from './components/ui/toast-host';
import { Navigation } from './screens/navigation';
import { watchDevice } from './services/network';
import { startApp } from './services/start-app';
import { useSession } from './stores/session.store';
import { useIsRtl, useSettings } from './stores/settings.store';
import { applyTheme } from './styles/system-theme';
import { usePalette, useScheme } from './styles/theme';
import { MAX_APP_WIDTH } from './styles/tokens';

export function App(): ReactElement | null {
  const [isReady, setReady] = useState(false);
  const userId = useSession((session) => session.user?.id);
  const theme = useSettings((settings) => settings.theme);
  const { page } = usePalette();
  const isDark = useScheme() === 'dark';
  // react-native-web takes the direction from this attribute; phones ignore it.
  const direction = { dir: useIsRtl() ? 'rtl' : 'ltr' };

  useEffect(() => {
    void startApp().finally(() => setReady(true));
    return watchDevice();
  }, []);
  // So that the keyboard and the system's pickers follow the chosen theme.
  useEffect(() => applyTheme(theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return isReady ? (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <View {...direction} style={styles.app}>
          <Navigation key={userId} userId={userId} />
          <ToastHost />
        </View>
        <StatusBar style={isDark ? 'light' : 'dark'} />
      </SafeAreaProvider>
    </GestureRoot>
  ) : null;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  app: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
