import type { CaseKind } from '../../../db/tables/payments';
import type { CaseGuide } from '../CaseGuide';
import { accountNameMismatch } from './accountNameMismatch';
import { otherMerchantsOrder, possibleDuplicate, unknownMerchant } from './heldPayment';
import { paymentNotInHistory } from './paymentNotInHistory';
import { payoutCompletedAfterRefund, payoutFailedAfterCompletion, payoutUnknown } from './payouts';
import { referenceReused } from './referenceReused';
import { refundCompletedAfterFailure, refundUnknown } from './refunds';
import { topupUnconfirmed, topupFailedAfterSuccess, topupSucceededAfterRefund } from './topupChanged';
import { unreadableNotice } from './unreadableNotice';

export const caseGuides: Record<CaseKind, CaseGuide> = {
  unknown_merchant: unknownMerchant,
  other_merchants_order: otherMerchantsOrder,
  reference_reused: referenceReused,
  unreadable_notice: unreadableNotice,
  payment_not_in_history: paymentNotInHistory,
  possible_duplicate: possibleDuplicate,
  payout_unknown: payoutUnknown,
  payout_completed_after_refund: payoutCompletedAfterRefund,
  payout_failed_after_completion: payoutFailedAfterCompletion,
  refund_unknown: refundUnknown,
  refund_completed_after_failure: refundCompletedAfterFailure,
  account_name_mismatch: accountNameMismatch,
  topup_unconfirmed: topupUnconfirmed,
  topup_succeeded_after_refund: topupSucceededAfterRefund,
  topup_failed_after_success: topupFailedAfterSuccess,
};
