import { bankName } from '@qris/core/rules/banks';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import type { OutsideWorld } from '../OutsideWorld';
import { Form, LiveList, Row, Section } from './parts';

export function Undecided({ world: { gateway, biller } }: { world: OutsideWorld }): ReactElement {
  const codes = gateway.stalledCodes.undecided().map(({ reference, amount }) => ({
    reference,
    amount,
    detail: 'A code that is being prepared',
    action: '/codes/settle',
    done: 'Settled. The server learns of it when it next asks.',
  }));
  const refunds = gateway.refunds.list('pending').map(({ reference, amount, paymentReference }) => ({
    reference,
    amount,
    detail: `Refund of RRN ${paymentReference}`,
    action: '/refunds/settle',
    done: 'Settled. A failed refund only reads as still paid, so it ends as a case.',
  }));
  const payouts = gateway.banks.payouts('pending').map(({ reference, amount, bankCode, accountNumber }) => ({
    reference,
    amount,
    detail: `Payout to ${bankName(bankCode)} ${accountNumber}`,
    action: '/payouts/settle',
    done: 'Settled. Banks send no notice, so move the clock until the server asks.',
  }));
  const topups = biller.books.purchases('pending').map(({ reference, cost, productCode, customerNumber }) => ({
    reference,
    amount: cost,
    detail: `${productCode} for ${customerNumber}`,
    action: '/topups/settle',
    done: 'Settled, and reported to the server',
  }));
  return (
    <Section title="Undecided" hint="A code, refund, payout or top-up that timed out waits here until you settle it.">
      <LiveList id="undecided" whenEmpty="Nothing is waiting.">
        {[...codes, ...refunds, ...payouts, ...topups].map(({ reference, amount, detail, action, done }) => (
          <Row key={reference} title={<span className="figure">{formatRupiah(amount)}</span>} detail={detail}>
            <Form action={action} fixed={{ reference }} done={done}>
              <button name="succeeds" value="false">
                Fail
              </button>
              <button name="succeeds" value="true" className="main">
                Succeed
              </button>
            </Form>
          </Row>
        ))}
      </LiveList>
    </Section>
  );
}
