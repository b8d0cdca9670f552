import { formatTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import type { AcquirerBooks, BookedOrder, OrderState } from '../../fakes/AcquirerBooks';
import { Form, LiveList, Row, Section } from './parts';

const MAX_OPEN_SHOWN = 10;
const MAX_CLOSED_SHOWN = 2;

export function DynamicCodes({ books }: { books: AcquirerBooks }): ReactElement {
  const orders = [...books.openOrders().slice(0, MAX_OPEN_SHOWN), ...books.closedOrders().slice(0, MAX_CLOSED_SHOWN)];
  return (
    <Section title="Pay a code" hint="Charge an amount in the app, and its code appears here.">
      <LiveList id="codes" whenEmpty="No code is waiting to be paid.">
        {orders.map((order) => (
          <DynamicCode key={order.orderReference} order={order} state={books.stateOf(order)} />
        ))}
      </LiveList>
    </Section>
  );
}

function DynamicCode({ order, state }: { order: BookedOrder; state: OrderState }): ReactElement {
  const isOpen = state === 'open';
  const detail = isOpen ? `${order.merchantName} · until ${formatTime(order.expiresAt, 'en')}` : order.merchantName;
  const title = (
    <>
      <span className="figure">{formatRupiah(order.amount)}</span>
      <span className={`chip ${state}`}>{state}</span>
    </>
  );
  return (
    <Row title={title} detail={detail}>
      <Form action="/pay" fixed={{ payload: order.payload }} done={`Paid ${formatRupiah(order.amount)}`}>
        {isOpen ? (
          <>
            <button name="notify" value="false">
              Pay, no notice
            </button>
            <button className="main">Pay</button>
          </>
        ) : (
          <button name="late" value="true">
            Pay anyway
          </button>
        )}
      </Form>
    </Row>
  );
}
