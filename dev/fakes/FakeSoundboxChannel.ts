import type { Api } from '../../server/src/http/api';
import type {
  AdmitSoundbox,
  Announcement,
  SoundboxChannel,
  SoundboxCredentials,
} from '../../server/src/ports/SoundboxChannel';

type RecordingSoundbox = { heard: Announcement[]; disconnect(): void };

/** Connects soundboxes that record what they are sent, with no network between. */
export class FakeSoundboxChannel implements SoundboxChannel {
  private admit: AdmitSoundbox | null = null;

  /** Of several servers that share this channel, devices reach the first. */
  listen(_http: Api, admit: AdmitSoundbox): void {
    this.admit ??= admit;
  }

  async connect(credentials: SoundboxCredentials, { acknowledges = true } = {}): Promise<RecordingSoundbox> {
    const heard: Announcement[] = [];
    const disconnect = (): void => listener?.closed();
    function send(announcement: Announcement): void {
      heard.push(announcement);
      if (acknowledges) listener?.acknowledged(announcement.id);
    }

    const listener = await this.admit?.(credentials, { send, close: disconnect });
    if (!listener) throw new Error("The server didn't admit this soundbox");
    return { heard, disconnect };
  }
}
