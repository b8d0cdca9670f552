import type { FormikHelpers } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { problemText } from '../../i18n/problemText';
import { Amount } from '../../ui/Amount';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useIsTextLarge } from '../../ui/textScale';
import { space } from '../../ui/theme';
import { runningTotal, type InvoiceValues, type LineValues } from './invoiceValues';

type Props = Pick<FormikHelpers<InvoiceValues>, 'setFieldValue' | 'setFieldTouched'> & {
  line: LineValues;
  index: number;
  descProblem: string | undefined;
  qtyProblem: string | undefined;
  priceProblem: string | undefined;
  onRemove: ((index: number) => void) | undefined;
};

/** It takes plain props instead of Formik's context, which would redraw every line at each keystroke. */
export const InvoiceLine = memo(function InvoiceLine(props: Props): ReactElement {
  const { line, index, setFieldValue, setFieldTouched, onRemove } = props;
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const heading = t('invoiceForm.line', { number: index + 1 });
  const total = runningTotal([line]);

  function fieldFor(part: keyof LineValues, problem: string | undefined): TextFieldProps {
    const name = `lines.${index}.${part}`;
    const label = t(`invoiceForm.lineParts.${part}`);
    return {
      label,
      'aria-label': `${heading}: ${label}`,
      value: line[part],
      error: problem && problemText(t, problem),
      onChangeText: (text) => void setFieldValue(name, text),
      onBlur: () => void setFieldTouched(name),
    };
  }

  return (
    <View style={styles.line}>
      <View style={styles.head}>
        <View style={styles.summary}>
          <Text variant="heading" role="heading">
            {heading}
          </Text>
          {total > 0 && <Amount value={total} size="row" />}
        </View>
        {onRemove && (
          <IconButton
            icon={Trash}
            label={t('invoiceForm.removeLine', { number: index + 1 })}
            onPress={() => onRemove(index)}
          />
        )}
      </View>
      <TextField {...fieldFor('desc', props.descProblem)} autoComplete="off" />
      <View style={isTextLarge ? styles.line : styles.figures}>
        <View style={!isTextLarge && styles.narrow}>
          <TextField {...fieldFor('qty', props.qtyProblem)} inputMode="numeric" autoComplete="off" selectTextOnFocus />
        </View>
        <View style={!isTextLarge && styles.wide}>
          <TextField {...fieldFor('price', props.priceProblem)} hasThousandKey inputMode="numeric" autoComplete="off" />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  figures: { flexDirection: 'row', gap: space.md },
  narrow: { flex: 1 },
  wide: { flex: 2 },
});
