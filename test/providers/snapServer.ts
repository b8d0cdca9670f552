import fastify from 'fastify';
import midtrans from 'midtrans-client';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeGateway } from '../../dev/fakes/FakeGateway';
import { postToServer } from '../../dev/fakes/postToServer';
import { toPayment } from '../../dev/fakes/standInNotice';
import { hasValidRsaSignature, signWithRsa } from '../../server/src/adapters/snap/signature';
import { NOTICE_PATH } from '../../server/src/ports/PaymentGateway';
import { paidFields, snapServices } from './snapServices';

const PARTNER_ID = 'partner-1';
const CLIENT_SECRET = 'a-client-secret';
const TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+07:00$/;

const ours = generateKeyPairSync('rsa', { modulusLength: 2048 });
const theirs = generateKeyPairSync('rsa', { modulusLength: 2048 });
const ourPem = ours.privateKey.export({ type: 'pkcs8', format: 'pem' });

/**
 * A SNAP provider on loopback, for both acquiring and payouts, which keeps its books in a FakeGateway.
 * Midtrans's own client works out the token and call signatures that it expects.
 */
export async function startSnapServer(clock = new FakeClock(), http = fastify({ forceCloseConnections: true })) {
  const fake = new FakeGateway({ clock });
  const tokens = new Set<string>();
  const externalIds = new Set<string>();
  const calls: { path: string; headers: object; body: object }[] = [];
  const nextAnswers: unknown[] = [];
  let serverUrl: string | null = null;

  http.post('/v1.0/access-token/b2b', ({ headers, body }, reply) => {
    const expected = midtrans.SnapBi.getAsymmetricSignatureSha256WithRsa(
      headers['x-client-key'],
      headers['x-timestamp'],
      ourPem,
    );
    if (headers['x-signature'] !== expected || body.grantType !== 'client_credentials') return answer(reply, '4017300');

    const accessToken = randomUUID();
    tokens.add(accessToken);
    return answer(reply, '2007300', { accessToken, tokenType: 'Bearer', expiresIn: '900' });
  });

  for (const [path, { service, mandatory, ask, word }] of Object.entries(snapServices(fake))) {
    http.post(path, async ({ headers, body }, reply) => {
      const token = headers.authorization?.replace('Bearer ', '');
      if (token && !tokens.has(token)) return answer(reply, `401${service}01`);
      if (!isSigned(path, headers, body, token)) return answer(reply, `401${service}00`);
      if (!hasHeaders(headers) || mandatory.some((field) => !body[field])) return answer(reply, `400${service}02`);

      if (externalIds.has(headers['x-external-id'])) return answer(reply, `409${service}00`);
      externalIds.add(headers['x-external-id']);

      const outcome = await ask(body);
      if (outcome.kind === 'unknown') return answer(reply, `504${service}00`);
      if (outcome.kind === 'refused') return answer(reply, `403${service}15`, { responseMessage: outcome.message });
      return answer(reply, `200${service}00`, word(outcome.value));
    });
  }

  http.post('/*', (_request, reply) => answer(reply, '4050000'));
  http.addHook('preHandler', async ({ url: path, headers, body }, reply) => {
    calls.push({ path, headers, body });
    if (headers['x-partner-id'] && nextAnswers.length > 0) await reply.send(await nextAnswers.shift());
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  /** Takes a notice's fields, or any bytes. */
  function signNotice(notice: object) {
    const body = Buffer.isBuffer(notice) ? notice : JSON.stringify(notice);
    const timestamp = clock.now().toISOString();
    const signature = signWithRsa(theirs.privateKey, { path: NOTICE_PATH, body, timestamp });
    return {
      headers: { 'content-type': 'application/json', 'x-timestamp': timestamp, 'x-signature': signature },
      body,
    };
  }

  return {
    env: settingsFor(url),
    /** For `enrol`, `banks`, `setNextOutcome` and a payment whose notice is lost. */
    fake,
    calls,
    signNotice,
    expireTokens: () => tokens.clear(),
    /** The next call gets this body, or what this promise gives, and does nothing. */
    answerNext: (body: unknown) => nextAnswers.push(body),
    deliverTo(address: string) {
      serverUrl = address;
    },
    /** Pays a code, posts its notice, and gives the server's HTTP status. */
    async pay(scan: { payload: string; amount?: number }) {
      const payment = toPayment(await fake.pay({ ...scan, notify: false }));
      return postToServer(serverUrl, NOTICE_PATH, signNotice(paidFields(payment)));
    },
    stop: () => http.close(),
  };
}

function answer(reply, responseCode: string, fields = {}) {
  return reply.code(Number(responseCode.slice(0, 3))).send({ responseCode, responseMessage: responseCode, ...fields });
}

function isSigned(path: string, headers, body: object, token?: string) {
  if (!token) return hasValidRsaSignature(ours.publicKey, { path, headers, body: Buffer.from(JSON.stringify(body)) });
  const expected = midtrans.SnapBi.getSymmetricSignatureHmacSh512(
    token,
    body,
    'post',
    path,
    CLIENT_SECRET,
    headers['x-timestamp'],
  );
  return headers['x-signature'] === expected;
}

function hasHeaders(headers) {
  const isNamed = headers['x-partner-id'] === PARTNER_ID && headers['channel-id'];
  return isNamed && TIMESTAMP.test(headers['x-timestamp']) && /^\d{1,36}$/.test(headers['x-external-id']);
}

/** Acquiring uses a token, and payouts don't, so that both ways of signing are tried. */
function settingsFor(url: string) {
  return {
    SNAP_ACQUIRER_URL: url,
    SNAP_ACQUIRER_PARTNER_ID: PARTNER_ID,
    SNAP_ACQUIRER_CHANNEL_ID: '12345',
    SNAP_ACQUIRER_PRIVATE_KEY: ourPem,
    SNAP_ACQUIRER_CLIENT_SECRET: CLIENT_SECRET,
    SNAP_ACQUIRER_PUBLIC_KEY: theirs.publicKey.export({ type: 'spki', format: 'pem' }),
    SNAP_PAYOUT_URL: url,
    SNAP_PAYOUT_PARTNER_ID: PARTNER_ID,
    SNAP_PAYOUT_CHANNEL_ID: '12345',
    SNAP_PAYOUT_PRIVATE_KEY: ourPem,
    SNAP_PAYOUT_SOURCE_ACCOUNT: '1234567890',
    SNAP_PAYOUT_QUERY_AFTER_SECONDS: '0',
  };
}
