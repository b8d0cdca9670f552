import { randomUUID } from 'node:crypto';
import { succeeding } from '../support/client';
import { INVOICE, payByLink } from '../support/invoices';
import { PIN } from '../support/pin';
import { cashSale, qrisSale } from '../support/sales';
import { shiftRecord } from '../support/shifts';
import type { Shop } from '../support/shop';
import { linkNewSoundbox } from '../support/soundboxes';
import { asReseller } from '../support/topups';
import { ACCOUNT_HOLDER, BANK_ACCOUNT } from '../support/withdrawals';
import type { World } from '../support/world';

/** Gives a shop one of everything that a shop can have. A new feature adds its own. */
export async function furnishShop(world: World, shop: Shop) {
  const create = (path: string, fields: object) => succeeding(shop.owner.post(path, { id: randomUUID(), ...fields }));

  await create('/pin', { pin: PIN });
  await shop.addCashier();
  await create('/shifts', shiftRecord(world, shop.owner.uid));
  await linkNewSoundbox(world, shop);
  await create('/staff/invitations', { name: 'Kasir Pagi', phone: '081234567890' });
  await create('/products', { name: 'Es Teh', price: 5_000 });

  await shop.createOrder(25_000);
  await world.gateway.pay(await shop.createOrder(1_000_000));

  const sale = await create('/sales', cashSale(world, { queue: { id: randomUUID(), position: 1 } }));
  await create('/refunds', { transactionId: sale.transaction.id, reason: 'Salah ketik', pin: PIN });
  await world.gateway.pay((await create('/sales', qrisSale(world))).qrOrder);

  await shop.update({ ownerName: ACCOUNT_HOLDER });
  const account = await create('/bank-accounts', BANK_ACCOUNT);
  await create('/withdrawals', { bankAccountId: account.id, amount: 50_000, pin: PIN });

  await create('/invoices', { ...INVOICE, status: 'draft' });
  await payByLink(world, await create('/invoices', { ...INVOICE, type: 'reusable' }));

  await create('/topups', (await asReseller(shop)).topupRequest());
  await create('/topups/bills', { productCode: 'PDAMBDG', customerNumber: '1013200' });
}
