import type { ReactElement } from 'react';
import { readIdentity } from '../../features/merchant/identity';
import type { Services } from '../../services';
import { Banner } from '../../web/parts';
import { Layout } from '../Layout';
import { ReviewForms } from '../review/ReviewForms';
import { AccountFacts, BusinessFacts, OwnerFacts, type ShownIdentity } from './facts';
import { getMerchant, type MerchantWithOwner } from './findMerchants';
import { PricingForm, RestoreForm, SuspendForm } from './forms';
import { MerchantStatus } from './MerchantStatus';

export async function loadMerchantPage(
  { db, settings }: Services,
  id: string,
  { masked = true } = {},
): Promise<ReactElement> {
  const merchant = await getMerchant(db, id);
  return <MerchantPage merchant={merchant} identity={{ ...readIdentity(settings.secret, merchant), masked }} />;
}

function MerchantPage({ merchant, identity }: { merchant: MerchantWithOwner; identity: ShownIdentity }): ReactElement {
  const { businessName, status, statusReason } = merchant;
  const isApproved = status !== 'pending_review';
  return (
    <Layout title={businessName} beside={<MerchantStatus merchant={merchant} />}>
      {statusReason !== null && <Banner tone="waiting">The owner was told: {statusReason}</Banner>}
      <div className="columns">
        <div className="stack">
          {isApproved && <AccountFacts merchant={merchant} />}
          <BusinessFacts merchant={merchant} />
          <OwnerFacts merchant={merchant} identity={identity} />
        </div>
        <div className="stack">
          {isApproved ? <PricingForm merchant={merchant} /> : <ReviewForms merchant={merchant} />}
          {status === 'active' && <SuspendForm merchant={merchant} />}
          {status === 'suspended' && <RestoreForm merchant={merchant} />}
        </div>
      </div>
    </Layout>
  );
}
