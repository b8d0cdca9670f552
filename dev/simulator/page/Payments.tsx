import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import type { AcquirerBooks } from '../../fakes/AcquirerBooks';
import type { StandInNotice } from '../../fakes/standInNotice';
import { Form, LiveList, Row, Section } from './parts';

const MAX_SHOWN = 5;

export function Payments({ books }: { books: AcquirerBooks }): ReactElement {
  const payments = books.latestPayments().slice(0, MAX_SHOWN);
  return (
    <Section title="Latest payments" hint="Acquirers repeat their notices. The shop must count each payment once.">
      <LiveList id="payments" whenEmpty="Nothing has been paid yet.">
        {payments.map((notice) => (
          <Payment key={notice.rrn} notice={notice} />
        ))}
      </LiveList>
    </Section>
  );
}

function Payment({ notice }: { notice: StandInNotice }): ReactElement {
  return (
    <Row
      title={<span className="figure">{formatRupiah(notice.amount)}</span>}
      detail={`${formatDayAndTime(notice.paidAt, 'en')} · RRN ${notice.rrn}`}
    >
      <Form action="/notices" fixed={notice} done="The server acknowledged the notice">
        <button>Send its notice</button>
      </Form>
    </Row>
  );
}
