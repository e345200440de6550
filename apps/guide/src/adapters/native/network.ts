import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../../ports/network';

export function createNativeNetwork(): Network {
  const isOnline = createStore(() => true);

  // `isInternetReachable` is not used: on Android it is false on a local network that does reach the server.
  const applyNetworkState = ({ isConnected }: NetworkState) => isOnline.setState(isConnected !== false);
  const refreshNetworkState = () => void getNetworkStateAsync().then(applyNetworkState, console.warn);

  addNetworkStateListener(applyNetworkState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshNetworkState();
  });
  refreshNetworkState();

  return { isOnline: isOnline.getState, subscribe: isOnline.subscribe };
}
