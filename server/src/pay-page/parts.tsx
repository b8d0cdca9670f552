import { lineTotal } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { Banner } from '../web/parts';
import { invoicePath } from './paths';
import { inLanguage, useReader } from './reader';
import type { Link } from './readLink';

/** From here on, an amount at full size is wider than a small phone. */
const LONG_AMOUNT = 100_000_000;

export function Amount({ value }: { value: number }): ReactElement {
  return <p className={value < LONG_AMOUNT ? 'amount' : 'amount long'}>{formatRupiah(value)}</p>;
}

export function Explanation({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <section className="lead neutral">
      <h1>{title}</h1>
      <p>{detail}</p>
    </section>
  );
}

export function PartPayment({ link, received }: { link: Link; received: number }): ReactElement {
  const { text } = useReader();
  return <Banner tone="waiting">{text.partPayment(formatRupiah(received), formatRupiah(link.invoice.total))}</Banner>;
}

export function Refunded({ amount }: { amount: number }): ReactElement | null {
  const { text } = useReader();
  return amount > 0 ? <Banner tone="neutral">{text.refunded(formatRupiah(amount))}</Banner> : null;
}

export function InvoiceHeading({ link: { invoice } }: { link: Link }): ReactElement {
  const { text } = useReader();
  return (
    <div>
      <h2>{invoice.title}</h2>
      <p className="muted">{text.invoice(invoice.number)}</p>
    </div>
  );
}

export function Lines({ link: { invoice } }: { link: Link }): ReactElement {
  const { text } = useReader();
  return (
    <ul className="lines">
      {invoice.lines.map((line, index) => (
        <li key={index}>
          <span>
            {line.desc}
            <small>{`${line.qty} × ${formatRupiah(line.price)}`}</small>
          </span>
          <b>{formatRupiah(lineTotal(line))}</b>
        </li>
      ))}
      <li>
        <b>{text.total}</b>
        <b className="figure">{formatRupiah(invoice.total)}</b>
      </li>
    </ul>
  );
}

/** The form names its order, so a double tap or a resent form gets the same code. */
export function PayButton({ link, orderId, label }: { link: Link; orderId: string; label: string }): ReactElement {
  const { language } = useReader();
  return (
    <form method="post" action={inLanguage(invoicePath(link.token), language)}>
      <input type="hidden" name="orderId" value={orderId} />
      <button className="main">{label}</button>
    </form>
  );
}
