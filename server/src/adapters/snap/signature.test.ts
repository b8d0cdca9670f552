import { generateKeyPairSync } from 'node:crypto';
import midtrans from 'midtrans-client';
import { expect, test } from 'vitest';
import { hasValidRsaSignature, signWithRsa } from './signature';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const path = '/v1.0/qr/qr-mpm-notify';
const timestamp = '2025-03-01T10:15:00+07:00';
const body = '{"issuer":"Sample Bank","amount":50000}';

function signedCall(signedBody) {
  const signature = signWithRsa(privateKey, { path, body: signedBody, timestamp });
  return { path, body: Buffer.from(signedBody), headers: { 'x-timestamp': timestamp, 'x-signature': signature } };
}

const call = signedCall(body);

test('a signed call is accepted', () => {
  expect(hasValidRsaSignature(publicKey, call)).toBe(true);
});

test("Midtrans's own client accepts the signature", () => {
  midtrans.SnapBiConfig.snapBiPublicKey = publicKey.export({ type: 'spki', format: 'pem' });

  const notification = midtrans.SnapBi.notification()
    .withNotificationPayload(JSON.parse(body))
    .withSignature(call.headers['x-signature'])
    .withTimeStamp(timestamp)
    .withNotificationUrlPath(path);

  expect(notification.isWebhookNotificationVerified()).toBe(true);
});

test('a body that was signed minified and sent indented is accepted, escapes and all', () => {
  const minified = signedCall(String.raw`{"issuer":"A \/ \"B\" \u00e9","amount":1}`);
  const indented = String.raw`{
    "issuer": "A \/ \"B\" \u00e9",
    "amount": 1
  }`;

  expect(hasValidRsaSignature(publicKey, { ...minified, body: Buffer.from(indented) })).toBe(true);
});

test.each([
  ['another amount', { body: Buffer.from(body.replace('50000', '90000')) }],
  ['a space added inside a string', { body: Buffer.from(body.replace('Sample', 'Sam ple')) }],
  ['another path', { path: `${path}?shop=2` }],
  ['another timestamp', { headers: { ...call.headers, 'x-timestamp': '2025-03-02T10:15:00+07:00' } }],
  ['nonsense for a signature', { headers: { ...call.headers, 'x-signature': '???' } }],
  ['no signature', { headers: { 'x-timestamp': timestamp } }],
])('a call with %s is rejected', (_change, changes) => {
  expect(hasValidRsaSignature(publicKey, { ...call, ...changes })).toBe(false);
});
