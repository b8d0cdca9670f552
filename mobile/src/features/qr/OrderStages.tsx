import type { QrOrder } from '@qris/core/api/qrOrders';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect, type ReactElement } from 'react';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { ClosedOrder } from './ClosedOrder';
import { OpenOrder } from './OpenOrder';
import { PaidOrder, type StillOwed } from './PaidOrder';

type Props = {
  query: UseQueryResult<QrOrder>;
  /** True in the POS, where Paid leads on to the next sale. */
  closesSale?: boolean;
  /** More buttons for as long as the order is open. */
  whileWaiting?: ReactElement;
  stillOwed?: StillOwed;
  onNewCode: (closedOrder: QrOrder) => void;
};

/** The screen for whichever stage an order has reached. */
export function OrderStages({ query, closesSale = false, whileWaiting, stillOwed, onNewCode }: Props): ReactElement {
  const navigation = useNavigation();
  const order = query.data;
  const payment = order?.payments.find(({ id }) => id === order.transactionId);
  const isPaid = payment !== undefined;

  useLayoutEffect(() => navigation.setOptions({ headerShown: !isPaid }), [navigation, isPaid]);

  function leave(): void {
    navigation.dispatch(StackActions.popToTop());
  }

  if (order === undefined) return <UnloadedScreen query={query} />;
  if (isPaid)
    return <PaidOrder order={order} payment={payment} closesSale={closesSale} stillOwed={stillOwed} onDone={leave} />;
  if (order.status === 'open') return <OpenOrder order={order} onTimeUp={query.refetch} moreButtons={whileWaiting} />;
  return <ClosedOrder order={order} onNewCode={() => onNewCode(order)} onDone={leave} />;
}
