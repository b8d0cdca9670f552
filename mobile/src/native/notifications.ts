import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Device } from '../device/Device';
import { languageOf } from '../i18n/createI18n';

const CHANNEL_ID = 'payments';

/** Both native projects carry the chime under this name. */
const CHIME_FILE = 'chime.wav';

export function createNotifications(locale: string): Device['notifications'] {
  // Android counts the app as in front for a moment after it has left, and would drop a notification shown then.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // The name appears in Android's own settings, so it follows the phone's language. On iOS this does nothing.
  const channelCreated = setNotificationChannelAsync(CHANNEL_ID, {
    name: languageOf(locale) === 'id' ? 'Pembayaran' : 'Payments',
    importance: AndroidImportance.HIGH,
    sound: CHIME_FILE,
  });

  return {
    async requestPermission() {
      await channelCreated;
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    isPermitted: async () => (await getPermissionsAsync()).granted,
    async show({ title, body, sound }) {
      await channelCreated;
      await scheduleNotificationAsync({
        content: { title, body, sound: sound ? CHIME_FILE : false },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
