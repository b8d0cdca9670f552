import type { ReactElement } from 'react';
import type { MerchantRow } from '../../db/tables/people';
import { Chip } from '../../web/parts';

export function MerchantStatus({ merchant }: { merchant: MerchantRow }): ReactElement {
  if (merchant.status === 'active') return <Chip tone="paid">Active</Chip>;
  if (merchant.status === 'suspended') return <Chip tone="failed">Suspended</Chip>;
  if (merchant.statusReason !== null) return <Chip tone="neutral">Sent back</Chip>;
  return <Chip tone="waiting">Awaiting review</Chip>;
}
