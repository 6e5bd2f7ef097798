import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells react-query, and through it the rest of the app, about the network and the foreground. */
export function useWatchConnection(): void {
  useEffect(() => {
    const report = ({ isConnected }: NetworkState): void =>
      onlineManager.setOnline(isConnected !== false);
    void getNetworkStateAsync().then(report);
    const network = addNetworkStateListener(report);
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      network.remove();
      appState.remove();
    };
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
