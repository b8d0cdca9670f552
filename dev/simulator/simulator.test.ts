import { randomUUID } from 'node:crypto';
import { parseQris } from '@qris/core/rules/qris';
import { describe, expect } from 'vitest';
import { test } from '../../test/support/simulatorTest';
import { FakeGateway } from '../fakes/FakeGateway';

describe('POST /notices', () => {
  test('a notice sent twice counts once', async ({ simulator, shop }) => {
    const notice = shop.notice({ amount: 50_000 });

    await simulator.post('/notices', notice);
    const repeat = await simulator.post('/notices', notice);

    expect(repeat.status).toBe(200);
    expect(await shop.balance()).toBe(49_850);
  });

  test.for([
    ['an overlong issuer', { issuer: 'B'.repeat(65) }],
    ['an overlong order reference', { orderRef: '7'.repeat(65) }],
    ['no time', { paidAt: undefined }],
  ])('a notice with %s is still credited', async ([, oddity], { simulator, shop }) => {
    await simulator.post('/notices', shop.notice({ amount: 50_000, ...oddity }));

    expect(await shop.balance()).toBe(49_850);
  });

  test("the server's refusal of a malformed notice is relayed", async ({ simulator, shop }) => {
    const reply = await simulator.post('/notices', shop.notice({ amount: -1 }));

    expect(reply).toMatchObject({ status: 400, body: { code: 'notice_refused' } });
  });
});

describe('GET /codes', () => {
  test('only the codes that can be paid now are listed, newest first', async ({ simulator, world, shop }) => {
    await shop.createOrder(1_000, 'Expires');
    await world.advanceMinutes(15);
    const paid = await shop.createOrder(2_000);
    const cancelled = await shop.createOrder(3_000);
    await shop.createOrder(4_000);
    await simulator.post('/pay', { payload: paid.payload });
    await shop.owner.post(`/qr-orders/${cancelled.id}/cancel`);
    const newest = await shop.createOrder(5_000);

    const { body } = await simulator.get('/codes');

    expect(body.items).toMatchObject([{ amount: 5_000, payload: newest.payload }, { amount: 4_000 }]);
  });
});

describe('POST /pay', () => {
  test('a dynamic code is paid from its payload alone', async ({ simulator, shop }) => {
    const order = await shop.createOrder(25_000);

    await simulator.post('/pay', { payload: order.payload });

    expect(await shop.order(order.id)).toMatchObject({ status: 'paid', payments: [{ gross: 25_000 }] });
  });

  test.for([50_000, 'Rp 50.000'])('a sticker is paid the amount %j', async (amount, { simulator, shop }) => {
    await simulator.post('/pay', { payload: shop.staticQrPayload, amount });

    expect(await shop.balance()).toBe(49_850);
  });

  test.for([
    [undefined, 'This code carries no amount, so enter one'],
    [0, 'amount: is too small'],
    [1.5, 'amount: must be a whole number of rupiah'],
    ['20,5', 'amount: must be a whole number of rupiah'],
  ])('a sticker is not paid the amount %j', async ([amount, message], { simulator, shop }) => {
    const { body } = await simulator.post('/pay', { payload: shop.staticQrPayload, amount });

    expect(body.message).toBe(message);
    expect(await shop.balance()).toBe(0);
  });

  test('a code whose amount was changed is declined', async ({ simulator, shop }) => {
    const order = await shop.createOrder(25_000);

    const reply = await simulator.post('/pay', { payload: order.payload.replace('540525000', '540515000') });

    expect(reply).toMatchObject({ status: 422, body: { message: expect.stringContaining('checksum') } });
  });

  test("another acquirer's code is declined", async ({ simulator, world }) => {
    const otherAcquirer = new FakeGateway({ clock: world.clock });
    const stranger = otherAcquirer.enrol({ name: 'Toko Lain', city: 'Medan', postalCode: '20111', mcc: '5411' });

    const { body } = await simulator.post('/pay', { payload: stranger.staticQrPayload, amount: 1_000 });

    expect(body.message).toBe("This code is another acquirer's");
  });

  test('a paid code is declined', async ({ simulator, shop }) => {
    const { payload } = await shop.createOrder(25_000);
    await simulator.post('/pay', { payload });

    const { body } = await simulator.post('/pay', { payload });

    expect(body.message).toBe('This code has already been paid');
  });

  test('an expired code is declined', async ({ simulator, world, shop }) => {
    const { payload } = await shop.createOrder(25_000);
    await world.advanceMinutes(15);

    const { body } = await simulator.post('/pay', { payload });

    expect(body.message).toBe('This code has expired');
  });

  test('a late payment is delivered although the code has expired', async ({ simulator, world, shop }) => {
    const order = await shop.createOrder(25_000);
    await world.advanceMinutes(15);

    await simulator.post('/pay', { payload: order.payload, late: true });

    expect(await shop.order(order.id)).toMatchObject({ status: 'paid', payments: [{ oddities: ['late'] }] });
  });

  test('a payment whose notice is lost is found only by polling', async ({ simulator, shop }) => {
    const { payload } = await shop.createOrder(50_000);

    await simulator.post('/pay', { payload, notify: false });
    expect(await shop.balance()).toBe(0);

    await simulator.post('/clock', { advanceMinutes: 5 });
    expect(await shop.balance()).toBe(49_850);
  });

  test('an underpayment whose notice is lost is found by polling too', async ({ simulator, shop }) => {
    const order = await shop.createOrder(25_000);
    await simulator.post('/pay', { payload: order.payload, amount: 20_000, notify: false });

    await simulator.post('/clock', { advanceMinutes: 5 });

    expect(await shop.order(order.id)).toMatchObject({ status: 'open', payments: [{ gross: 20_000 }] });
  });
});

