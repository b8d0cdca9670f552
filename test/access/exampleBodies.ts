import { INVOICE } from '../support/invoices';
import { PIN } from '../support/pin';
import { cashSale } from '../support/sales';
import { shiftRecord } from '../support/shifts';
import { DATA10 } from '../support/topups';
import { BANK_ACCOUNT } from '../support/withdrawals';
import type { World } from '../support/world';

const profile = { businessName: 'Toko Sebelah', category: '5812', city: 'Bandung', postalCode: '40115' };
const application = { ...profile, ownerName: 'Pemilik Toko', idNumber: '3273014501900001' };

/** A valid body for each route that takes one, so that a call gets past validation. Any id in it is `id`. */
export function exampleBodies(world: World, id: string): Record<string, object> {
  return {
    'POST /merchant/application': { id, ...application, consent: true },
    'PUT /merchant/application': application,
    'PUT /merchant/profile': profile,
    'POST /staff/invitations': { id, name: 'Kasir Pagi', phone: '081234567890' },
    'POST /pin': { id, pin: PIN },
    'PUT /pin': { id, currentPin: PIN, pin: PIN },
    'POST /pin/reset': { id, code: '123456', idNumber: application.idNumber, pin: PIN },
    'POST /qr-orders': { id, amount: 1_000_000 },
    'POST /products': { id, name: 'Es Jeruk', price: 7_000 },
    'PUT /products/:id': { name: 'Es Jeruk', price: 7_000 },
    'POST /invoices': { id, ...INVOICE },
    'PUT /invoices/:id': INVOICE,
    'POST /invoices/:id/extend': { dueDate: '2030-01-01' },
    'POST /bank-accounts/name-check': BANK_ACCOUNT,
    'POST /bank-accounts': { id, ...BANK_ACCOUNT },
    'POST /bank-accounts/:id/delete': { pin: PIN },
    'POST /withdrawals': { id, bankAccountId: id, amount: 1_000, pin: PIN },
    'POST /refunds': { id, transactionId: id, reason: 'Salah ketik', pin: PIN },
    'POST /sales': cashSale(world, { id }),
    'POST /soundboxes': { serial: '7K2M-9XQD-4HTB' },
    'POST /payments/check': { reference: '8877' },
    'POST /pin/verifier': { pin: PIN },
    'POST /topups': { id, ...DATA10, pinVerifier: 'run out' },
    'POST /topups/meters': { customerNumber: '14234567891' },
    'POST /topups/bills': { productCode: 'PDAMBDG', customerNumber: '1013200' },
    'POST /shifts': shiftRecord(world, id, { id }),
  };
}

/** Likewise for each route that needs a query. */
export const exampleQueries: Record<string, Record<string, string>> = {
  'GET /payments/today': { amount: '1000000' },
  'GET /payments/attachable': { amount: '1' },
  'GET /topups/products': { category: 'data' },
};
