import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Device } from '../device/Device';
import { systemClock } from '../device/systemClock';
import { camera } from './camera';
import { loadChime } from './chime';
import { openDatabase } from './database';
import { DayPicker } from './DayPicker';
import { captureView, downloadFile, removeFiles } from './files';
import { watchConnection, watchForeground } from './flags';
import { gallery } from './gallery';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { createNotifications } from './notifications';
import { speak } from './speak';
import { startSentry } from './startSentry';
import { toast } from './toast';

export function createPhoneDevice({ serverUrl, sentryDsn }: { serverUrl: string; sentryDsn: string }): Device {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  return {
    // First, so that it hears of a failure in any of the rest.
    monitor: startSentry(sentryDsn),
    serverUrl,
    locale,
    newId: randomUUID,
    clock: systemClock,
    keychain,
    database: openDatabase(),
    toast,
    chime: loadChime(),
    speak,
    notifications: createNotifications(locale),
    captureView,
    downloadFile,
    removeFiles,
    shareText: async (message) => {
      await Share.share({ message });
    },
    shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),
    shareCsv: (uri) => shareAsync(uri, { mimeType: 'text/csv' }),
    gallery,
    camera,
    DayPicker,
    connected: watchConnection(),
    foreground: watchForeground(),
    keepAwake,
  };
}