describe('POST /acquirer', () => {
  test("an expired code can't be confirmed unpaid until the acquirer is back", async ({ simulator, shop }) => {
    const order = await shop.createOrder(25_000);

    await simulator.post('/acquirer', { down: true });
    await simulator.post('/clock', { advanceMinutes: 20 });
    await simulator.post('/clock', { advanceMinutes: 20 });
    expect((await shop.order(order.id)).confirmedUnpaid).toBe(false);

    await simulator.post('/acquirer', { down: false });
    await simulator.post('/clock', { advanceMinutes: 120 });
    expect((await shop.order(order.id)).confirmedUnpaid).toBe(true);
  });
});

describe('POST /merchants', () => {
  test("the acquirer issues a static code in the shop's name", async ({ simulator }) => {
    const { body } = await simulator.post('/merchants', { name: 'Kopi Pagi', city: 'Depok' });

    expect(parseQris(body.staticQrPayload).code).toMatchObject({ kind: 'static', name: 'Kopi Pagi', nmid: body.nmid });
  });
});

describe('POST /next-outcome', () => {
  const createOrder = (shop) => shop.owner.post('/qr-orders', { id: randomUUID(), amount: 25_000 });

  test('a refusal reaches the merchant in the words chosen', async ({ simulator, shop }) => {
    await simulator.post('/next-outcome', { call: 'qr', outcome: 'refuse', message: 'Exceeds Amount Limit' });

    expect((await createOrder(shop)).body.message).toBe('Exceeds Amount Limit');
  });

  test('an outcome applies to one call only', async ({ simulator, shop }) => {
    await simulator.post('/next-outcome', { call: 'qr', outcome: 'refuse' });

    expect((await createOrder(shop)).status).toBe(422);
    expect((await createOrder(shop)).status).toBe(200);
  });

  test.for([
    ['timeout', 0],
    ['succeed_then_timeout', 1],
  ])('after %s the server has no code, and the acquirer has %i', async ([outcome, count], { simulator, shop }) => {
    await simulator.post('/next-outcome', { call: 'qr', outcome });

    expect((await createOrder(shop)).body.payload).toBeNull();
    expect((await simulator.get('/codes')).body.items).toHaveLength(count);
  });

  test.for([
    [true, { payload: expect.any(String) }],
    [false, { status: 'cancelled', refusalMessage: 'Transaction Not Permitted' }],
  ])(
    'a code that timed out waits to be settled, with success %s',
    async ([succeeds, settled], { simulator, world, shop }) => {
      await simulator.post('/next-outcome', { call: 'qr', outcome: 'timeout' });
      const { id } = await shop.createOrder(25_000);
      await world.advanceMinutes(1);
      expect((await shop.order(id)).payload).toBeNull();

      const [{ reference }] = (await simulator.get('/undecided')).body.codes;
      await simulator.post('/codes/settle', { reference, succeeds });
      await world.advanceMinutes(2);
      expect(await shop.order(id)).toMatchObject(settled);
    },
  );

  test('a sign-in code can fail to be sent', async ({ simulator, world }) => {
    await simulator.post('/next-outcome', { call: 'otp', outcome: 'refuse' });

    const { body } = await world.stranger.post('/auth/otp/request', { phone: '081234567890' });

    expect(body.code).toBe('code_not_sent');
  });

  test('an unknown call is refused with the list of known ones', async ({ simulator }) => {
    const reply = await simulator.post('/next-outcome', { call: 'qris', outcome: 'refuse' });

    expect(reply).toMatchObject({ status: 400, body: { message: expect.stringContaining('"qr"|"query"') } });
  });
});

describe('POST /clock', () => {
  test('the work that fell due has run when it answers', async ({ simulator, shop }) => {
    const order = await shop.createOrder(25_000);

    await simulator.post('/clock', { advanceMinutes: 20 });

    expect(await shop.order(order.id)).toMatchObject({ status: 'expired', confirmedUnpaid: true });
  });

  test.for([-1, 527_041, '15'])('the clock is not moved by %j minutes', async (advanceMinutes, { simulator }) => {
    expect((await simulator.post('/clock', { advanceMinutes })).status).toBe(400);
  });
});

describe('GET /otp', () => {
  test.for(['081234567890', '+6281234567890'])(
    'the code given for %s signs in',
    async (phone, { simulator, world }) => {
      await world.stranger.post('/auth/otp/request', { phone });

      const { code } = (await simulator.get(`/otp?phone=${phone}`)).body;

      expect((await world.stranger.post('/auth/otp/verify', { phone, code })).status).toBe(200);
    },
  );

  test('a number that was sent no code is not found', async ({ simulator }) => {
    expect((await simulator.get('/otp?phone=081234567890')).status).toBe(404);
  });
});

describe('another site in the browser', () => {
  test.for(['https://example.com', 'http://localhost:8080', 'null'])(
    "can't pay from %s",
    async (origin, { simulator, shop }) => {
      const body = { payload: shop.staticQrPayload, amount: 50_000 };

      const reply = await simulator.http.inject({ method: 'POST', url: '/pay', headers: { origin }, body });

      expect(reply.statusCode).toBe(403);
      expect(await shop.balance()).toBe(0);
    },
  );

  test("can't read the page under a name of its own", async ({ simulator }) => {
    const reply = await simulator.http.inject({ url: '/', headers: { host: 'example.com:3001' } });

    expect(reply.statusCode).toBe(403);
  });
});
