import type { BillerCatalog } from '../../ports/BillerCatalog';
import type { Services } from '../../services';
import { listProducts } from './priceList';
import type { DigiflazzSettings } from './settings';
import { checkPurchase, lookUpBill, lookUpMeter, purchase, readReport } from './transactions';

/** Digiflazz asks for a minute. The rest is for a call that is slow to arrive. */
const SECONDS_BETWEEN_CALLS = 70;

export function createDigiflazzBiller(
  settings: DigiflazzSettings,
  { db, clock, log }: Pick<Services, 'db' | 'clock' | 'log'>,
): BillerCatalog {
  const connection = { settings, db, clock, log };
  return {
    secondsBetweenCalls: SECONDS_BETWEEN_CALLS,
    listProducts: () => listProducts(connection),
    lookUpMeter: (customerNumber) => lookUpMeter(connection, customerNumber),
    lookUpBill: (inquiry) => lookUpBill(connection, inquiry),
    purchase: (order) => purchase(connection, order),
    checkPurchase: (order) => checkPurchase(connection, order),
    readReport: (call) => readReport(connection, call),
  };
}
