import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ForegroundMonitor, NetworkMonitor } from '../monitors';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third party's server. Sync itself finds out whether ours responds.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const nativeForegroundMonitor: ForegroundMonitor = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
