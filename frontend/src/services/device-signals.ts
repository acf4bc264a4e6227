import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Hints that the server's reach may have changed. Only real replies say whether it has. */
export interface DeviceSignals {
  onNetworkChange(listener: () => void): () => void;
  onForeground(listener: () => void): () => void;
}

// NetInfo would otherwise probe a Google address; the app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false, reachabilityUrl: '' });

export const deviceSignals: DeviceSignals = {
  onNetworkChange(listener) {
    let known: string | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const current = `${type} ${isConnected}`;
      if (known !== undefined && known !== current) listener();
      known = current;
    });
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
