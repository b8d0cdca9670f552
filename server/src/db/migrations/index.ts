import { people } from './001-people';
import { ledger } from './002-ledger';
import { payments } from './003-payments';
import { signInCodes } from './004-sign-in-codes';
import { mail } from './005-mail';
import { operators } from './006-operators';
import { onboarding } from './007-onboarding';
import { staff } from './008-staff';
import { pins } from './009-pins';
import { caseDecisions } from './010-case-decisions';
import { merchantSearch } from './011-merchant-search';
import { reusedReferences } from './012-reused-references';
import { products } from './013-products';
import { sales } from './014-sales';
import { invoices } from './015-invoices';
import { invoiceMail } from './016-invoice-mail';
import { withdrawals } from './017-withdrawals';
import { topups } from './018-topups';
import { soundboxes } from './019-soundboxes';
import { reports } from './020-reports';
import { moneyOutReferences } from './021-money-out-references';
import { reconciliations } from './022-reconciliations';
import { whatsappDays } from './023-whatsapp-days';
import { dailyMoneyOut } from './024-daily-money-out';
import { digiflazzPrices } from './025-digiflazz-prices';
import { whatsappCallers } from './026-whatsapp-callers';
import { refunds } from './027-refunds';
import { shifts } from './028-shifts';
import { missingPayments } from './029-missing-payments';
import { stickerSales } from './030-sticker-sales';
import { shiftClosers } from './031-shift-closers';
import { unconfirmedTopups } from './032-unconfirmed-topups';
import { wholeRrns } from './033-whole-rrns';

/** Run in the order of their names. A released migration never changes: add another. */
export const migrations: Record<string, string> = {
  '001-people': people,
  '002-ledger': ledger,
  '003-payments': payments,
  '004-sign-in-codes': signInCodes,
  '005-mail': mail,
  '006-operators': operators,
  '007-onboarding': onboarding,
  '008-staff': staff,
  '009-pins': pins,
  '010-case-decisions': caseDecisions,
  '011-merchant-search': merchantSearch,
  '012-reused-references': reusedReferences,
  '013-products': products,
  '014-sales': sales,
  '015-invoices': invoices,
  '016-invoice-mail': invoiceMail,
  '017-withdrawals': withdrawals,
  '018-topups': topups,
  '019-soundboxes': soundboxes,
  '020-reports': reports,
  '021-money-out-references': moneyOutReferences,
  '022-reconciliations': reconciliations,
  '023-whatsapp-days': whatsappDays,
  '024-daily-money-out': dailyMoneyOut,
  '025-digiflazz-prices': digiflazzPrices,
  '026-whatsapp-callers': whatsappCallers,
  '027-refunds': refunds,
  '028-shifts': shifts,
  '029-missing-payments': missingPayments,
  '030-sticker-sales': stickerSales,
  '031-shift-closers': shiftClosers,
  '032-unconfirmed-topups': unconfirmedTopups,
  '033-whole-rrns': wholeRrns,
};
