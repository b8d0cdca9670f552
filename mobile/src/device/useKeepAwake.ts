import { useFocusEffect } from '@react-navigation/native';
import { useDevice } from './DeviceContext';

/** Keeps the phone's screen on while the calling screen is the one in view. */
export function useKeepAwake(): void {
  useFocusEffect(useDevice().keepAwake);
}
