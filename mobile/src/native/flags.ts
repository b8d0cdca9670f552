import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createFlag } from '../device/createFlag';
import type { Flag } from '../device/Device';

export function watchForeground(): Flag {
  // iOS says "inactive" under a system dialog, while the app is still in view.
  const foreground = createFlag(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.set(state !== 'background'));
  return foreground;
}

export function watchConnection(): Flag {
  const connected = createFlag(true);
  // NetInfo would otherwise spend the merchant's data on probing a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => connected.set(state.isConnected !== false));
  return connected;
}
