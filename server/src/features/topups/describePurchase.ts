import type { TopupRequest } from '@qris/core/api/topups';
import { takesPhoneNumber } from '@qris/core/rules/customerNumber';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { mobileOperatorsOf } from '@qris/core/rules/mobileOperators';
import type { TopupRow } from '../../db/tables/topups';
import { newReference } from '../../newReference';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readAvailableProduct, readCustomerNumber } from './catalogue';

type Terms = Pick<TopupRow, 'reference' | 'cost' | 'billId' | 'customerName' | 'period'>;
export type Description = Terms & Pick<TopupRow, 'productCode' | 'productName' | 'category' | 'customerNumber'>;

/** What a request would buy, from the catalogue or the bill's look-up. It must cost what the owner was shown. */
export async function describePurchase(services: Services, owner: Member, request: TopupRequest): Promise<Description> {
  const { code, name, category, brand, cost } = await readAvailableProduct(services, request.productCode);
  const customerNumber = readCustomerNumber(category, request.customerNumber);
  if (takesPhoneNumber(category) && !mobileOperatorsOf(customerNumber).some((operator) => operator === brand)) {
    throw new Refusal('wrong_mobile_operator');
  }

  const terms =
    cost === null
      ? await termsOfBill(services, owner, { ...request, customerNumber })
      : { reference: newReference(), cost, billId: null, customerName: null, period: null };
  if (terms.cost !== request.cost) throw new Refusal('cost_changed');
  return { ...terms, productCode: code, productName: name, category, customerNumber };
}

function termsOfBill({ db, clock }: Services, owner: Member, request: TopupRequest): Promise<Terms> {
  if (request.billId === undefined) throw new Refusal('bill_not_looked_up');
  return db
    .selectFrom('bills')
    .select(['id as billId', 'reference', 'cost', 'customerName', 'period'])
    .where('id', '=', request.billId)
    .where('merchantId', '=', owner.merchantId)
    .where('productCode', '=', request.productCode)
    .where('customerNumber', '=', request.customerNumber)
    .where('day', '=', jakartaDay(clock.now()))
    .executeTakeFirstOrThrow(() => new Refusal('bill_not_looked_up'));
}
