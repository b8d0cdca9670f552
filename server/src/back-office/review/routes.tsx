import { idSchema, textSchema } from '@qris/core/api/fields';
import type { Rate } from '@qris/core/rules/fee';
import { standardRates } from '@qris/core/rules/standardRates';
import { z } from 'zod';
import { approveMerchant, sendBack } from '../../features/merchant/review';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { FormProblem } from '../../web/rejection';
import { forOperators } from '../access';
import { addMerchantForm } from '../merchants/addMerchantForm';
import { describePricing } from '../merchants/rates';
import { reasonFormSchema } from '../ReasonField';
import { paths } from '../paths';
import { sendPage } from '../sendPage';
import { keyedCursorSchema } from '../../db/timeCursor';
import { QueuePage } from './QueuePage';
import { readQueue } from './readQueue';
import { requireSameName } from './requireSameName';

const MAX_PASTED_LENGTH = 2_000;

const queueSchema = { querystring: z.object({ cursor: keyedCursorSchema(idSchema) }) };

const approvalFormSchema = z.object({
  acquirerMerchantId: z
    .string()
    .trim()
    .regex(/^[!-~]{1,64}$/, 'Enter the id as it was issued: up to 64 characters, with no spaces'),
  staticQrPayload: textSchema(MAX_PASTED_LENGTH),
  hasOtherName: z.stringbool().default(false),
  rate: z.string(),
});

export function addReviewRoutes(office: Api, services: Services): void {
  office.get(paths.review, { config: forOperators, schema: queueSchema }, async ({ query }, reply) =>
    sendPage(reply, <QueuePage queue={await readQueue(services.db, query.cursor)} />),
  );

  addMerchantForm(office, services, {
    name: 'approve',
    schema: approvalFormSchema,
    async change(commit, merchant, { hasOtherName, rate, ...issued }) {
      if (!hasOtherName) requireSameName(merchant.businessName, issued.staticQrPayload);
      const approved = await approveMerchant(commit, merchant.id, { ...issued, rate: standardRate(rate) });
      return `NMID ${approved.nmid}, acquirer's id ${approved.acquirerMerchantId}, ${describePricing(approved)}`;
    },
    action: 'merchant_approved',
    outcome: 'is approved, and can take QRIS now',
    goTo: paths.review,
  });

  addMerchantForm(office, services, {
    name: 'send-back',
    schema: reasonFormSchema,
    async change(commit, merchant, { reason }) {
      await sendBack(commit, merchant.id, reason);
      return reason;
    },
    action: 'merchant_sent_back',
    outcome: 'was sent back to its owner',
    goTo: paths.review,
  });
}

function standardRate(id: string): Rate {
  const chosen = standardRates.find((rate) => rate.id === id);
  if (!chosen) throw new FormProblem('Choose a rate', 'rate');
  return chosen.rate;
}
