import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Flag } from '../device/Device';

export const foreground: Flag = {
  // iOS says "inactive" under a system dialog, while the app is still in view.
  get: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export function watchConnection(): Flag {
  const listeners = new Set<() => void>();
  let isConnected = true;

  // NetInfo would otherwise spend the merchant's data on probing a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    if (state.isConnected !== null && state.isConnected !== isConnected) {
      isConnected = state.isConnected;
      listeners.forEach((listener) => listener());
    }
  });

  return {
    get: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
