import type { Bill, BillRequest, Meter } from '@qris/core/api/topups';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { randomUUID } from 'node:crypto';
import { answerOf } from '../../answerOf';
import { newReference } from '../../newReference';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { readMerchant, requireActive } from '../merchant/merchant';
import { readAvailableProduct, readCustomerNumber } from './catalogue';

export async function lookUpMeter({ db, biller }: Services, { merchantId }: Member, typed: string): Promise<Meter> {
  requireActive(await readMerchant(db, merchantId));
  return answerOf(await biller.lookUpMeter(readCustomerNumber('electricity', typed)));
}

/** The bill is kept for the day, because the biller takes its payment under the look-up's reference. */
export async function lookUpBill(services: Services, { merchantId }: Member, request: BillRequest): Promise<Bill> {
  const { db, clock, biller } = services;
  requireActive(await readMerchant(db, merchantId));
  const product = await readAvailableProduct(services, request.productCode);
  if (product.cost !== null) throw new Refusal('invalid_request', { message: 'productCode is not that of a bill' });

  const day = jakartaDay(clock.now());
  const customerNumber = readCustomerNumber(product.category, request.customerNumber);
  const inquiry = { reference: newReference(), productCode: product.code, customerNumber };
  const bill = { id: randomUUID(), ...answerOf(await biller.lookUpBill(inquiry)) };

  const { id, customerName, period, cost } = bill;
  await db.deleteFrom('bills').where('merchantId', '=', merchantId).where('day', '<', day).execute();
  await db
    .insertInto('bills')
    .values({ ...inquiry, id, merchantId, customerName, period, cost, day })
    .execute();
  return bill;
}
