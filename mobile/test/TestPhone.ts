import { randomUUID } from 'node:crypto';
import { createFlag } from '../src/device/createFlag';
import type { Database, Device } from '../src/device/Device';
import { openTestDatabase } from './openTestDatabase';
import { PhoneClock } from './PhoneClock';
import { PhoneNetwork } from './PhoneNetwork';
import { TestDayPicker } from './TestDayPicker';
import { TestMonitor } from './TestMonitor';
import { TestScanner } from './TestScanner';

/** A Device that keeps what its user would have seen and heard. */
export class TestPhone implements Device {
  locale = 'en-ID';
  /** How the user answers when asked. */
  readonly permissions = { notifications: true, gallery: true, camera: true };

  readonly toasts: string[] = [];
  chimes = 0;
  readonly shownNotifications: { title: string; body: string; sound: boolean }[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedImages: string[] = [];
  readonly sharedCsvs: { fileName: string; text: string }[] = [];
  readonly spoken: string[] = [];
  readonly files = new Map<string, string>();
  readonly savedImages: string[] = [];
  readonly keychainEntries = new Map<string, string>();
  private wasAskedToNotify = false;
  private awakeHolds = 0;

  readonly monitor = new TestMonitor();
  readonly clock = new PhoneClock();
  readonly foreground = createFlag(true);

  private constructor(
    readonly serverUrl: string,
    readonly network: PhoneNetwork,
    readonly database: Database,
  ) {}

  static async connectTo(serverUrl: string): Promise<TestPhone> {
    const network = new PhoneNetwork();
    return new TestPhone(await network.start(serverUrl), network, await openTestDatabase());
  }

  get connected() {
    return this.network.connected;
  }

  get isKeptAwake() {
    return this.awakeHolds > 0;
  }

  DayPicker = TestDayPicker;
  newId = () => randomUUID();
  toast = (title: string) => void this.toasts.push(title);
  chime = async () => void (this.chimes += 1);
  speak = (words: string) => void this.spoken.push(words);
  removeFiles = async () => this.files.clear();
  shareText = async (text: string) => void this.sharedTexts.push(text);
  shareImage = async (uri: string) => void this.sharedImages.push(uri);
  shareCsv = async (uri: string) => void this.sharedCsvs.push({ fileName: uri, text: String(this.files.get(uri)) });

  captureView = async () => {
    const uri = `file:///cache/${randomUUID()}.png`;
    this.files.set(uri, 'A picture');
    return uri;
  };

  downloadFile: Device['downloadFile'] = async ({ url, headers, fileName, onProgress, signal }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`The response has status ${response.status}`);
    const bytes = Buffer.from(await response.arrayBuffer());
    onProgress(bytes.length);
    this.files.set(fileName, bytes.toString());
    return fileName;
  };

  keepAwake = () => {
    this.awakeHolds += 1;
    return () => void (this.awakeHolds -= 1);
  };

  keychain: Device['keychain'] = {
    read: async (key) => this.keychainEntries.get(key) ?? null,
    write: async (key, value) => void this.keychainEntries.set(key, value),
    remove: async (key) => void this.keychainEntries.delete(key),
  };

  notifications: Device['notifications'] = {
    requestPermission: async () => void (this.wasAskedToNotify = true),
    isPermitted: async () => this.wasAskedToNotify && this.permissions.notifications,
    show: async (notification) => void this.shownNotifications.push(notification),
  };

  camera: Device['camera'] = {
    requestPermission: async () => this.permissions.camera,
    openSettings: async () => undefined,
    Scanner: TestScanner,
  };

  gallery: Device['gallery'] = {
    requestPermission: async () => this.permissions.gallery,
    save: async (uri) => void this.savedImages.push(uri),
  };
}
