import type { Merchant } from '@qris/core/api/merchant';
import type { Application } from '@qris/core/api/onboarding';
import { maskNumber } from '@qris/core/rules/identity';
import type { Insertable } from 'kysely';
import type { Database } from '../../db/database';
import type { MerchantRow, MerchantsTable } from '../../db/tables/people';
import { isRetry } from '../../isRetry';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import { encryptNumber } from '../merchant/identity';
import { toMerchant } from '../merchant/merchant';
import { requirePartnerProgram } from './requirePartnerProgram';

/** Opens a shop that waits for review, with the applicant as its owner. */
export async function submitApplication(services: Services, uid: string, application: Application): Promise<Merchant> {
  const { db, clock, settings } = services;
  const { id, businessName, category, city, postalCode, ownerName, idNumber } = application;
  const taxId = application.taxId || null;
  const partnerProgram = await requirePartnerProgram(db, application.partnerProgram);
  const details = { id, ownerUid: uid, businessName, category, city, postalCode, ownerName, partnerProgram };

  const now = clock.now();
  const opened = await openShop(db, {
    ...details,
    encryptedIdNumber: encryptNumber(settings.secret, id, idNumber),
    encryptedTaxId: taxId === null ? null : encryptNumber(settings.secret, id, taxId),
    status: 'pending_review',
    consentedAt: now,
    reviewRequestedAt: now,
    createdAt: now,
  });
  if (opened) return toMerchant(settings.secret, opened, 'owner');

  const row = await db.selectFrom('merchants').selectAll().where('id', '=', id).executeTakeFirst();
  const stored = row && toMerchant(settings.secret, row, 'owner');
  // Numbers are compared masked, so that a retry can't be used to test guesses at the one that resets the PIN.
  const content = { ...details, idNumber: maskNumber(idNumber), taxId: taxId && maskNumber(taxId) };
  if (isRetry(stored, content)) return stored;
  throw new Refusal('already_in_shop');
}

/** Null if a shop already has this id or this owner. Unique indexes decide, so requests that race can't both win. */
function openShop(db: Database, columns: Insertable<MerchantsTable>): Promise<MerchantRow | null> {
  return db.transaction().execute(async (commit) => {
    const merchant = await commit
      .insertInto('merchants')
      .values(columns)
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!merchant) return null;

    const { id: merchantId, ownerUid: uid, createdAt } = merchant;
    await commit
      .insertInto('members')
      .values({ merchantId, uid, role: 'owner', active: true, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('uid')
      .executeTakeFirstOrThrow(() => new Refusal('already_in_shop'));
    return merchant;
  });
}
