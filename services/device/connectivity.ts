import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function watchConnectivity(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(() => listener()),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
