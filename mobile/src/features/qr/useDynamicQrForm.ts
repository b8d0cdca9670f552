import { createQrOrderRoute } from '@qris/core/api/qrOrders';
import { useFormik, type FormikContextType } from 'formik';
import { useApi } from '../../api/ApiContext';
import { useAttempt } from '../../api/useAttempt';
import { useCreateOnce } from '../../api/useCreateOnce';
import { validateWith } from '../../ui/validateWith';
import { useRememberOrder } from './useQrOrder';

const chargeSchema = createQrOrderRoute.schema.body.omit({ id: true });

type Charge = { amount: number; note: string };
type DynamicQrForm = { form: FormikContextType<Charge>; failure: string | null };

export function useDynamicQrForm(initialValues: Charge, onCreated: (orderId: string) => void): DynamicQrForm {
  const api = useApi();
  const createOnce = useCreateOnce();
  const rememberOrder = useRememberOrder();
  const { attempt, failure } = useAttempt();

  async function createOrder(charge: Charge): Promise<void> {
    const order = await createOnce(charge, (id) => api.call(createQrOrderRoute, { body: { id, ...charge } }));
    rememberOrder(order);
    onCreated(order.id);
  }

  const form = useFormik({
    initialValues,
    validate: validateWith(chargeSchema),
    onSubmit: (charge: Charge) => attempt(() => createOrder(charge)),
  });
  return { form, failure };
}
