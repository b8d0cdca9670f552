import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import type { Database } from '../../../db/database';
import type { CaseRow } from '../../../db/tables/payments';
import { creditReusedReference } from '../../../features/payments/creditCase';
import { listReuses } from '../../../features/payments/references';
import { MerchantLink } from '../../MerchantLink';
import type { CaseGuide, Remedy } from '../CaseGuide';
import { describePayment, paymentOf, summarizePayment } from '../casePayment';
import { casePath } from '../cases';
import { credited, creditForm, lockPayee, type TypedPayee } from '../creditForm';

const credit: Remedy<TypedPayee> = {
  ...creditForm,
  async apply(commit, theCase, typed, now) {
    const payee = await lockPayee(commit, typed);
    const payment = paymentOf(theCase);
    await creditReusedReference(commit, payment, { theCase, payee, now });
    return credited(payment.amount, payee);
  },
};

export const referenceReused: CaseGuide = {
  title: 'Reference used twice',
  advice: "An earlier payment has this reference. Credit this one only if the acquirer's statement shows both.",
  summary: summarizePayment,
  async evidence(db, theCase) {
    const earlier = await describeEarlierPayment(db, paymentOf(theCase).reference);
    const others = await linkOtherCases(db, theCase);
    return {
      ...(await describePayment(db, theCase)),
      'The earlier payment': earlier,
      'Other cases with this reference': others,
    };
  },
  remedy: credit,
};

async function describeEarlierPayment(db: Database, reference: string): Promise<ReactElement> {
  const { amount, paidAt, receivedAt, id, businessName } = await db
    .selectFrom('payments')
    .leftJoin('transactions', 'transactions.id', 'payments.transactionId')
    .leftJoin('merchants', 'merchants.id', 'transactions.merchantId')
    .select(['amount', 'paidAt', 'receivedAt', 'merchants.id', 'businessName'])
    .where('payments.reference', '=', reference)
    .executeTakeFirstOrThrow();
  return (
    <>
      {formatRupiah(amount)} on {formatDayAndTime(paidAt ?? receivedAt, 'en')}, credited to{' '}
      {id && businessName ? <MerchantLink merchant={{ id, businessName }} /> : 'nobody'}
    </>
  );
}

async function linkOtherCases(db: Database, theCase: CaseRow): Promise<ReactElement[] | null> {
  const reuses = await listReuses(db, paymentOf(theCase).reference);
  const others = reuses.filter(({ caseId }) => caseId !== theCase.id);
  if (others.length === 0) return null;
  return others.map(({ caseId, amount }) => (
    <p key={caseId}>
      <a href={casePath(caseId)}>{formatRupiah(amount)}</a>
    </p>
  ));
}
