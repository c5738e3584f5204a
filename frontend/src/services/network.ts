import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

/** Tells the query cache when the phone is offline, and when the app returns to the front. */
export function watchDevice(): () => void {
  const report = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const network = addNetworkStateListener(report);
  const focus = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    network.remove();
    focus.remove();
  };
}
