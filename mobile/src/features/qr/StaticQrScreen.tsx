import type { ReactElement } from 'react';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useMerchant } from '../../api/useMerchant';
import { payeeOf } from './payeeOf';
import { StaticCode } from './StaticCode';

export function StaticQrScreen(): ReactElement {
  const merchant = useMerchant();
  if (!merchant.data?.staticQrPayload) return <UnloadedScreen query={merchant} />;

  const payload = merchant.data.staticQrPayload;
  return <StaticCode payload={payload} payee={payeeOf(payload, merchant.data)} />;
}
