import { screen } from '@testing-library/react-native';
import { openApp, phone, renderApp, restartApp, shop } from '../../mobile/test/app';
import { openPos, ringUp, takeCash } from '../../mobile/test/pos';
import { press, see, untilGone } from '../../mobile/test/user';
import { addProduct } from '../support/products';

async function sellCoffee() {
  await ringUp('Kopi');
  await takeCash();
  await press('Next sale');
}

describe('Offline cash sale', () => {
  beforeEach(async () => {
    await addProduct(shop, { name: 'Kopi', price: 10_000 });
    await openApp();
    await openPos();
    await see('Kopi');
    phone.network.turnOff();
  });

  test('after reconnecting, the sale appears on the server once only', async () => {
    await sellCoffee();
    await press('1 sale waiting to sync');

    phone.network.turnOn();

    await see('All sales are synced');
    expect(await shop.transactions()).toMatchObject([{ type: 'cash_in', gross: 10_000 }]);
  });

  test('an app started with no network sells too, and syncs at its next start', async () => {
    restartApp();
    await openPos();
    await sellCoffee();
    screen.unmount();

    phone.network.turnOn();
    renderApp();

    await see('1 transaction');
    await untilGone(/waiting to sync/);
    expect(await shop.transactions()).toMatchObject([{ type: 'cash_in', gross: 10_000 }]);
  });
});
