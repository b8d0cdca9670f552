import { positiveRupiahSchema, textSchema } from '@qris/core/api/fields';
import { MAX_PRODUCT_NAME_LENGTH } from '@qris/core/api/products';
import { FormikProvider, useFormik } from 'formik';
import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Amount } from '../../ui/Amount';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { IconButton } from '../../ui/IconButton';
import { Keypad } from '../../ui/Keypad';
import { Sheet } from '../../ui/Sheet';
import { validateWith } from '../../ui/validateWith';
import { useAddItem } from './useAddItem';

const typedLineSchema = z.object({ name: textSchema(MAX_PRODUCT_NAME_LENGTH), price: positiveRupiahSchema });

/** Adds a line that is an amount with no product. */
export function TypedLineButton({ isLabelled = false }: { isLabelled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const action = { icon: Calculator, label: t('pos.typeAmount'), onPress: open };

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {isLabelled ? (
        <Button variant="secondary" {...action} label={t('pos.sellWithoutProduct')} />
      ) : (
        <IconButton {...action} />
      )}
      {isOpen && <TypedLineSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function TypedLineSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const addItem = useAddItem();
  const form = useFormik({
    initialValues: { name: '', price: 0 },
    validate: validateWith(typedLineSchema),
    onSubmit: async (line) => {
      addItem(typedLineSchema.parse(line));
      onClose();
    },
  });
  const { price } = form.values;

  return (
    <Sheet visible title={t('pos.typeAmount')} onClose={onClose}>
      <FormikProvider value={form}>
        <Amount value={price} centered />
        <FormField name="name" label={t('pos.typedLineName')} returnKeyType="done" />
        <Keypad value={price} onChange={(typed) => void form.setFieldValue('price', typed)} />
        <Button label={t('pos.addToCart')} disabled={price === 0} onPress={form.submitForm} />
      </FormikProvider>
    </Sheet>
  );
}
