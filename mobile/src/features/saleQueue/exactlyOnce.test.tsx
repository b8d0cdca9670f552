import { screen } from '@testing-library/react-native';
import { addProduct } from '../../../../test/support/products';
import { advanceMinutes, openApp, phone, renderApp, restartApp, shop, world } from '../../../test/app';
import { amountsOnServer, cashSale, restartOfflineWith } from '../../../test/queuedSales';
import { signIn } from '../../../test/signIn';
import { eventually, see, untilGone } from '../../../test/user';

const RETRY_MILLISECONDS = 10_000;
const MINUTES_IN_31_DAYS = 31 * 24 * 60;

async function queueThreeSales() {
  const [first, second, third] = [cashSale(1_000), cashSale(2_000), cashSale(3_000)];
  await restartOfflineWith([first, second, third]);
  return { first, second, third };
}

async function expectSynced(amounts: number[]) {
  await see(/^\d+ transaction/);
  await untilGone(/waiting to sync/);
  expect(await amountsOnServer()).toEqual(amounts);
}

const untilServerHas = (amounts: number[]) => eventually(async () => expect(await amountsOnServer()).toEqual(amounts));

/** If other requests got through meanwhile, the app never counts as offline, and sends again only after its wait. */
function untilRetried(saleCount: number) {
  return eventually(async () => {
    phone.clock.skipWaitsOf(RETRY_MILLISECONDS);
    expect(await amountsOnServer()).toHaveLength(saleCount);
  });
}

function reconnect() {
  phone.network.turnOff();
  phone.network.turnOn();
}

beforeEach(() => openApp());

describe('every sale reaches the server once, oldest first', () => {
  test('when the connection returns', async () => {
    await queueThreeSales();

    phone.network.turnOn();

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test('when a reply is lost', async () => {
    const { second } = await queueThreeSales();
    phone.network.whenPhoneSends(second.id, () => phone.network.loseReplies());
    phone.network.turnOn();
    await untilServerHas([1_000, 2_000]);

    reconnect();
    await untilRetried(3);

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test('when the app is killed in the middle of a sync', async () => {
    const { second } = await queueThreeSales();
    phone.network.whenPhoneSends(second.id, () => {
      screen.unmount();
      phone.network.loseReplies();
    });
    phone.network.turnOn();
    await untilServerHas([1_000, 2_000]);

    reconnect();
    renderApp();

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test('when the network drops a second time', async () => {
    const { third } = await queueThreeSales();
    phone.network.whenPhoneSends(third.id, () => phone.network.turnOff());
    phone.network.turnOn();
    await eventually(() => expect(phone.connected.get()).toBe(false));

    phone.network.turnOn();
    await untilRetried(3);

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test('when two syncs start together', async () => {
    await queueThreeSales();
    // A second copy of the app on the same database has a sync of its own.
    renderApp();
    await see(/You're offline/);

    phone.network.turnOn();

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test('when requests hang while the phone claims to be online', async () => {
    const { second } = await queueThreeSales();
    phone.network.whenPhoneSends(second.id, () => phone.network.hang());
    phone.network.turnOn();
    await eventually(() => expect(phone.network.hasSwallowedRequest).toBe(true));

    phone.network.turnOn();
    await advanceMinutes(0.5);
    await advanceMinutes(0.5);

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test('when the session expires', async () => {
    await queueThreeSales();
    world.clock.advanceMinutes(MINUTES_IN_31_DAYS);
    phone.network.turnOn();

    await signIn(shop.owner.phone);

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test('when the keychain is damaged', async () => {
    await queueThreeSales();
    phone.keychainEntries.set('session', 'not what was written');
    restartApp();
    phone.network.turnOn();

    await signIn(shop.owner.phone);

    await expectSynced([1_000, 2_000, 3_000]);
  });

  test.each([
    ['deleted', (id: string) => shop.owner.delete(`/products/${id}`)],
    ['repriced', (id: string) => shop.owner.put(`/products/${id}`, { name: 'Kopi', price: 9_000 })],
  ])('at its own price, when the product was %s', async (_change, change) => {
    const { id } = await addProduct(shop, { name: 'Kopi', price: 5_000 });
    await restartOfflineWith([cashSale(5_000, { items: [{ productId: id, name: 'Kopi', price: 5_000, qty: 1 }] })]);
    expect((await change(id)).status).toBe(200);

    phone.network.turnOn();

    await expectSynced([5_000]);
  });
});
