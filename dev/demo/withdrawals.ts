import { addBankAccount } from '../../server/src/features/bank-accounts/addBankAccount';
import { requestWithdrawal } from '../../server/src/features/withdrawals/requestWithdrawal';
import { chooseId } from './chance';
import { DEMO_PIN, morningOf, servicesAt, type Demo } from './Demo';
import { demoOwner } from './owner';

const ACCOUNT = { id: chooseId('bank account'), bankCode: '014', accountNumber: '0123456789' };
const WITHDRAWALS = [
  { day: 8, amount: 2_500_000 },
  { day: 15, amount: 3_500_000 },
  { day: 22, amount: 3_000_000 },
  { day: 29, amount: 4_000_000 },
];

/** A verified account in the owner's name, and a withdrawal to it each week. */
export async function seedWithdrawals(demo: Demo): Promise<void> {
  const owner = await demoOwner(demo.services.db);
  await addBankAccount(servicesAt(demo.services, demo.openedAt), owner, { ...ACCOUNT, pin: DEMO_PIN });

  for (const { day, amount } of WITHDRAWALS) {
    const request = { id: chooseId(`withdrawal on day ${day}`), bankAccountId: ACCOUNT.id, amount, pin: DEMO_PIN };
    await requestWithdrawal(servicesAt(demo.services, morningOf(demo, day)), owner, request);
  }
}
