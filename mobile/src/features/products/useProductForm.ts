import { positiveRupiahSchema, typedRupiahSchema } from '@qris/core/api/fields';
import { createProductRoute, productFieldsSchema, updateProductRoute, type Product } from '@qris/core/api/products';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useCreateOrEdit } from '../../api/useCreateOrEdit';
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
  const createOrEdit = useCreateOrEdit(product?.id);
  const rememberProduct = useRememberProduct();
  const finish = useFinish();

  async function save(values: ProductValues): Promise<void> {
    const fields = formSchema.parse(values);
    const saved = await createOrEdit({
      create: (id) => api.call(createProductRoute, { body: { id, ...fields } }),
      edit: (id) => api.call(updateProductRoute, { params: { id }, body: fields }),
    });
    await rememberProduct(saved);
    finish(t('products.saved', { name: saved.name }));
  }

  return useForm(formSchema, valuesOf(product), save, fieldRefusals);
}

function valuesOf(product: Product | undefined): ProductValues {
  if (product === undefined) return { name: '', price: '', sku: '' };
  return { name: product.name, price: String(product.price), sku: product.sku ?? '' };
}
