import type { Rate } from '@qris/core/rules/fee';
import { parseQris, qrisRefusals } from '@qris/core/rules/qris';
import pg from 'pg';
import type { Commit } from '../../db/database';
import type { MerchantRow } from '../../db/tables/people';
import { lockMerchant } from '../../db/withMerchantLock';
import { Refusal } from '../../Refusal';
import { changeMerchant } from './changeMerchant';

const UNIQUE_VIOLATION = '23505';
const NMID = /^ID\d{13}$/;

/** The id and the payload are as the acquirer issued them. */
type Approval = { acquirerMerchantId: string; staticQrPayload: string; rate: Rate };

export async function approveMerchant(commit: Commit, merchantId: string, approval: Approval): Promise<MerchantRow> {
  requireAwaitingReview(await lockMerchant(commit, merchantId));
  const nmid = readStickerNmid(approval.staticQrPayload);
  try {
    return await changeMerchant(commit, merchantId, {
      status: 'active',
      reviewRequestedAt: null,
      nmid,
      acquirerMerchantId: approval.acquirerMerchantId,
      staticQrPayload: approval.staticQrPayload.trim(),
      rateBasisPoints: approval.rate.basisPoints,
      rateFreeUpTo: approval.rate.freeUpTo,
    });
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
      throw invalid("Another shop already has this merchant id, or this code's NMID");
    }
    throw error;
  }
}

/** The shop stays pending, and leaves the review queue until its owner has corrected the application. */
export async function sendBack(commit: Commit, merchantId: string, reason: string): Promise<MerchantRow> {
  requireAwaitingReview(await lockMerchant(commit, merchantId));
  return changeMerchant(commit, merchantId, { reviewRequestedAt: null, statusReason: reason });
}

function requireAwaitingReview({ status, statusReason }: MerchantRow): void {
  if (status !== 'pending_review') throw invalid('This application has already been approved');
  if (statusReason !== null) throw invalid("This application was sent back, and its owner hasn't corrected it yet");
}

/** Refuses a payload that wouldn't do as the shop's sticker. */
function readStickerNmid(payload: string): string {
  const reading = parseQris(payload);
  if (!reading.ok) throw invalid(qrisRefusals[reading.refusal]);

  const { kind, amount, nmid } = reading.code;
  if (kind !== 'static' || amount !== null) throw invalid('A sticker needs a static code with no amount');
  if (nmid === null || !NMID.test(nmid)) throw invalid('This code holds no NMID, which is ID and 13 digits');
  return nmid;
}

function invalid(message: string): Refusal {
  return new Refusal('invalid_request', { message });
}
