import { createQrOrderRoute } from '@qris/core/api/qrOrders';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useForm, type Form } from '../../api/useForm';
import { useRememberOrder } from './useQrOrder';

const chargeSchema = createQrOrderRoute.schema.body.omit({ id: true });

type Charge = { amount: number; note: string };

export function useDynamicQrForm(initialValues: Charge, onCreated: (orderId: string) => void): Form<Charge> {
  const api = useApi();
  const createOnce = useCreateOnce();
  const rememberOrder = useRememberOrder();

  async function createOrder(charge: Charge): Promise<void> {
    const order = await createOnce(charge, (id) => api.call(createQrOrderRoute, { body: { id, ...charge } }));
    rememberOrder(order);
    onCreated(order.id);
  }

  return useForm(chargeSchema, initialValues, createOrder);
}
