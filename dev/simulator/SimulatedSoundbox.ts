import { WebSocket } from 'ws';
import { z } from 'zod';
import { SOUNDBOX_PATH } from '../../server/src/adapters/soundbox/webSocketChannel';
import { readMessage } from '../../server/src/http/readMessage';
import type { SoundboxCredentials } from '../../server/src/ports/SoundboxChannel';

const RECONNECT_MS = 1_000;
const MAX_REMEMBERED = 20;

const announcementSchema = z.object({
  id: z.string(),
  kind: z.string(),
  amount: z.int().nullable(),
  words: z.string(),
});

/** A device that follows docs/soundbox.md. It keeps what it has said, and the simulator's page says it aloud. */
export class SimulatedSoundbox {
  /** Newest first. */
  said: z.infer<typeof announcementSchema>[] = [];
  readonly credentials: SoundboxCredentials;
  private readonly serverUrl: string;
  private socket: WebSocket | null = null;

  constructor(serverUrl: string, credentials: SoundboxCredentials) {
    this.serverUrl = serverUrl;
    this.credentials = credentials;
  }

  isOn(): boolean {
    return this.socket !== null;
  }

  switchOn(): void {
    if (!this.isOn()) this.connect();
  }

  switchOff(): void {
    this.socket?.terminate();
    this.socket = null;
  }

  private connect(): void {
    const socket = new WebSocket(this.serverUrl + SOUNDBOX_PATH);
    this.socket = socket;
    socket.on('open', () => socket.send(JSON.stringify(this.credentials)));
    socket.on('message', (data) => this.receive(socket, String(data)));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => setTimeout(() => this.reconnect(socket), RECONNECT_MS).unref());
  }

  private reconnect(closed: WebSocket): void {
    const wasSwitchedOff = this.socket !== closed;
    if (!wasSwitchedOff) this.connect();
  }

  private receive(socket: WebSocket, text: string): void {
    const announcement = readMessage(announcementSchema, text);
    if (!announcement) return;

    socket.send(JSON.stringify({ ack: announcement.id }));
    if (this.said.some(({ id }) => id === announcement.id)) return;
    this.said = [announcement, ...this.said].slice(0, MAX_REMEMBERED);
  }
}
