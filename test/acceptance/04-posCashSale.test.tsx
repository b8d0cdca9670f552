import { openApp, shop } from '../../mobile/test/app';
import { giveDiscount, openPos, ringUp, takeCash } from '../../mobile/test/pos';
import { eventually, seeLabel } from '../../mobile/test/user';
import { addProduct } from '../support/products';

describe('POS cash sale', () => {
  beforeEach(async () => {
    await addProduct(shop, { name: 'Kopi Susu', price: 10_000 });
    await openApp();
    await openPos();
    await ringUp('Kopi Susu', 'Kopi Susu');
    await giveDiscount(2_000);
    await takeCash('Rp20.000');
  });

  test('the total is 18,000 and the change 2,000', async () => {
    expect(await seeLabel('Total: Rp18.000')).toBeVisible();
    expect(await seeLabel('Change: Rp2.000')).toBeVisible();
  });

  test('a cash_in transaction is recorded', async () => {
    await eventually(async () =>
      expect(await shop.transactions()).toMatchObject([{ type: 'cash_in', gross: 18_000, fee: 0 }]),
    );
  });
});
