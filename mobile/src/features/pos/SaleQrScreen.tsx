import { totalOf } from '@qris/core/rules/cart';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { StackParams } from '../../navigation/routes';
import { allCarts, cartResumed, codePaid } from '../../store/cartsSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { OrderStages } from '../qr/OrderStages';
import { useDecidingOrder } from './useDecidingOrder';

/** The cart is parked for as long as its code waits, so leaving this screen is all it takes to serve the next customer. */
export function SaleQrScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'SaleQr'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { newId } = useDevice();
  const { orderId } = route.params;
  const query = useDecidingOrder(orderId);
  const order = query.data;
  const cart = useAppSelector((state) =>
    allCarts(state.carts).find(({ codes }) => codes.some((code) => code.orderId === orderId)),
  );
  const cartId = cart?.id;
  const [restId] = useState(() => newId());
  const rest = useAppSelector((state) => allCarts(state.carts).find(({ id }) => id === restId));
  const stillOwed = rest && { amount: totalOf(rest), onCharge: () => navigation.replace('Charge', { cart: rest }) };

  useEffect(() => {
    if (cartId === undefined || order === undefined || order.status === 'open') return;
    dispatch(order.status === 'paid' ? codePaid({ orderId: order.id, newCartId: restId }) : cartResumed(cartId));
  }, [cartId, order, dispatch, restId]);

  function chargeAgain(): void {
    if (cart) navigation.replace('Charge', { cart });
  }

  const whileWaiting = (
    <ButtonRow>
      <Button variant="secondary" label={t('pos.payAnotherWay')} onPress={chargeAgain} />
      <Button variant="secondary" label={t('pos.park')} onPress={navigation.popToTop} />
    </ButtonRow>
  );
  return (
    <OrderStages query={query} closesSale stillOwed={stillOwed} whileWaiting={whileWaiting} onNewCode={chargeAgain} />
  );
}
