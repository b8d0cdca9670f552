import type { Refund } from '@qris/core/api/refunds';
import type { Claimable } from './claimable';

/** `reference` is our name for it at the acquirer. */
export type RefundRow = Claimable & Omit<Refund, 'createdAt'> & { reference: string; createdAt: Date };
