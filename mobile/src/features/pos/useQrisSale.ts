import { createSaleRoute } from '@qris/core/api/sales';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useApi } from '../../api/ApiContext';
import { useAttempt } from '../../api/useAttempt';
import { useCreateOnce } from '../../api/useCreateOnce';
import { codeShown, type Cart } from '../../store/cartsSlice';
import { useAppDispatch } from '../../store/store';
import { useRememberOrder } from '../qr/useQrOrder';
import { useFirstChargeId } from './useFirstChargeId';

type QrisSale = { showCode: () => Promise<void>; failure: string | null };

export function useQrisSale({ id: cartId, items, discount }: Cart): QrisSale {
  const api = useApi();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const replacesSaleId = useFirstChargeId(cartId);
  const createOnce = useCreateOnce();
  const rememberOrder = useRememberOrder();
  const { attempt, failure } = useAttempt();

  async function showCode(): Promise<void> {
    const content = { items, discount, replacesSaleId };
    const createdAt = new Date(api.now()).toISOString();
    const { qrOrder } = await createOnce(content, (id) =>
      api.call(createSaleRoute, { body: { id, method: 'qris', createdAt, ...content } }),
    );
    if (qrOrder === null) throw new Error('A QRIS sale came with no order');
    // The cashier may have given up and taken cash. A code that nobody saw can't be paid, and expires by itself.
    if (!navigation.isFocused()) return;

    rememberOrder(qrOrder);
    dispatch(codeShown({ cartId, orderId: qrOrder.id }));
    navigation.dispatch(StackActions.replace('SaleQr', { orderId: qrOrder.id }));
  }

  return { showCode: () => attempt(showCode), failure };
}
