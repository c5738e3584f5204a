import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { AppState, Platform } from 'react-native';
import { reportError } from './crash-reports';
import { readPermissions } from './device/permissions';

/** Tells the query cache when the phone is offline, and looks again at what may have changed while the app was away. */
export function watchDevice(): () => void {
  const report = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const network = addNetworkStateListener(report);
  const reread = (): void => void readPermissions().catch(reportError);
  const focus = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') reread();
  });
  // Android's quick settings switch location without the app leaving the front.
  const shade =
    Platform.OS === 'android'
      ? AppState.addEventListener('focus', reread)
      : undefined;
  return () => {
    network.remove();
    focus.remove();
    shade?.remove();
  };
}
