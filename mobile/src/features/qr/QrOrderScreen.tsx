import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import type { StackParams } from '../../navigation/routes';
import { ClosedOrder } from './ClosedOrder';
import { OpenOrder } from './OpenOrder';
import { PaidOrder } from './PaidOrder';
import { receivedFor } from './receivedFor';
import { useQrOrder } from './useQrOrder';

export function QrOrderScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'QrOrder'>): ReactElement {
  const query = useQrOrder(route.params.orderId);
  const order = query.data;
  const payment = order?.payments.find(({ id }) => id === order.transactionId);
  const isPaid = payment !== undefined;

  useLayoutEffect(() => navigation.setOptions({ headerShown: !isPaid }), [navigation, isPaid]);

  if (order === undefined) return <UnloadedScreen query={query} />;
  if (isPaid) return <PaidOrder order={order} payment={payment} onDone={navigation.goBack} />;
  if (order.status === 'open') return <OpenOrder order={order} onTimeUp={query.refetch} />;

  const stillOwed = { amount: Math.max(order.amount - receivedFor(order), 0), note: order.note ?? '' };
  return (
    <ClosedOrder
      order={order}
      onNewCode={() => navigation.replace('DynamicQr', stillOwed)}
      onDone={navigation.goBack}
    />
  );
}
