import { createHash, createHmac, sign, verify, type KeyObject } from 'node:crypto';
import type { IncomingCall } from '../../ports/Webhook';

/** What a SNAP signature covers. Every call is a POST, and `path` includes any query. */
type SignedParts = { path: string; body: Buffer | string; timestamp: string };

/** SNAP's asymmetric signature, for the `X-SIGNATURE` header. */
export function signWithRsa(privateKey: KeyObject, parts: SignedParts): string {
  return sign('sha256', textToSign(parts), privateKey).toString('base64');
}

/** SNAP's symmetric signature, for a call that carries a token. */
export function signWithSecret(clientSecret: string, token: string, { path, body, timestamp }: SignedParts): string {
  return createHmac('sha512', clientSecret)
    .update(`POST:${path}:${token}:${hashOf(body)}:${timestamp}`)
    .digest('base64');
}

export function signTokenRequest(privateKey: KeyObject, clientId: string, timestamp: string): string {
  return sign('sha256', Buffer.from(`${clientId}|${timestamp}`), privateKey).toString('base64');
}

/**
 * SNAP signs the "minified" body, but some providers send it indented. Parsing it and writing it again would change
 * its escapes, so the bytes are tried as they came, and then with only their whitespace removed.
 */
export function hasValidRsaSignature(publicKey: KeyObject, call: IncomingCall): boolean {
  const timestamp = call.headers['x-timestamp'];
  const signature = call.headers['x-signature'];
  if (typeof timestamp !== 'string' || typeof signature !== 'string') return false;

  const covers = (body: Buffer | string): boolean =>
    verify('sha256', textToSign({ path: call.path, body, timestamp }), publicKey, Buffer.from(signature, 'base64'));
  return covers(call.body) || covers(minify(call.body.toString()));
}

function textToSign({ path, body, timestamp }: SignedParts): Buffer {
  return Buffer.from(`POST:${path}:${hashOf(body)}:${timestamp}`);
}

function hashOf(body: Buffer | string): string {
  return createHash('sha256').update(body).digest('hex');
}

// The closing quote is optional, so that a string which never ends is scanned only once.
const STRING_OR_WHITESPACE = /("(?:[^"\\]|\\.)*"?)|[ \t\r\n]+/g;

function minify(json: string): string {
  return json.replace(STRING_OR_WHITESPACE, '$1');
}
