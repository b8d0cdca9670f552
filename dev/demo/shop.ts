import { randomUUID } from 'node:crypto';
import { phoneSchema } from '@qris/core/api/fields';
import { DEMO_CASHIER_PHONE, DEMO_NMID, DEMO_OWNER_PHONE, type Demo } from './Demo';

const SHOP = { name: 'Warung Sedap Rasa', city: 'Bandung', postalCode: '40115', mcc: '5812', nmid: DEMO_NMID };

/** An active shop with a flat rate of 0.3%, its owner and a cashier. */
export async function seedShop({ services, gateway, openedAt: createdAt }: Demo): Promise<void> {
  const enrolment = gateway.enrol(SHOP);
  const owner = { id: randomUUID(), phone: phoneSchema.parse(DEMO_OWNER_PHONE), createdAt };
  const cashier = { id: randomUUID(), phone: phoneSchema.parse(DEMO_CASHIER_PHONE), createdAt };
  const merchantId = randomUUID();

  await services.db.transaction().execute(async (commit) => {
    const existing = await commit.selectFrom('merchants').select('id').where('nmid', '=', DEMO_NMID).executeTakeFirst();
    if (existing !== undefined) return;

    await commit.insertInto('users').values([owner, cashier]).execute();
    await commit
      .insertInto('merchants')
      .values({
        id: merchantId,
        ownerUid: owner.id,
        businessName: SHOP.name,
        category: SHOP.mcc,
        city: SHOP.city,
        status: 'active',
        ...enrolment,
        rateBasisPoints: 30,
        rateFreeUpTo: 0,
        createdAt,
      })
      .execute();
    await commit
      .insertInto('members')
      .values([
        { merchantId, uid: owner.id, role: 'owner', active: true, createdAt },
        { merchantId, uid: cashier.id, role: 'cashier', active: true, createdAt },
      ])
      .execute();
  });
}
