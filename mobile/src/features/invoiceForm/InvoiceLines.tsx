import { MAX_LINES } from '@qris/core/rules/cart';
import { FieldArray, useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { InvoiceLine } from './InvoiceLine';
import { emptyLine, type InvoiceValues, type LineValues } from './invoiceValues';

export function InvoiceLines(): ReactElement {
  const { t } = useTranslation();
  const { values, getFieldMeta, setFieldValue, setFieldTouched } = useFormikContext<InvoiceValues>();
  const { lines } = values;

  function problemAt(index: number, part: keyof LineValues): string | undefined {
    const { touched, error } = getFieldMeta(`lines.${index}.${part}`);
    return touched ? error : undefined;
  }

  return (
    <FieldArray name="lines">
      {({ push, remove }) => (
        <>
          {lines.map((line, index) => (
            <InvoiceLine
              key={index}
              line={line}
              index={index}
              descProblem={problemAt(index, 'desc')}
              qtyProblem={problemAt(index, 'qty')}
              priceProblem={problemAt(index, 'price')}
              setFieldValue={setFieldValue}
              setFieldTouched={setFieldTouched}
              onRemove={lines.length > 1 ? remove : undefined}
            />
          ))}
          <Button
            variant="plain"
            icon={Plus}
            label={t('invoiceForm.addLine')}
            disabled={lines.length >= MAX_LINES}
            onPress={() => push(emptyLine)}
          />
        </>
      )}
    </FieldArray>
  );
}
