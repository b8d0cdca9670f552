import { MAX_LINES } from '@qris/core/rules/cart';
import { FieldArray, useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../ui/Amount';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { emptyLine, runningTotal, type InvoiceValues, type LineValues } from './invoiceValues';

export function InvoiceLines(): ReactElement {
  const { t } = useTranslation();
  const { lines } = useFormikContext<InvoiceValues>().values;
  return (
    <FieldArray name="lines">
      {({ push, remove }) => (
        <>
          {lines.map((line, index) => (
            <Line key={index} line={line} index={index} onRemove={lines.length > 1 ? () => remove(index) : undefined} />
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

type LineProps = { line: LineValues; index: number; onRemove: (() => void) | undefined };

function Line({ line, index, onRemove }: LineProps): ReactElement {
  const { t } = useTranslation();
  const heading = t('invoiceForm.line', { number: index + 1 });
  const total = runningTotal([line]);

  /** A screen reader hears which item a field belongs to. */
  function fieldFor(part: keyof LineValues): { name: string; label: string; 'aria-label': string } {
    const label = t(`invoiceForm.lineParts.${part}`);
    return { name: `lines.${index}.${part}`, label, 'aria-label': `${heading}: ${label}` };
  }

  return (
    <View style={styles.line}>
      <View style={styles.head}>
        <Text variant="heading" role="heading" style={styles.narrow}>
          {heading}
        </Text>
        {total > 0 && <Amount value={total} size="row" />}
        {onRemove && (
          <IconButton icon={Trash} label={t('invoiceForm.removeLine', { number: index + 1 })} onPress={onRemove} />
        )}
      </View>
      <FormField {...fieldFor('desc')} autoComplete="off" />
      <View style={styles.figures}>
        <View style={styles.narrow}>
          <FormField {...fieldFor('qty')} inputMode="numeric" autoComplete="off" selectTextOnFocus />
        </View>
        <View style={styles.wide}>
          <FormField {...fieldFor('price')} inputMode="numeric" autoComplete="off" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center' },
  figures: { flexDirection: 'row', gap: space.md },
  narrow: { flex: 1 },
  wide: { flex: 2 },
});
