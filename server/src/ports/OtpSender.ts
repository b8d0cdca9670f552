import type { Outcome } from './Outcome';

export interface OtpSender {
  /** `phone` is `+628…`. Success means that the channel accepted the message, not that it arrived. */
  send(phone: string, code: string, callerAddress: string): Promise<Outcome<null>>;
}
