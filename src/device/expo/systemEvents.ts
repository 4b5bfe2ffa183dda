import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import type { AppStateMonitor, DeepLinks, NetworkMonitor } from '../types';

/** Call once, before any subscription: configuring NetInfo removes its listeners. */
export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google server. Sync checks our own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as connected, so that sync still tries.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const appState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` for a system prompt or the app switcher over a visible app.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export const deepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
