import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { openApp, phone, shop, world } from '../../test/app';
import { signOut } from '../../test/signIn';
import { eventually, press, see } from '../../test/user';

describe('a screen that crashes', () => {
  async function crashProductForm() {
    await openApp();
    await press('Settings');
    await press(/^Manage Products/);
    phone.newId = () => {
      throw new Error('Broken');
    };
    await press('Add a product');
    await see('This screen stopped working');
  }

  test('is reported with its merchant', async () => {
    await crashProductForm();

    expect(phone.monitor.crashes).toMatchObject([{ merchantId: shop.id, error: { message: 'Broken' } }]);
  });

  test('offers a way back', async () => {
    await crashProductForm();

    await press('Go back');

    expect(await see('No products yet')).toBeVisible();
  });

  test('can be tried again', async () => {
    await crashProductForm();
    phone.newId = randomUUID;

    await press('Try again');

    expect(await see('Product name')).toBeVisible();
  });

  test('leaves payment alerts working', async () => {
    await crashProductForm();

    await shop.paySticker(50_000);

    await eventually(() => expect(phone.toasts).toEqual(['Rp50.000 received']));
  });
});

test('a call that the server fails is reported once, however often it is tried', async () => {
  await openApp();
  await sql`alter table soundboxes rename to missing`.execute(world.db);
  await press('Settings');
  await press(/^Soundbox/);

  await press('Try again');
  await see("This couldn't be loaded");
  await sql`alter table missing rename to soundboxes`.execute(world.db);

  expect(phone.monitor.failedCalls).toEqual([
    { merchantId: shop.id, call: 'GET /soundboxes', reason: 'The server answered 500' },
  ]);
});

test('a call that gets no reply although the phone has a signal is reported', async () => {
  await openApp();
  await press('Settings');
  phone.network.loseReplies();

  await press(/^Soundbox/);

  await eventually(() => expect(phone.monitor.failedCalls[0]).toMatchObject({ reason: 'No reply came' }));
});

test("a failure in a button's work is reported", async () => {
  phone.captureView = () => Promise.reject(new Error('No such view'));
  await openApp();
  await press('Shop QR');

  await press('Share image');

  await eventually(() => expect(phone.monitor.crashes).toMatchObject([{ error: { message: 'No such view' } }]));
});

test('flight mode is not reported', async () => {
  await openApp();

  phone.network.turnOff();
  await see(/You're offline/);

  expect(phone.monitor.failedCalls).toEqual([]);
  expect(phone.monitor.crashes).toEqual([]);
});

test('signing out drops the merchant from later reports', async () => {
  await openApp();

  await signOut();

  expect(phone.monitor.merchantId).toBeNull();
});
