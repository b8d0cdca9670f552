import { formatRupiah, NATIONAL_PAYMENT_CAP } from '@qris/core/rules/rupiah';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { problemText } from '../../i18n/problemText';
import { Amount } from '../../ui/Amount';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { runningTotal, type InvoiceValues } from './invoiceValues';

export function InvoiceTotal(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { values, errors, submitCount } = useFormikContext<InvoiceValues>();
  const total = runningTotal(values.lines);

  return (
    <>
      <View accessible style={[styles.total, { borderColor: colors.line }]}>
        <Text variant="heading">{t('pos.total')}</Text>
        <Amount value={total} />
      </View>
      {submitCount > 0 && typeof errors.lines === 'string' && (
        <Banner tone="failed" message={problemText(t, errors.lines)} />
      )}
      {total > NATIONAL_PAYMENT_CAP && (
        <Banner tone="waiting" message={t('invoiceForm.aboveCap', { cap: formatRupiah(NATIONAL_PAYMENT_CAP) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
