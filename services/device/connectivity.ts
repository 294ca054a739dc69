import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function watchConnectivity(listener: () => void): () => void {
  let lastStateKey: string | undefined;
  const subscriptions = [
    // Android also reports an unchanged state, whenever the signal strength or estimated bandwidth changes.
    addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === lastStateKey) return;
      lastStateKey = stateKey;
      listener();
    }),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
