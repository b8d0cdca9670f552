import { openApp, phone, restartApp, shop } from '../../mobile/test/app';
import { openPos, ringUp, takeCash } from '../../mobile/test/pos';
import { see, untilGone } from '../../mobile/test/user';
import { addProduct } from '../support/products';

const NOT_SYNCED = /^Not synced/;

describe('Offline cash sale', () => {
  beforeEach(async () => {
    await addProduct(shop, { name: 'Kopi', price: 10_000 });
    await openApp();
    await openPos();
    await see('Kopi');
    phone.network.turnOff();
  });

  test('after reconnecting, the sale appears on the server once only', async () => {
    await ringUp('Kopi');
    await takeCash();
    await see(NOT_SYNCED);

    phone.network.turnOn();

    await untilGone(NOT_SYNCED);
    expect(await shop.transactions()).toMatchObject([{ type: 'cash_in', gross: 10_000 }]);
  });

  test('an app started with no network sells too, and syncs at its next start', async () => {
    restartApp();
    await openPos();
    await ringUp('Kopi');
    await takeCash();
    await see(NOT_SYNCED);

    restartApp();
    phone.network.turnOn();

    await see('1 transaction');
    await untilGone(NOT_SYNCED);
    expect(await shop.transactions()).toMatchObject([{ type: 'cash_in', gross: 10_000 }]);
  });
});
