import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { Banner, Facts } from '../web/parts';
import type { Settlement } from './findAttempt';
import { Amount, InvoiceHeading, Lines } from './parts';
import { invoicePath } from './paths';
import { inLanguage, useReader } from './reader';
import type { Link } from './readLink';

type Props = { link: Link; payment: Settlement; received: number };

export function Receipt({ link, payment, received }: Props): ReactElement {
  const { language, text } = useReader();
  const facts = {
    [text.paidTo]: link.shop.name,
    [text.billedTo]: link.invoice.customerName,
    [text.time]: formatDayAndTime(payment.createdAt, language),
    [text.paidWith]: payment.payerIssuer ? `QRIS · ${payment.payerIssuer}` : 'QRIS',
    [text.reference]: payment.rrn,
  };
  return (
    <>
      <Standing payment={payment} />
      {payment.oddities.includes('extra') && !payment.refundStatus && (
        <Banner tone="waiting">{text.extraPayment}</Banner>
      )}
      {received > link.invoice.total && <Banner tone="waiting">{text.paidTooMuch(formatRupiah(received))}</Banner>}
      <Facts facts={facts} />
      <InvoiceHeading link={link} />
      <Lines link={link} />
      {link.closure === null && (
        <a className="button" href={inLanguage(invoicePath(link.token), language)}>
          {text.viewInvoice}
        </a>
      )}
    </>
  );
}

function Standing({ payment }: { payment: Settlement }): ReactElement {
  const { text } = useReader();
  if (payment.refundStatus) {
    return (
      <section className="lead neutral">
        <h1>{text.refund[payment.refundStatus]}</h1>
        <Amount value={payment.gross} />
      </section>
    );
  }
  return (
    <section className="lead paid">
      <svg className="tick" viewBox="0 0 24 24" aria-hidden>
        <circle cx="12" cy="12" r="10" />
        <path d="m8 12 3 3 5-6" />
      </svg>
      <h1>{text.paid}</h1>
      <Amount value={payment.gross} />
      <p>{text.keepReceipt}</p>
    </section>
  );
}
