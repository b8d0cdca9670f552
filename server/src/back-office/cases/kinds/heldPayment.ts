import { creditHeldPayment, creditNewPayment } from '../../../features/payments/creditCase';
import { FormProblem } from '../../../web/rejection';
import type { CaseGuide, Remedy } from '../CaseGuide';
import { describePayment, paymentOf, summarizePayment } from '../casePayment';
import { credited, creditForm, lockPayee, type TypedPayee } from '../creditForm';

const credit: Remedy<TypedPayee> = {
  ...creditForm,
  async apply(commit, theCase, typed, now) {
    const payee = await lockPayee(commit, typed);
    const payment = paymentOf(theCase);
    await creditHeldPayment(commit, payment, { theCase, payee, now });
    return credited(payment.amount, payee);
  },
};

export const unknownMerchant: CaseGuide = {
  title: 'Payment for an unknown merchant',
  advice: 'No merchant of ours matched this payment when it arrived. Ask the acquirer whose it is.',
  summary: summarizePayment,
  evidence: describePayment,
  remedy: credit,
};

export const otherMerchantsOrder: CaseGuide = {
  title: "Payment for another merchant's order",
  advice: "It names one merchant and another's order. Crediting the order's merchant also settles the order.",
  summary: summarizePayment,
  evidence: describePayment,
  remedy: credit,
};

export const possibleDuplicate: CaseGuide = {
  title: 'Payment that we may have under another reference',
  advice: "It is in the acquirer's history, and one of ours for this amount is not. Credit it only if there were two.",
  summary: summarizePayment,
  evidence: describePayment,
  remedy: {
    ...creditForm,
    async apply(commit, theCase, typed: TypedPayee, now) {
      const payee = await lockPayee(commit, typed);
      const payment = paymentOf(theCase);
      const wasNew = await creditNewPayment(commit, payment, { theCase, payee, now });
      if (!wasNew) throw new FormProblem('A payment with this reference has been recorded since');
      return credited(payment.amount, payee);
    },
  },
};
