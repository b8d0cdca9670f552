import { createClient, succeeding } from './client';
import type { World } from './world';

/** Someone at the sign-in screen, who types their number as `phone`. */
export function atSignIn({ url, otpSender }: Pick<World, 'url' | 'otpSender'>, phone = '081355550000') {
  const client = createClient(url);
  const requestCode = () => client.post('/auth/otp/request', { phone });
  const enter = (code?: string) => client.post('/auth/otp/verify', { phone, code });

  async function receiveCode() {
    await succeeding(requestCode());
    return otpSender.lastCode(phone);
  }

  /** All at once. */
  function enterWrongCodes(count: number) {
    const wrongCode = otpSender.lastCode(phone) === '000000' ? '000001' : '000000';
    return Promise.all(Array.from({ length: count }, () => enter(wrongCode)));
  }

  return {
    requestCode,
    receiveCode,
    enter,
    enterWrongCodes,
    signIn: async () => succeeding(enter(await receiveCode())),
  };
}

/** How many calls succeeded, and how many met each refusal: `{ ok: 1, invalid_code: 9 }`. */
export function tally(replies: { status: number; body: { code: string } }[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of replies) {
    const outcome = status === 200 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
