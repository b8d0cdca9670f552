import type { QrOrder } from '@qris/core/api/qrOrders';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { StackParams } from '../../navigation/routes';
import { OrderStages } from './OrderStages';
import { receivedFor } from './receivedFor';
import { useQrOrder } from './useQrOrder';

export function QrOrderScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'QrOrder'>): ReactElement {
  const query = useQrOrder(route.params.orderId);

  function chargeWhatIsOwed(order: QrOrder): void {
    const amount = Math.max(order.amount - receivedFor(order), 0);
    navigation.replace('DynamicQr', { amount, note: order.note ?? '' });
  }

  return <OrderStages query={query} onNewCode={chargeWhatIsOwed} />;
}
