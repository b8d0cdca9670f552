import { randomUUID } from 'node:crypto';
import type { ReactElement } from 'react';
import { Banner } from '../web/parts';
import { Code } from './Code';
import { versionOf, type Attempt } from './findAttempt';
import { Layout } from './Layout';
import { Explanation, InvoiceHeading, PartPayment, PayButton, Refunded } from './parts';
import { orderPath, statePath } from './paths';
import { inLanguage, useReader } from './reader';
import type { Link } from './readLink';
import { Receipt } from './Receipt';

/** A code that has ended is still watched, since a payment can arrive late. */
const POLL_SECONDS = { open: 2, ended: 10 };
const RELOAD_WITHOUT_SCRIPT_SECONDS = 20;

type Props = { link: Link; attempt: Attempt };

export function AttemptPage({ link, attempt }: Props): ReactElement {
  const { language, text } = useReader();
  const { settledBy, received } = attempt;
  if (settledBy) {
    return (
      <Layout link={link}>
        <Refunded amount={attempt.refunded} />
        <Receipt link={link} payment={settledBy} received={received} />
      </Layout>
    );
  }

  const offersNewCode = attempt.status !== 'open' && link.closure === null;
  return (
    <Layout link={link} head={<Watcher link={link} attempt={attempt} />}>
      {received > 0 && <PartPayment link={link} received={received} />}
      <Refunded amount={attempt.refunded} />
      <Unpaid link={link} attempt={attempt} />
      {link.closure !== null && !attempt.confirmedUnpaid && <Banner tone="waiting">{text.unconfirmed}</Banner>}
      {!attempt.confirmedUnpaid && (
        <a className="button" href={inLanguage(orderPath(link.token, attempt.id), language)}>
          {text.checkStatus}
        </a>
      )}
      <InvoiceHeading link={link} />
      {offersNewCode && <PayButton link={link} orderId={randomUUID()} label={text.newCode} />}
    </Layout>
  );
}

function Unpaid({ link, attempt }: Props): ReactElement {
  const { text } = useReader();
  const { payload, status, confirmedUnpaid, refusalMessage, received } = attempt;
  if (payload !== null) return <Code link={link} attempt={attempt} payload={payload} />;
  if (link.closure !== null) return <Explanation {...text.closed[link.closure]} />;
  if (status === 'open') return <Explanation {...text.preparing} />;
  if (refusalMessage !== null) return <Explanation title={text.refused} detail={refusalMessage} />;

  const title = status === 'expired' ? text.codeExpired : text.codeCancelled;
  const notPaid = received > 0 ? text.notPaidInFull : text.notPaid;
  return <Explanation title={title} detail={confirmedUnpaid ? notPaid : text.unconfirmed} />;
}

function Watcher({ link, attempt }: Props): ReactElement {
  return (
    <>
      <script
        type="module"
        src="/assets/pay.js"
        data-state-url={statePath(link.token, attempt.id)}
        data-version={versionOf(link, attempt)}
        data-poll-seconds={attempt.status === 'open' ? POLL_SECONDS.open : POLL_SECONDS.ended}
      />
      <noscript>
        <meta httpEquiv="refresh" content={String(RELOAD_WITHOUT_SCRIPT_SECONDS)} />
      </noscript>
    </>
  );
}
