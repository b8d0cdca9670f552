import { positiveRupiahSchema, typedRupiahSchema } from '@qris/core/api/fields';
import { createProductRoute, productFieldsSchema, updateProductRoute, type Product } from '@qris/core/api/products';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useForm, type FieldRefusal, type Form } from '../../api/useForm';
import { useFinish } from '../../navigation/useFinish';
import { useRememberProduct } from './useProducts';

type ProductValues = { name: string; price: string; sku: string };

const formSchema = productFieldsSchema.extend({ price: typedRupiahSchema.pipe(positiveRupiahSchema) });
const fieldRefusals: FieldRefusal[] = [{ code: 'sku_taken', field: 'sku' }];

/** Changes the product or, given none, adds one. */
export function useProductForm(product: Product | undefined): Form<ProductValues> {
  const { t } = useTranslation();
  const api = useApi();
  const createOnce = useCreateOnce();
  const rememberProduct = useRememberProduct();
  const finish = useFinish();

  function send(values: ProductValues): Promise<Product> {
    const fields = formSchema.parse(values);
    if (product) return api.call(updateProductRoute, { params: { id: product.id }, body: fields });
    return createOnce(fields, (id) => api.call(createProductRoute, { body: { id, ...fields } }));
  }

  async function save(values: ProductValues): Promise<void> {
    const saved = await send(values);
    await rememberProduct(saved);
    finish(t('products.saved', { name: saved.name }));
  }

  return useForm(formSchema, valuesOf(product), save, fieldRefusals);
}

function valuesOf(product: Product | undefined): ProductValues {
  if (product === undefined) return { name: '', price: '', sku: '' };
  return { name: product.name, price: String(product.price), sku: product.sku ?? '' };
}
