import { randomUUID } from 'node:crypto';
import type { FakeGateway } from '../../dev/fakes/FakeGateway';
import { randomDigits } from '../../dev/fakes/randomIds';
import type { MerchantRow } from '../../server/src/db/tables/people';
import { encryptNumber } from '../../server/src/features/merchant/identity';
import type { Services } from '../../server/src/services';
import { startSession } from '../../server/src/sessions/sessions';
import { createClient, succeeding } from './client';

type Surroundings = Pick<Services, 'db' | 'clock' | 'settings'> & { url: string; gateway: FakeGateway };

/** A signed-in number that belongs to no shop, with `get`, `post`, `put` and `delete`. */
export async function signInNewUser({ db, clock, url }: Surroundings) {
  const user = { id: randomUUID(), phone: `+62812${randomDigits(8)}`, createdAt: clock.now() };
  await db.insertInto('users').values(user).execute();
  const token = await startSession(db, user.id, clock.now());
  return { uid: user.id, phone: user.phone, token, ...createClient(url, token) };
}

/**
 * An active shop at a flat 0.3%, with its owner signed in. Options are columns of its row.
 * A `balance` arrives as one payment with no fee, so that the books still balance.
 */
export async function openShop(surroundings: Surroundings, { balance = 0, ...columns }: Partial<MerchantRow> = {}) {
  const { db, clock, gateway } = surroundings;
  const id = randomUUID();
  const owner = await signInNewUser(surroundings);
  const { businessName = 'Warung Sederhana', city = 'Bandung', category = '5812', rateBasisPoints = 30 } = columns;
  const application = { name: businessName, city, postalCode: '40115', mcc: category, nmid: columns.nmid ?? undefined };
  const enrolment = gateway.enrol(application);
  const idNumber = '3273014501900001';
  const encryptedIdNumber = encryptNumber(surroundings.settings.secret, id, idNumber);
  const profile = { id, encryptedIdNumber, ownerUid: owner.uid, businessName, city, category, createdAt: clock.now() };

  async function join(uid: string, role: 'owner' | 'cashier') {
    await db
      .insertInto('members')
      .values({
        merchantId: id,
        uid,
        role,
        name: role === 'cashier' ? 'Kasir Pagi' : '',
        active: true,
        createdAt: clock.now(),
      })
      .execute();
  }

  /** A notice of a payment to the sticker, not yet sent. */
  function notice(fields = {}) {
    const paidAt = clock.now().toISOString();
    return { rrn: randomDigits(12), nmid: enrolment.nmid, amount: 50_000, issuer: 'Sample Bank', paidAt, ...fields };
  }

  const shop = {
    id,
    businessName,
    idNumber,
    ...enrolment,
    owner,
    notice,
    async addCashier() {
      const cashier = await signInNewUser(surroundings);
      await join(cashier.uid, 'cashier');
      return cashier;
    },
    update: (change: Partial<MerchantRow>) => db.updateTable('merchants').set(change).where('id', '=', id).execute(),
    paySticker: (amount: number) => gateway.pay({ payload: enrolment.staticQrPayload, amount }),
    createOrder: (amount: number, note?: string) =>
      succeeding(owner.post('/qr-orders', { id: randomUUID(), amount, note })),
    order: (orderId: string) => succeeding(owner.get(`/qr-orders/${orderId}`)),
    balance: async () => (await succeeding(owner.get('/merchant'))).balance,
    /** As stored, oldest first. */
    transactions: () =>
      db.selectFrom('transactions').selectAll().where('merchantId', '=', id).orderBy('sequence').execute(),
  };

  await db
    .insertInto('merchants')
    .values({ status: 'active', ...profile, ...enrolment, ...columns, rateBasisPoints: 0 })
    .execute();
  await join(owner.uid, 'owner');
  if (balance > 0) await shop.paySticker(balance);
  await shop.update({ rateBasisPoints });
  return shop;
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
