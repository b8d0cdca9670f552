import type { ReactElement } from 'react';
import { merchantPath } from './paths';

export function MerchantLink({ merchant }: { merchant: { id: string; businessName: string } }): ReactElement {
  return <a href={merchantPath(merchant.id)}>{merchant.businessName}</a>;
}
