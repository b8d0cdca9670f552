import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../../navigation/routes';
import { allCarts, cartClosed, cartResumed } from '../../store/cartsSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { Button } from '../../ui/Button';
import { OrderStages } from '../qr/OrderStages';
import { useDecidingOrder } from './useDecidingOrder';

/** The cart is parked for as long as its code waits, so leaving this screen is all it takes to serve the next customer. */
export function SaleQrScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'SaleQr'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { orderId } = route.params;
  const query = useDecidingOrder(orderId);
  const status = query.data?.status;
  const cart = useAppSelector((state) => allCarts(state.carts).find(({ orderIds }) => orderIds.includes(orderId)));
  const cartId = cart?.id;

  useEffect(() => {
    if (cartId === undefined) return;
    if (status === 'paid') dispatch(cartClosed(cartId));
    if (status === 'expired' || status === 'cancelled') dispatch(cartResumed(cartId));
  }, [cartId, status, dispatch]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        status === 'open' && <Button variant="plain" label={t('pos.park')} onPress={navigation.popToTop} />,
    });
  }, [navigation, status, t]);

  function chargeAgain(): void {
    if (cart) navigation.replace('Charge', { cart });
  }

  return <OrderStages query={query} closesSale onNewCode={chargeAgain} />;
}
