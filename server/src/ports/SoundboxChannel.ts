import type { Api } from '../http/api';

/** `id` is the same each time that it is sent. A test has no amount. */
export type Announcement = { id: string; kind: 'payment' | 'test'; amount: number | null; words: string };

export type SoundboxCredentials = { serial: string; secret: string };

/** The way to one connected device. Neither call waits for it. */
export type SoundboxLine = { send(announcement: Announcement): void; close(): void };

/** What the channel tells the server of a device that was admitted. */
export type SoundboxListener = { acknowledged(id: string): void; closed(): void };

/** Null for wrong credentials. */
export type AdmitSoundbox = (credentials: SoundboxCredentials, line: SoundboxLine) => Promise<SoundboxListener | null>;

/** Carries messages to and from the devices connected to this process. What to announce, and when, is the server's. */
export interface SoundboxChannel {
  listen(http: Api, admit: AdmitSoundbox): void;
}
