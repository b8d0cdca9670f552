import { randomUUID } from 'node:crypto';
import type { MerchantRow } from '../../server/src/db/tables/people';
import { succeeding } from './client';
import { PIN } from './pin';
import type { World } from './world';

/** The fake banks give every account this name, except that one ending 9999 is a stranger's and 0000 doesn't exist. */
export const ACCOUNT_HOLDER = 'Pemilik Demo';
export const BANK_ACCOUNT = { bankCode: '014', accountNumber: '0123456789', pin: PIN };

/** A shop with 100,000, a withdrawal fee of 2,500, a PIN and a verified account. Fields replace the usual ones. */
export async function openShopWithAccount(world: World, columns: Partial<MerchantRow> = {}) {
  const shop = await world.openShop({ balance: 100_000, withdrawalFee: 2_500, ownerName: ACCOUNT_HOLDER, ...columns });
  const addAccount = (fields = {}) =>
    shop.owner.post('/bank-accounts', { id: randomUUID(), ...BANK_ACCOUNT, ...fields });
  await succeeding(shop.owner.post('/pin', { id: randomUUID(), pin: PIN }));
  const account = await succeeding(addAccount());

  return {
    ...shop,
    account,
    addAccount,
    deleteAccount: (id = account.id, pin = PIN) => shop.owner.post(`/bank-accounts/${id}/delete`, { pin }),
    withdraw: (amount: number, fields = {}) =>
      shop.owner.post('/withdrawals', { id: randomUUID(), bankAccountId: account.id, amount, pin: PIN, ...fields }),
    /** Newest first. */
    withdrawals: async () => (await succeeding(shop.owner.get('/withdrawals'))).items,
  };
}
