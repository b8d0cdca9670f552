import { deleteProductRoute, type Product } from '@qris/core/api/products';
import { formatRupiah, parseRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { ConfirmCall } from '../../api/ConfirmCall';
import type { StackParams } from '../../navigation/routes';
import { useFinish } from '../../navigation/useFinish';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { FormScreen } from '../../ui/FormScreen';
import { useProductForm } from './useProductForm';
import { useProducts, useRememberProduct } from './useProducts';

export function ProductScreen({ route }: NativeStackScreenProps<StackParams, 'Product'>): ReactElement {
  const { t } = useTranslation();
  const product = route.params?.product;
  const { form, failure } = useProductForm(product);
  const price = parseRupiah(form.values.price);
  const { products } = useProducts();
  const typedSku = form.values.sku.trim().toLowerCase();
  const skuHolder = products?.find(({ id, sku }) => id !== product?.id && sku?.toLowerCase() === typedSku);

  return (
    <FormScreen form={form} submitLabel={t('products.save')} failure={failure}>
      <FormField
        name="name"
        label={t('products.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!product}
      />
      <FormField
        name="price"
        hasThousandKey
        label={t('products.price')}
        hint={price.ok ? formatRupiah(price.amount) : t('products.priceHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormField
        name="sku"
        label={t('products.sku')}
        hint={skuHolder ? t('products.skuHeldBy', { name: skuHolder.name }) : t('products.skuHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {product && <DeleteProduct product={product} />}
    </FormScreen>
  );
}

function DeleteProduct({ product: { id, name } }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { setSubmitting } = useFormikContext();
  const rememberProduct = useRememberProduct();
  const finish = useFinish();
  const [isAsking, setIsAsking] = useState(false);

  async function remove(): Promise<void> {
    // Lets the screen close without asking about unsaved changes.
    setSubmitting(true);
    try {
      await rememberProduct(await api.call(deleteProductRoute, { params: { id } }));
      finish(t('products.deleted', { name }));
    } finally {
      setSubmitting(false);
    }
  }

  return (
    <>
      <Button variant="plain" icon={Trash} label={t('products.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmCall
          title={t('products.deleteTitle', { name })}
          message={t('products.deleteMessage')}
          confirmLabel={t('products.deleteConfirm')}
          call={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
