import { formatDay, formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { randomUUID } from 'node:crypto';
import type { ReactElement } from 'react';
import { Banner, Chip, Facts } from '../web/parts';
import type { Attempt } from './findAttempt';
import { Layout } from './Layout';
import { Amount, Explanation, InvoiceHeading, Lines, PartPayment, PayButton, Refunded } from './parts';
import { orderPath } from './paths';
import { inLanguage, useReader } from './reader';
import type { Closure, Link } from './readLink';

type Props = {
  link: Link;
  /** This browser's last attempt at this link. */
  earlier: Attempt | null;
};

export function InvoicePage({ link, earlier }: Props): ReactElement {
  return (
    <Layout link={link}>
      {earlier && <Refunded amount={earlier.refunded} />}
      {earlier && <EarlierAttempt link={link} attempt={earlier} />}
      {link.closure === null ? (
        <Payable link={link} earlier={earlier} />
      ) : (
        <Closed link={link} closure={link.closure} />
      )}
    </Layout>
  );
}

function Closed({ link, closure }: { link: Link; closure: Closure }): ReactElement {
  const { text } = useReader();
  return (
    <>
      <Explanation {...text.closed[closure]} />
      <InvoiceHeading link={link} />
    </>
  );
}

function Payable({ link, earlier }: Props): ReactElement {
  const { language, text } = useReader();
  const { invoice } = link;
  const facts = {
    [text.billedTo]: invoice.customerName,
    [text.due]: invoice.dueDate && formatDay(invoice.dueDate, language),
    [text.repeats]: invoice.recurrence === 'none' ? null : text.recurrence[invoice.recurrence],
  };
  const orderId = earlier?.status === 'open' ? earlier.id : randomUUID();
  return (
    <>
      <section className="lead">
        <p className="muted">{text.invoice(invoice.number)}</p>
        <h1>{invoice.title}</h1>
        <Amount value={invoice.total} />
        {invoice.periodsBehind > 0 && <Chip tone="waiting">{text.overdue}</Chip>}
      </section>
      <div>
        <Lines link={link} />
        <Facts facts={facts} />
      </div>
      <p className="muted">{text.anyApp}</p>
      <PayButton link={link} orderId={orderId} label={text.pay(formatRupiah(invoice.total))} />
    </>
  );
}

/** A payer often comes back through the link in the chat, and must not pay twice for want of a word. */
function EarlierAttempt({ link, attempt }: { link: Link; attempt: Attempt }): ReactElement | null {
  const { language, text } = useReader();
  if (attempt.settledBy?.refundStatus === 'success') return null;
  if (attempt.settledBy) {
    return (
      <Banner tone="paid">
        {text.paidOn(formatDayAndTime(attempt.settledBy.createdAt, language))}{' '}
        <a href={inLanguage(orderPath(link.token, attempt.id), language)}>{text.viewReceipt}</a>
      </Banner>
    );
  }
  if (attempt.received > 0) return <PartPayment link={link} received={attempt.received} />;

  const isInDoubt = attempt.status !== 'open' && !attempt.confirmedUnpaid;
  return isInDoubt ? <Banner tone="waiting">{text.unconfirmed}</Banner> : null;
}
