import dayjs from 'dayjs';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { newReference } from '../../newReference';
import { PROVIDER_TIMEOUT_SECONDS, type Outcome } from '../../ports/Outcome';
import type { Services } from '../../services';
import { providerWordsSchema } from '../providerWords';
import { snapTime } from './fields';
import { EXTERNAL_ID_REUSED, isOneOf, OUR_FAULT, outcomeOf, STALE_TOKEN, statusAndCase } from './responseCodes';
import { signTokenRequest, signWithRsa, signWithSecret } from './signature';

type Account = {
  url: string;
  /** What comes before `/v1.0` in the path that is signed, if it isn't the path of `url`. */
  signedPrefix?: string;
  partnerId: string;
  channelId: string;
  privateKey: KeyObject;
  clientId?: string;
  /** With one, calls carry a token and are signed with it. Without, they are signed with the private key. */
  clientSecret?: string;
};

type Call = { path: string; body: object; externalId?: string };
type SignedRequest = { headers: Record<string, string>; body: string; signal: AbortSignal };

/** `code` is the reply's status and case, or null if there was no readable reply. */
type Answer<Value> = { outcome: Outcome<Value>; code: string | null };

const TOKEN_PATH = '/v1.0/access-token/b2b';
/** A token is replaced this long before it ends, so that it can't end on the way. */
const TOKEN_MARGIN_SECONDS = 30;
const NO_ANSWER: Answer<never> = { outcome: { kind: 'unknown' }, code: null };

const envelopeSchema = z.looseObject({
  responseCode: z.string().regex(/^\d{7}$/),
  responseMessage: providerWordsSchema.catch(''),
});
const tokenSchema = z.object({ accessToken: z.string().min(1), expiresIn: z.coerce.number() });

/** Makes signed calls to one provider. */
export class SnapConnection {
  private readonly account: Account;
  private readonly services: Pick<Services, 'clock' | 'log'>;
  private token: { value: string; renewAt: Date } | null = null;
  private tokenRequest: Promise<string | null> | null = null;

  constructor(account: Account, services: Pick<Services, 'clock' | 'log'>) {
    this.account = account;
    this.services = services;
  }

  async call<Value>(call: Call, replySchema: z.ZodType<Value>): Promise<Answer<Value>> {
    const deadline = AbortSignal.timeout(PROVIDER_TIMEOUT_SECONDS * 1_000);
    let answer = await this.attempt(call, replySchema, deadline);

    // In both of these cases the provider didn't act on the call, so it is safe to make it again.
    if (isOneOf(STALE_TOKEN, answer.code)) {
      this.token = null;
      answer = await this.attempt(call, replySchema, deadline);
    }
    if (answer.code === EXTERNAL_ID_REUSED && call.externalId !== undefined) {
      answer = await this.attempt({ ...call, externalId: undefined }, replySchema, deadline);
    }

    if (isOneOf(STALE_TOKEN, answer.code))
      this.services.log.error({ path: call.path }, 'A SNAP provider refused its own token');
    return answer;
  }

  private async attempt<Value>(call: Call, replySchema: z.ZodType<Value>, signal: AbortSignal): Promise<Answer<Value>> {
    const body = JSON.stringify(call.body);
    const signed = await this.sign(call.path, body, signal);
    if (signed === null) return NO_ANSWER;

    const headers = {
      ...signed,
      'X-PARTNER-ID': this.account.partnerId,
      'CHANNEL-ID': this.account.channelId,
      'X-EXTERNAL-ID': call.externalId ?? newReference(),
    };
    return this.post(call.path, { headers, body, signal }, replySchema);
  }

  /** The headers that prove a call is ours, or null if no token could be had. */
  private async sign(path: string, body: string, signal: AbortSignal): Promise<Record<string, string> | null> {
    const { url, signedPrefix = new URL(url).pathname, privateKey, clientSecret } = this.account;
    const timestamp = snapTime(this.services.clock.now());
    const parts = { path: join(signedPrefix, path), body, timestamp };
    if (clientSecret === undefined) return { 'X-TIMESTAMP': timestamp, 'X-SIGNATURE': signWithRsa(privateKey, parts) };

    const token = await this.currentToken(signal);
    if (token === null) return null;
    return {
      'X-TIMESTAMP': timestamp,
      'X-SIGNATURE': signWithSecret(clientSecret, token, parts),
      Authorization: `Bearer ${token}`,
    };
  }

  /** Calls that need a new token at the same time share one request. */
  private async currentToken(signal: AbortSignal): Promise<string | null> {
    if (this.token && this.services.clock.now() < this.token.renewAt) return this.token.value;

    this.tokenRequest ??= this.requestToken(signal).finally(() => {
      this.tokenRequest = null;
    });
    return this.tokenRequest;
  }

  private async requestToken(signal: AbortSignal): Promise<string | null> {
    const { partnerId, clientId = partnerId, privateKey } = this.account;
    const now = this.services.clock.now();
    const timestamp = snapTime(now);
    const headers = {
      'X-TIMESTAMP': timestamp,
      'X-CLIENT-KEY': clientId,
      'X-SIGNATURE': signTokenRequest(privateKey, clientId, timestamp),
    };
    const body = JSON.stringify({ grantType: 'client_credentials' });

    const { outcome } = await this.post(TOKEN_PATH, { headers, body, signal }, tokenSchema);
    if (outcome.kind !== 'succeeded') return null;

    const { accessToken, expiresIn } = outcome.value;
    this.token = {
      value: accessToken,
      renewAt: dayjs(now)
        .add(expiresIn - TOKEN_MARGIN_SECONDS, 'seconds')
        .toDate(),
    };
    return accessToken;
  }

  private async post<Value>(
    path: string,
    request: SignedRequest,
    replySchema: z.ZodType<Value>,
  ): Promise<Answer<Value>> {
    const { log } = this.services;
    const headers = { ...request.headers, 'Content-Type': 'application/json' };
    try {
      const response = await fetch(join(this.account.url, path), {
        ...request,
        method: 'POST',
        headers,
        redirect: 'error',
      });
      const answer = readAnswer(await response.json(), replySchema);
      const { code } = answer;
      if (isOneOf(OUR_FAULT, code)) log.error({ path, code }, 'A SNAP provider turned us away');
      else if (code?.startsWith('5')) log.error({ path, code }, 'A SNAP provider failed');
      else if (answer.outcome.kind === 'unknown') log.warn({ path, code }, 'A SNAP call has no known outcome');
      return answer;
    } catch (error) {
      // Only the kind of error is logged, because its message may quote a reply that names people.
      log.error({ path, reason: error instanceof Error ? error.name : null }, 'A SNAP call got no readable reply');
      return NO_ANSWER;
    }
  }
}

/** Throws on a reply that isn't what SNAP describes. */
function readAnswer<Value>(json: unknown, replySchema: z.ZodType<Value>): Answer<Value> {
  const reply = envelopeSchema.parse(json);
  const code = statusAndCase(reply.responseCode);
  const kind = outcomeOf(code);
  if (kind === 'succeeded') return { code, outcome: { kind, value: replySchema.parse(reply) } };
  if (kind === 'refused') return { code, outcome: { kind, message: reply.responseMessage || reply.responseCode } };
  return { code, outcome: { kind } };
}

function join(base: string, path: string): string {
  return base.replace(/\/$/, '') + path;
}
