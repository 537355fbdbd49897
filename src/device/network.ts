import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../services/network';

export const deviceNetwork: Network = {
  addListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected ?? false),
    );
    return () => subscription.remove();
  },
};
