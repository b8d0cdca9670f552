import * as Burnt from 'burnt';
import { Platform, ToastAndroid } from 'react-native';

// On Android, burnt multiplies the seconds by 1,000 and passes them where only LONG or SHORT is understood.
const DURATION = Platform.OS === 'android' ? ToastAndroid.LONG / 1_000 : 4;

export function toast(title: string): void {
  Burnt.toast({ title, preset: 'none', duration: DURATION });
}
