import { captureRef } from 'react-native-view-shot';
import chimeUrl from '../../mobile/assets/sounds/chime.wav?url';
import { createFlag } from '../../mobile/src/device/createFlag';
import type { Device, Download, Flag } from '../../mobile/src/device/Device';
import { systemClock } from '../../mobile/src/device/systemClock';
import { BrowserDayPicker } from './BrowserDayPicker';
import { BrowserScanner } from './BrowserScanner';
import { openTabDatabase } from './openTabDatabase';

/** As long as Android shows a long toast. */
const TOAST_MILLISECONDS = 3_500;

/** A browser tab as a phone. It stores everything for that tab alone, so two tabs can be an owner and a cashier. */
export async function createBrowserDevice(): Promise<Device> {
  return {
    serverUrl: `${location.origin}/backend`,
    locale: navigator.language,
    newId: () => crypto.randomUUID(),
    monitor: { setMerchant: () => {}, reportCrash: console.error, reportFailedCall: console.warn },
    clock: systemClock,
    keychain: {
      read: async (key) => sessionStorage.getItem(`keychain.${key}`),
      write: async (key, value) => sessionStorage.setItem(`keychain.${key}`, value),
      remove: async (key) => sessionStorage.removeItem(`keychain.${key}`),
    },
    database: await openTabDatabase(),
    toast,
    chime: () => new Audio(chimeUrl).play(),
    speak,
    notifications: {
      requestPermission: async () => {
        await Notification.requestPermission();
      },
      isPermitted: async () => Notification.permission === 'granted',
      show: async ({ title, body, sound }) => {
        new Notification(title, { body, silent: !sound });
      },
    },
    captureView: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
    shareText: async (text) => download('shared.txt', `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`),
    shareImage: async (uri) => download('shared.png', uri),
    shareCsv: async (uri) => download('shared.csv', uri),
    downloadFile,
    // A tab keeps its files in memory alone.
    removeFiles: async () => {},
    gallery: {
      requestPermission: async () => true,
      save: async (uri) => download('saved.png', uri),
    },
    camera: { requestPermission: async () => true, openSettings: async () => {}, Scanner: BrowserScanner },
    DayPicker: BrowserDayPicker,
    connected: browserFlag(() => navigator.onLine, ['online', 'offline']),
    foreground: browserFlag(() => !document.hidden, ['visibilitychange']),
    // A computer's screen needs no holding awake.
    keepAwake: () => () => {},
  };
}

function toast(title: string): void {
  const bubble = document.createElement('p');
  bubble.textContent = title;
  document.getElementById('toasts')?.append(bubble);
  setTimeout(() => bubble.remove(), TOAST_MILLISECONDS);
}

function speak(words: string): void {
  const utterance = new SpeechSynthesisUtterance(words);
  utterance.lang = 'id-ID';
  speechSynthesis.speak(utterance);
}

async function downloadFile({ url, headers, onProgress, signal }: Download): Promise<string> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`The response has status ${response.status}`);
  const file = await response.blob();
  onProgress(file.size);
  return URL.createObjectURL(file);
}

function download(fileName: string, uri: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = uri;
  link.click();
}

function browserFlag(read: () => boolean, eventNames: string[]): Flag {
  const flag = createFlag(read());
  for (const eventName of eventNames) {
    window.addEventListener(eventName, () => flag.set(read()));
  }
  return flag;
}
