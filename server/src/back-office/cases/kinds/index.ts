import type { CaseKind } from '../../../db/tables/payments';
import type { CaseGuide } from '../CaseGuide';
import { otherMerchantsOrder, unknownMerchant } from './heldPayment';
import { referenceReused } from './referenceReused';
import { unreadableNotice } from './unreadableNotice';

export const caseGuides: Record<CaseKind, CaseGuide> = {
  unknown_merchant: unknownMerchant,
  other_merchants_order: otherMerchantsOrder,
  reference_reused: referenceReused,
  unreadable_notice: unreadableNotice,
};
