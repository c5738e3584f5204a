import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';
import { reportError } from './crash-reports';
import { readPermissions } from './device/permissions';

/** Tells the query cache when the phone is offline, and looks again at what may have changed while the app was away. */
export function watchDevice(): () => void {
  const report = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const network = addNetworkStateListener(report);
  const focus = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') readPermissions().catch(reportError);
  });
  return () => {
    network.remove();
    focus.remove();
  };
}
