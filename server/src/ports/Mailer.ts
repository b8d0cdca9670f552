import type { Outcome } from './Outcome';

/** Plain text, for one address. */
export type Mail = { to: string; subject: string; text: string };

export interface Mailer {
  /**
   * `id` is the same on every attempt, so that an inbox can drop a repeat. Refused means that this mail will never be
   * accepted. Whatever may pass, such as a full mailbox or our own wrong password, is unknown.
   */
  send(id: string, mail: Mail): Promise<Outcome<null>>;
}
