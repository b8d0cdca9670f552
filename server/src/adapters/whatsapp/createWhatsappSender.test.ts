import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { startWhatsappServer } from '../../../../test/providers/startWhatsappServer';
import { test } from '../../../../test/support/serverTest';
import { atSignIn } from '../../../../test/support/signIn';
import type { World } from '../../../../test/support/world';
import { createWhatsappSender } from './createWhatsappSender';
import { whatsappSettings } from './settings';

const STRANGER = '+6281355550000';

async function connect(world: World, env = {}) {
  const whatsapp = await startWhatsappServer();
  onTestFinished(whatsapp.stop);
  const settings = whatsappSettings.parse({ ...whatsapp.env, WHATSAPP_DAILY_BUDGET: '4', ...env });
  const log = world.services.log.child({}, { level: 'silent' });

  const newSender = () => createWhatsappSender(settings, { ...world.services, log });

  /** Each call has a sender of its own, as another process would. */
  async function send(phone = STRANGER, address: string = randomUUID()) {
    return (await newSender().send(phone, '024680', address)).kind;
  }

  async function acceptedOf(count: number, phone = STRANGER) {
    const kinds = await Promise.all(Array.from({ length: count }, () => send(phone)));
    return kinds.filter((kind) => kind === 'succeeded').length;
  }
  return { whatsapp, newSender, send, acceptedOf };
}

test('a code goes as an authentication template', async ({ world }) => {
  const { whatsapp, send } = await connect(world);

  expect(await send()).toBe('succeeded');
  expect(whatsapp.lastCode(STRANGER)).toBe('024680');
});

test('a wrong token is a refusal', async ({ world }) => {
  const { send } = await connect(world, { WHATSAPP_TOKEN: 'expired' });

  expect(await send()).toBe('refused');
});

test("WhatsApp's own failure, or its silence, is unknown", async ({ world }) => {
  const { whatsapp, send } = await connect(world);

  whatsapp.failNext(500, 131000);
  expect(await send()).toBe('unknown');

  await whatsapp.stop();
  expect(await send()).toBe('unknown');
});

test('numbers with no shop get half of the budget, however many ask at once, and members the rest', async ({
  world,
  shop,
}) => {
  const { acceptedOf } = await connect(world);

  expect(await acceptedOf(10)).toBe(2);
  expect(await acceptedOf(10, shop.owner.phone)).toBe(2);
});

test('members may use the whole budget', async ({ world, shop }) => {
  const { acceptedOf } = await connect(world);

  expect(await acceptedOf(10, shop.owner.phone)).toBe(4);
});

test("a refused message isn't counted", async ({ world }) => {
  const { whatsapp, send, acceptedOf } = await connect(world);
  whatsapp.failNext(400, 131026);
  await send();

  expect(await acceptedOf(10)).toBe(2);
});

test('the budget starts again at midnight in Jakarta', async ({ world }) => {
  const { send, acceptedOf } = await connect(world);
  await acceptedOf(10);

  world.clock.setTo(new Date('2025-03-15T00:00:00+07:00'));

  expect(await send()).toBe('succeeded');
});

test("one address gets a tenth of the strangers' share, which leaves the rest for others", async ({ world }) => {
  const { send } = await connect(world, { WHATSAPP_DAILY_BUDGET: '40' });

  const kinds = await Promise.all([1, 2, 3].map(() => send(STRANGER, '203.0.113.1')));

  expect(kinds.sort()).toEqual(['succeeded', 'succeeded', 'unknown']);
  expect(await send(STRANGER, '203.0.113.2')).toBe('succeeded');
});

test("an invited cashier gets a code after the strangers' share is gone", async ({ world, shop }) => {
  const { send, acceptedOf } = await connect(world);
  await acceptedOf(10);

  await shop.owner.post('/staff/invitations', { id: randomUUID(), name: 'Kasir Sore', phone: STRANGER });

  expect(await send()).toBe('succeeded');
});

test("with the strangers' share gone, the reply still doesn't show who has a shop", async ({ world, shop }) => {
  const { newSender, acceptedOf } = await connect(world);
  const { url } = await world.startServer({ otpSender: newSender() });
  await acceptedOf(10);

  const replies = await Promise.all(
    [STRANGER, shop.owner.phone].map((phone) => atSignIn({ ...world, url }, phone).requestCode()),
  );

  expect(replies).toMatchObject([{ status: 200 }, { status: 200 }]);
});
