import type { ComponentType } from 'react';
import type { View } from 'react-native';

/** All that the app needs from the phone. Each part does one thing and decides nothing, so tests reach every decision. */
export type Device = {
  /** The backend's address, such as `https://api.example.com`, with no slash at the end. */
  serverUrl: string;
  /** The phone's language tag, such as `id-ID`. */
  locale: string;
  /** A random UUID. */
  newId: () => string;
  monitor: Monitor;
  clock: Clock;
  keychain: Keychain;
  database: Database;
  /** Android shows a title and nothing else, so that is all a toast has. */
  toast: (title: string) => void;
  chime: () => Promise<void>;
  /** Says Indonesian words, after any that are still being said. */
  speak: (words: string) => void;
  notifications: Notifications;
  /** Draws a view as a PNG, and gives the file's URI. */
  captureView: (view: View) => Promise<string>;
  /** Streams a GET to a file, and gives its URI. Rejects on a status other than 2xx, a broken connection or an abort. */
  downloadFile: (download: Download) => Promise<string>;
  /** Deletes every file that `captureView` and `downloadFile` have made, even before a restart. */
  removeFiles: () => Promise<void>;
  /** These open the system's share sheet. Closing it without sharing is not an error. */
  shareText: (text: string) => Promise<void>;
  shareImage: (uri: string) => Promise<void>;
  shareCsv: (uri: string) => Promise<void>;
  gallery: Gallery;
  camera: Camera;
  /** The phone's own calendar, which is open for as long as it is mounted. */
  DayPicker: ComponentType<DayPickerProps>;
  /** Whether the phone believes that it has a connection. Only a hint: requests decide what is offline. */
  connected: Flag;
  /** False while the app is in the background. */
  foreground: Flag;
  /** Keeps the screen on until stopped. Several callers may hold it at once. */
  keepAwake: () => Stop;
};

export type Download = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  onProgress: (bytesSoFar: number) => void;
  signal: AbortSignal;
};

export type Monitor = {
  /** Tags every later report. */
  setMerchant: (merchantId: string | null) => void;
  reportCrash: (error: unknown) => void;
  reportFailedCall: (call: string, reason: string) => void;
};

/** Ends a subscription, a timer or a hold. */
export type Stop = () => void;

export type Flag = {
  get: () => boolean;
  /** Calls the listener after each change. */
  subscribe: (listener: () => void) => Stop;
};

/** The phone's own clock, which is often wrong. Screens read the server's time from `useNow`. */
export type Clock = {
  /** Milliseconds since 1970. */
  now: () => number;
  after: (milliseconds: number, callback: () => void) => Stop;
};

export type Keychain = {
  /** Null if nothing is stored. Rejects if the entry is damaged. */
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

export type SqlValue = string | number | null;

/** SQLite, on one connection. A call runs one statement, with a `?` for each parameter, and gives its rows. */
export type Database = {
  query: (sql: string, params?: SqlValue[]) => Promise<unknown[]>;
};

type Notifications = {
  /** Asks the user if the system still allows that. */
  requestPermission: () => Promise<void>;
  /** The user can change this in the phone's settings at any time. */
  isPermitted: () => Promise<boolean>;
  /** Shows a local notification now. */
  show: (notification: { title: string; body: string; sound: boolean }) => Promise<void>;
};

type Gallery = {
  /** Asks the user if the system still allows that, and says whether pictures may be added. */
  requestPermission: () => Promise<boolean>;
  save: (uri: string) => Promise<void>;
};

/** Days are written as `2025-03-01`. `day` is selected at first, and lies within the bounds. */
export type DayPickerProps = {
  title: string;
  day: string;
  earliest?: string;
  latest?: string;
  onPick: (day: string) => void;
  onDismiss: () => void;
};

type Camera = {
  /** Asks the user if the system still allows that, and says whether the camera may be used. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Fills its parent with what the camera sees, and reads QR codes for as long as it is mounted. */
  Scanner: ComponentType<ScannerProps>;
};

export type ScannerProps = { onScan: (text: string) => void; onError: () => void };
