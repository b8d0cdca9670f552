import { emptySchema, idParamsSchema, idSchema, textSchema, typedRupiahSchema } from '@qris/core/api/fields';
import { z } from 'zod';
import { setPricing } from '../../features/merchant/setPricing';
import { restoreMerchant, suspendMerchant } from '../../features/merchant/standing';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { forOperators, operatorOf } from '../access';
import { merchantPath, paths } from '../paths';
import { sendPage } from '../sendPage';
import { keyedCursorSchema } from '../../db/timeCursor';
import { writeAudit } from '../writeAudit';
import { addMerchantForm } from './addMerchantForm';
import { findMerchants, getMerchant } from './findMerchants';
import { LedgerPage } from './LedgerPage';
import { loadMerchantPage } from './MerchantPage';
import { MAX_SEARCH_LENGTH, MerchantsPage } from './MerchantsPage';
import { describePricing, typedPercentSchema } from './rates';
import { readLedger } from './readLedger';
import { reasonFormSchema } from '../ReasonField';

const searchSchema = {
  querystring: z.object({ search: textSchema(MAX_SEARCH_LENGTH).default(''), cursor: keyedCursorSchema(idSchema) }),
};
const merchantSchema = { params: idParamsSchema };
const ledgerSchema = {
  params: idParamsSchema,
  querystring: z.object({ cursor: keyedCursorSchema(z.string().regex(/^\d{1,15}$/)) }),
};
const pricingFormSchema = z.object({
  rate: typedPercentSchema,
  freeUpTo: typedRupiahSchema,
  withdrawalFee: typedRupiahSchema,
});

export function addMerchantPages(office: Api, services: Services): void {
  const { db, clock } = services;

  office.get(paths.merchants, { config: forOperators, schema: searchSchema }, async ({ query }, reply) => {
    const found = await findMerchants(db, query.search, query.cursor);
    return sendPage(reply, <MerchantsPage search={query.search} found={found} />);
  });

  office.get(merchantPath(':id'), { config: forOperators, schema: merchantSchema }, async ({ params }, reply) =>
    sendPage(reply, await loadMerchantPage(services, params.id)),
  );

  office.get(
    `${merchantPath(':id')}/ledger`,
    { config: forOperators, schema: ledgerSchema },
    async (request, reply) => {
      const merchant = await getMerchant(db, request.params.id);
      const lines = await readLedger(db, merchant.id, request.query.cursor);
      return sendPage(reply, <LedgerPage merchant={merchant} lines={lines} />);
    },
  );

  // A POST with no redirect, so that no address ever shows the numbers.
  office.post(
    `${merchantPath(':id')}/identity`,
    { config: forOperators, schema: merchantSchema },
    async (request, reply) => {
      const merchantId = request.params.id;
      const operator = operatorOf(request);
      const page = await loadMerchantPage(services, merchantId, { masked: false });
      await db
        .transaction()
        .execute((commit) => writeAudit(commit, { operator, action: 'identity_viewed', merchantId }, clock.now()));
      return sendPage(reply, page);
    },
  );

  addAccountForms(office, services);
}

function addAccountForms(office: Api, services: Services): void {
  addMerchantForm(office, services, {
    name: 'pricing',
    schema: pricingFormSchema,
    async change(commit, merchant, { rate, freeUpTo, withdrawalFee }) {
      const changed = await setPricing(commit, merchant.id, { rate: { basisPoints: rate, freeUpTo }, withdrawalFee });
      return `${describePricing(changed)}. It was ${describePricing(merchant)}.`;
    },
    action: 'pricing_set',
    outcome: 'has its new pricing',
  });

  addMerchantForm(office, services, {
    name: 'suspend',
    schema: reasonFormSchema,
    async change(commit, merchant, { reason }) {
      await suspendMerchant(commit, merchant.id, reason);
      return reason;
    },
    action: 'merchant_suspended',
    outcome: 'is suspended',
  });

  addMerchantForm(office, services, {
    name: 'restore',
    schema: emptySchema,
    async change(commit, merchant) {
      await restoreMerchant(commit, merchant.id);
      return '';
    },
    action: 'merchant_restored',
    outcome: 'is active again',
  });
}
