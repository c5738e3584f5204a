import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ui/toast-host';
import { Navigation } from './screens/navigation';
import { watchDevice } from './services/network';
import { startApp } from './services/start-app';
import { useSession } from './stores/session.store';
import { useIsRtl } from './stores/settings.store';
import { usePalette, useScheme } from './styles/theme';
import { MAX_APP_WIDTH } from './styles/tokens';

export function App(): ReactElement | null {
  const [isReady, setReady] = useState(false);
  const userId = useSession((session) => session.user?.id);
  const { page } = usePalette();
  const isDark = useScheme() === 'dark';
  // react-native-web takes the direction from this attribute; phones ignore it.
  const direction = { dir: useIsRtl() ? 'rtl' : 'ltr' };

  useEffect(() => {
    void startApp().finally(() => setReady(true));
    return watchDevice();
  }, []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return isReady ? (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <View {...direction} style={styles.app}>
          <Navigation key={userId} userId={userId} />
          <ToastHost />
        </View>
        <StatusBar style={isDark ? 'light' : 'dark'} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  ) : null;
}

const styles = StyleSheet.create({
  app: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
