import dayjs from 'dayjs';
import type { MerchantRow } from '../../db/tables/people';
import type { Payment } from '../../ports/PaymentGateway';
import type { Services } from '../../services';

const MAX_PAGES = 20;
/** No page is begun after this, since a customer is waiting. */
const MAX_SECONDS = 4;

type Answer = { payments: Payment[]; isComplete: boolean };

/** Reads the acquirer's history for the payments that may be this shop's. */
export async function askAcquirer(services: Services, merchant: MerchantRow, from: Date): Promise<Answer> {
  const { clock, gateway } = services;
  const { acquirerMerchantId } = merchant;
  if (acquirerMerchantId === null) return { payments: [], isComplete: true }; // It has never had a code to pay.

  const to = clock.now();
  const payments: Payment[] = [];
  let unreadableCount = 0;
  for (let page = 0; page < MAX_PAGES && dayjs(clock.now()).diff(to, 'seconds') < MAX_SECONDS; page++) {
    const outcome = await gateway.listPayments({ from, to, page, acquirerMerchantId });
    if (outcome.kind !== 'succeeded') break;

    const found = outcome.value.payments.filter((payment) => mayBelongTo(merchant, payment));
    payments.push(...found);
    unreadableCount += outcome.value.unreadableRows.length;
    if (outcome.value.isLast) return { payments, isComplete: unreadableCount === 0 };
  }
  return { payments, isComplete: false };
}

function mayBelongTo(merchant: MerchantRow, { nmid, acquirerMerchantId }: Payment): boolean {
  if (nmid !== null) return nmid === merchant.nmid;
  return acquirerMerchantId === null || acquirerMerchantId === merchant.acquirerMerchantId;
}
